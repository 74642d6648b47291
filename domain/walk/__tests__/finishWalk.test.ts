import fc from 'fast-check';

import { buildSquareOffsets, type Offset } from '@dev/samples/samplePolygons';
import { getOutcome, requireBoundary } from '@test/support/boundaryFiles';
import {
  closePath,
  displaceFixes,
  recordTrack,
  simulateWalk,
  type WalkOptions,
} from '@test/support/simulatedWalk';

import { validateBoundary } from '../../boundary';
import { createPolygon } from '../../geo/polygon';
import type { Position } from '../../geo/position';
import { finishWalk } from '../finishWalk';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };
const SQUARE_PATH = closePath(buildSquareOffsets(200));
/** 154 fixes on each side of the square. */
const SQUARE_FIXES = simulateWalk(SQUARE_PATH);
// prettier-ignore
const FOUR_HECTARE_PATHS: Record<string, Offset[]> = {
  'a square': SQUARE_PATH,
  'a square, ending 50 m past the start': [...SQUARE_PATH, [-50, -100]],
  'a square, ending 40 m before the start': [...SQUARE_PATH.slice(0, -1), [-100, -60]],
  'an L shape': closePath([[0, 0], [300, 0], [300, 100], [100, 100], [100, 200], [0, 200]]),
};

function finishSimulatedWalk(path: Offset[], options?: WalkOptions) {
  return finishWalk(recordTrack(simulateWalk(path, options)));
}

function expectFourHectares(vertices: Position[]) {
  const { areaHa } = requireBoundary(validateBoundary(createPolygon([vertices])));
  expect(Math.abs(areaHa / 4 - 1)).toBeLessThan(0.03);
}

describe('the area is within 3% of 4 ha', () => {
  test.each(Object.entries(FOUR_HECTARE_PATHS))(
    'with 5 m of noise and six 60 m jumps around %s',
    (_description, path) => {
      fc.assert(
        fc.property(fc.nat(), seed => {
          const options = { seed, noiseMeters: 5, jumpCount: 6 };

          expectFourHectares(finishSimulatedWalk(path, options).vertices);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('with a 60 m jump that lasts 90 seconds', () => {
    const track = recordTrack(displaceFixes(SQUARE_FIXES, [0, -60], 40, 130));

    expectFourHectares(finishWalk(track).vertices);
  });

  test('with a fix every 10 seconds and a 60 m jump that lasts a minute', () => {
    const fixes = simulateWalk(SQUARE_PATH, { intervalSeconds: 10 });

    expectFourHectares(finishWalk(recordTrack(displaceFixes(fixes, [0, -60], 5, 11))).vertices);
  });

  test('at a driving speed of 8 m/s', () => {
    expectFourHectares(finishSimulatedWalk(SQUARE_PATH, { speedMetersPerSecond: 8 }).vertices);
  });

  test.each<WalkOptions>([
    { intervalSeconds: 1, jumpCount: 3, maxJumpFixCount: 60 },
    { intervalSeconds: 3, jumpCount: 6 },
    { intervalSeconds: 5, jumpCount: 3 },
    { intervalSeconds: 5, jumpCount: 3, jumpMeters: 200 },
  ])('whenever a walk with %j has no warning', options => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const result = finishSimulatedWalk(SQUARE_PATH, { ...options, seed, noiseMeters: 5 });
        fc.pre(result.walkWarning === null);

        expectFourHectares(result.vertices);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the corners', () => {
  test('of a noiseless square are four', () => {
    expect(finishSimulatedWalk(SQUARE_PATH).vertices).toHaveLength(4);
  });

  test('of a self-intersecting path keep the intersection', () => {
    const path = closePath([...SQUARE_PATH.slice(0, 2), ...SQUARE_PATH.slice(2, 4).reverse()]);

    const polygon = createPolygon([finishSimulatedWalk(path).vertices]);

    expect(getOutcome(validateBoundary(polygon))).toBe('self_intersection');
  });
});

describe('the warning', () => {
  test.each([
    ['jump', 'a jump that is never cancelled', displaceFixes(SQUARE_FIXES, [60, 0], 230)],
    ['gap', '80 seconds without a fix', SQUARE_FIXES.toSpliced(114, 80)],
    ['gap', 'a fix every 15 seconds', simulateWalk(SQUARE_PATH, { intervalSeconds: 15 })],
    ['gap', 'a side that was not walked', simulateWalk(SQUARE_PATH.slice(0, -1))],
    ['small_area', 'a 70 m square', simulateWalk(closePath(buildSquareOffsets(70)))],
  ])('has the cause %s for %s', (expectedCause, _description, fixes) => {
    expect(finishWalk(recordTrack(fixes)).walkWarning?.cause).toBe(expectedCause);
  });

  test.each([
    ['noise and short jumps', simulateWalk(SQUARE_PATH, { noiseMeters: 5, jumpCount: 6 })],
    ['30 seconds without a fix', SQUARE_FIXES.toSpliced(140, 30)],
    ['an overshoot of 150 m', simulateWalk([...SQUARE_PATH, [50, -100]])],
    ['a 75 m square', simulateWalk(closePath(buildSquareOffsets(75)))],
  ])('is null for %s', (_description, fixes) => {
    expect(finishWalk(recordTrack(fixes)).walkWarning).toBeNull();
  });
});
