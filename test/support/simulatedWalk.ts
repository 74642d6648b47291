import { createRandom } from '@dev/random';
import type { Offset } from '@dev/samples/samplePolygons';
import { mapEdges } from '@domain/geo/polygon';
import { SECOND_MS } from '@domain/time';
import type { TrackFix } from '@domain/walk/track';

import { toTestPosition } from './boundaryFiles';

const SPEED_METERS_PER_SECOND = 1.3;
const JUMP_METERS = 60;
const MAX_JUMP_FIX_COUNT = 6;

/**
 * Returns the fixes of a walk along `path`. `noiseMeters` is the standard deviation on each axis,
 * and each jump displaces up to six consecutive fixes by 60 m.
 */
export function simulateWalk(
  path: Offset[],
  { seed = 1, noiseMeters = 0, jumpCount = 0, intervalSeconds = 1, startMs = 0 } = {},
): TrackFix[] {
  const getRandom = createRandom(seed);
  const stepMeters = SPEED_METERS_PER_SECOND * intervalSeconds;
  const offsets = mapEdges(path, ([startX, startY], [endX, endY]) => {
    const length = Math.ceil(Math.hypot(endX - startX, endY - startY) / stepMeters);
    return Array.from({ length }, (_, step): Offset => [
      startX + ((endX - startX) * step) / length,
      startY + ((endY - startY) * step) / length,
    ]);
  }).flat();

  function displaceOffsets(targets: Offset[], distanceMeters: number) {
    const angle = 2 * Math.PI * getRandom();
    for (const offset of targets) {
      offset[0] += distanceMeters * Math.cos(angle);
      offset[1] += distanceMeters * Math.sin(angle);
    }
  }

  for (const offset of offsets) {
    displaceOffsets([offset], noiseMeters * Math.sqrt(-2 * Math.log(1 - getRandom())));
  }
  for (let jump = 0; jump < jumpCount; jump += 1) {
    const start = Math.floor(getRandom() * offsets.length);
    const end = start + Math.ceil(getRandom() * MAX_JUMP_FIX_COUNT);
    displaceOffsets(offsets.slice(start, end), JUMP_METERS);
  }
  return offsets.map((offset, index) => ({
    position: toTestPosition(offset),
    accuracyMeters: 5,
    timestampMs: startMs + index * intervalSeconds * SECOND_MS,
  }));
}

export function closePath(corners: Offset[]): Offset[] {
  return [...corners, ...corners.slice(0, 1)];
}
