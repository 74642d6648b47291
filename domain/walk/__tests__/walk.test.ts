import fc from 'fast-check';

import { buildSquareOffsets, type Offset } from '@dev/samples/samplePolygons';
import { getOutcome, requireBoundary, toTestPosition } from '@test/support/boundaryFiles';
import { closePath, simulateWalk } from '@test/support/simulatedWalk';

import { validateBoundary } from '../../boundary';
import { createPolygon } from '../../geo/polygon';
import { simplifyTrack } from '../simplifyTrack';
import { appendFix, listTrackPositions, type TrackFix } from '../track';

const SQUARE_PATH = closePath(buildSquareOffsets(200));
// prettier-ignore
const FOUR_HECTARE_PATHS: Record<string, Offset[]> = {
  'a square': SQUARE_PATH,
  'a square, continuing past the start': [...SQUARE_PATH, [-50, -100]],
  'a square, stopping short': [...SQUARE_PATH.slice(0, -1), [-100, -60]],
  'an L shape': closePath([[0, 0], [300, 0], [300, 100], [100, 100], [100, 200], [0, 200]]),
};

function buildFix(eastMeters: number, seconds: number, accuracyMeters = 5): TrackFix {
  return { position: toTestPosition([eastMeters, 0]), accuracyMeters, timestampMs: seconds * 1000 };
}

function recordTrack(fixes: TrackFix[]) {
  return fixes.reduce(appendFix, []);
}

function validateWalk(fixes: TrackFix[]) {
  return validateBoundary(createPolygon([simplifyTrack(recordTrack(fixes))]));
}

describe('appendFix', () => {
  const track = recordTrack([buildFix(-10, -10), buildFix(0, 0), buildFix(10, 10)]);

  test('drops a fix with an accuracy above 20 m', () => {
    expect(appendFix(track, buildFix(20, 20, 21))).toBe(track);
  });

  test('drops a jump of 60 m in one second', () => {
    expect(appendFix(track, buildFix(70, 11))).toBe(track);
  });

  test('accepts a distant fix after a pause', () => {
    expect(appendFix(track, buildFix(500, 70))).toHaveLength(4);
  });

  test('adds no point while the walker stands still', () => {
    expect(appendFix(track, buildFix(11, 25))).toHaveLength(3);
  });

  test('replaces a first fix that was a jump', () => {
    const positions = listTrackPositions(recordTrack([buildFix(60, 0), buildFix(0, 1)]));

    expect(positions).toEqual([toTestPosition([0, 0])]);
  });
});

describe('simplifyTrack', () => {
  test.each(Object.entries(FOUR_HECTARE_PATHS))(
    'is within 3%% of 4 ha with 5 m of noise and 60 m jumps around %s',
    (_description, path) => {
      fc.assert(
        fc.property(fc.nat(), seed => {
          const result = validateWalk(simulateWalk(path, { seed, noiseMeters: 5, jumpCount: 6 }));

          expect(Math.abs(requireBoundary(result).areaHa / 4 - 1)).toBeLessThan(0.03);
        }),
        { seed: 1, numRuns: 10 },
      );
    },
  );

  test('reduces a clean walk around a square to four corners', () => {
    expect(simplifyTrack(recordTrack(simulateWalk(SQUARE_PATH)))).toHaveLength(4);
  });

  test('leaves the crossing of a figure eight for the user to correct', () => {
    const corners = [...SQUARE_PATH.slice(0, 2), ...SQUARE_PATH.slice(2, 4).reverse()];

    expect(getOutcome(validateWalk(simulateWalk(closePath(corners))))).toBe('self_intersection');
  });
});
