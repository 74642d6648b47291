import fc from 'fast-check';

import { getRangeModelWeek } from '../birdNetClassifier';
import { downmixChannels, splitIntoSegments } from '../waveform';

test('averages the channels of a stereo recording', () => {
  const channels = [Float32Array.of(1, 0.5), Float32Array.of(0, -0.5)];

  expect([...downmixChannels(channels)]).toEqual([0.5, 0]);
});

test('cuts 30 seconds into 19 segments of 96,000 samples', () => {
  const segments = splitIntoSegments(new Float32Array(960_000));

  expect(segments.map(segment => segment.length)).toEqual(Array(19).fill(96_000));
});

test('the last segment holds the last sample of a recording of any length', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 960_000 }), sampleCount => {
      const samples = new Float32Array(sampleCount).fill(1, -1);

      expect(splitIntoSegments(samples).at(-1)?.includes(1)).toBe(true);
    }),
    { seed: 5, numRuns: 30 },
  );
});

test.each([
  ['2026-01-01T00:30:00+03:00', 1],
  ['2026-01-08T12:00:00Z', 2],
  ['2026-06-30T23:30:00-05:00', 24],
  ['2026-12-31T12:00:00Z', 48],
])('%s is in week %i of the range model', (takenAt, expectedWeek) => {
  expect(getRangeModelWeek(takenAt)).toBe(expectedWeek);
});
