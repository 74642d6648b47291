import { z } from 'zod';

import { roundToDecimals } from '../math';

export const WAVEFORM_LEVEL_COUNT = 64;

/** Input levels from 0 to 1, evenly spaced over a recording. */
export const waveformSchema = z.array(z.number().min(0).max(1)).max(WAVEFORM_LEVEL_COUNT);

/** Resamples `levels` to `levelCount` values, keeping the peak of each interval. */
export function resampleLevels(levels: readonly number[], levelCount: number): number[] {
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / levelCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / levelCount);
    const interval = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return roundToDecimals(Math.max(0, ...interval), 2);
  });
}
