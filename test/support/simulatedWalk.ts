import { createRandom } from '@dev/random';
import type { Offset } from '@dev/samples/samplePolygons';
import { createLocalProjection } from '@domain/geo/localProjection';
import { mapEdges } from '@domain/geo/polygon';
import { SECOND_MS } from '@domain/time';
import { appendFix, type Track, type TrackFix } from '@domain/walk/track';

import { toTestPosition } from './boundaryFiles';

const DEFAULT_OPTIONS = {
  seed: 1,
  startMs: 0,
  intervalSeconds: 1,
  speedMetersPerSecond: 1.3,
  /** The standard deviation on each axis. */
  noiseMeters: 0,
  /** Each jump displaces up to `maxJumpFixCount` consecutive fixes by `jumpMeters`. */
  jumpCount: 0,
  jumpMeters: 60,
  maxJumpFixCount: 6,
};
export type WalkOptions = Partial<typeof DEFAULT_OPTIONS>;

function samplePath(path: Offset[], stepMeters: number): Offset[] {
  return mapEdges(path, ([startX, startY], [endX, endY]) => {
    const stepCount = Math.ceil(Math.hypot(endX - startX, endY - startY) / stepMeters);
    return Array.from({ length: stepCount }, (_, stepIndex): Offset => [
      startX + ((endX - startX) * stepIndex) / stepCount,
      startY + ((endY - startY) * stepIndex) / stepCount,
    ]);
  }).flat();
}

/** Returns the fixes of a walk along `path`. */
export function simulateWalk(path: Offset[], overrides: WalkOptions = {}): TrackFix[] {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const getRandom = createRandom(options.seed);
  const offsets = samplePath(path, options.speedMetersPerSecond * options.intervalSeconds);

  function displaceOffsets(targets: Offset[], distanceMeters: number) {
    const angle = 2 * Math.PI * getRandom();
    for (const offset of targets) {
      offset[0] += distanceMeters * Math.cos(angle);
      offset[1] += distanceMeters * Math.sin(angle);
    }
  }

  for (const offset of offsets) {
    displaceOffsets([offset], options.noiseMeters * Math.sqrt(-2 * Math.log(1 - getRandom())));
  }
  for (let jumpIndex = 0; jumpIndex < options.jumpCount; jumpIndex += 1) {
    const startIndex = Math.floor(getRandom() * offsets.length);
    const endIndex = startIndex + Math.ceil(getRandom() * options.maxJumpFixCount);
    displaceOffsets(offsets.slice(startIndex, endIndex), options.jumpMeters);
  }
  return offsets.map((offset, index) => ({
    position: toTestPosition(offset),
    accuracyMeters: 5,
    timestampMs: options.startMs + index * options.intervalSeconds * SECOND_MS,
  }));
}

export function closePath(corners: Offset[]): Offset[] {
  return [...corners, ...corners.slice(0, 1)];
}

/** Returns `fixes` with those from `startIndex` up to `endIndex` displaced by `offset`. */
export function displaceFixes(
  fixes: TrackFix[],
  [x, y]: Offset,
  startIndex: number,
  endIndex = fixes.length,
): TrackFix[] {
  return fixes.map((fix, index) =>
    index >= startIndex && index < endIndex
      ? { ...fix, position: createLocalProjection(fix.position).toPosition({ x, y }) }
      : fix,
  );
}

export function recordTrack(fixes: TrackFix[]): Track {
  return fixes.reduce(appendFix, []);
}
