import { toTestPosition } from '@test/support/boundaryFiles';
import { recordTrack } from '@test/support/simulatedWalk';

import { appendFix, trimTrack, type TrackFix } from '../track';

function buildFix(eastMeters: number, timeSeconds: number, accuracyMeters = 5): TrackFix {
  const position = toTestPosition([eastMeters, 0]);
  return { position, accuracyMeters, timestampMs: timeSeconds * 1000 };
}

function buildTrack(pointCount: number) {
  return recordTrack(
    Array.from({ length: pointCount }, (_, index) => buildFix(5 * index, 5 * index)),
  );
}

const TRACK = buildTrack(1);

test('drops a fix with an accuracy above 20 m', () => {
  expect(appendFix(TRACK, buildFix(10, 10, 21))).toBe(TRACK);
});

test('drops a fix with a repeated timestamp', () => {
  expect(appendFix(TRACK, buildFix(10, 0))).toBe(TRACK);
});

test('averages the fixes of a five-second interval', () => {
  const [point] = appendFix(TRACK, buildFix(6, 4));

  expect(point?.position[0]).toBeCloseTo(toTestPosition([3, 0])[0], 8);
});

test('adds no point for a stationary fix', () => {
  expect(appendFix(TRACK, buildFix(1, 25))).toHaveLength(1);
});

test('replaces a single fix that is 60 m from the next one', () => {
  expect(appendFix(TRACK, buildFix(60, 1))).toMatchObject([{ position: toTestPosition([60, 0]) }]);
});

test('stops recording at 5,000 points', () => {
  expect(buildTrack(5001)).toHaveLength(5000);
});

test('trimTrack removes the last three points', () => {
  expect(trimTrack(buildTrack(5))).toEqual(buildTrack(2));
});
