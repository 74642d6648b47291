import { sumValues } from '@domain/math';

export const SAMPLE_RATE_HZ = 32_000;
const SEGMENT_SAMPLE_COUNT = 3 * SAMPLE_RATE_HZ;

/** Segments overlap by half, so one of them contains the whole of any call of up to 1.5 s. */
const HOP_SAMPLE_COUNT = SEGMENT_SAMPLE_COUNT / 2;

export function downmixChannels(channels: readonly Float32Array[]): Float32Array {
  const [firstChannel = new Float32Array()] = channels;
  return firstChannel.map(
    (_, index) => sumValues(channels.map(channel => channel[index] ?? 0)) / channels.length,
  );
}

/** Cuts `samples` into model inputs, and pads the last one with silence. */
export function splitIntoSegments(samples: Float32Array): Float32Array[] {
  const excessSampleCount = Math.max(0, samples.length - SEGMENT_SAMPLE_COUNT);
  const segmentCount = 1 + Math.ceil(excessSampleCount / HOP_SAMPLE_COUNT);
  return Array.from({ length: segmentCount }, (_, segmentIndex) => {
    const offset = segmentIndex * HOP_SAMPLE_COUNT;
    const segment = new Float32Array(SEGMENT_SAMPLE_COUNT);
    segment.set(samples.subarray(offset, offset + SEGMENT_SAMPLE_COUNT));
    return segment;
  });
}
