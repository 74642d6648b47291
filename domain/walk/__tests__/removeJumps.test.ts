import { TEST_CENTER } from '@test/support/boundaryFiles';
import { displaceFixes, recordTrack, simulateWalk } from '@test/support/simulatedWalk';

import { createLocalProjection } from '../../geo/localProjection';
import { listWalkedPositions, removeJumps } from '../removeJumps';
import type { TrackFix } from '../track';

/** 300 fixes, one a second, on a line from west to east. */
// prettier-ignore
const FIXES = simulateWalk([[0, 0], [390, 0]]);

function computeMaxDeviationMeters(fixes: TrackFix[]): number {
  const { toPoint } = createLocalProjection(TEST_CENTER);
  const positions = listWalkedPositions(recordTrack(fixes));
  return Math.max(...positions.map(position => Math.abs(toPoint(position).y)));
}

test.each([
  ['one fix', 100, 101],
  ['90 consecutive fixes', 100, 190],
  ['the first 20 fixes', 0, 20],
  ['the last 20 fixes', 280, 300],
])('removes a 60 m displacement of %s', (_description, startIndex, endIndex) => {
  const fixes = displaceFixes(FIXES, [0, 60], startIndex, endIndex);

  expect(computeMaxDeviationMeters(fixes)).toBeCloseTo(0);
});

test('removes two overlapping displacements', () => {
  const fixes = displaceFixes(displaceFixes(FIXES, [0, 60], 100, 140), [0, 200], 120, 160);

  expect(computeMaxDeviationMeters(fixes)).toBeCloseTo(0);
});

test('reports a jump that no later jump cancels', () => {
  const track = recordTrack(displaceFixes(FIXES, [0, 60], 150));

  expect(removeJumps(track).jumpEdges).toHaveLength(1);
});

test('keeps a distant position that follows a pause', () => {
  const track = recordTrack(displaceFixes(FIXES, [0, 500], 150).toSpliced(120, 30));

  expect(removeJumps(track)).toEqual({ points: track, jumpEdges: [] });
});
