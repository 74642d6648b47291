import { z } from 'zod';

import { wrapPosition } from '../geo/polygon';
import { computeDistanceMeters, positionSchema, type Position } from '../geo/position';
import { SECOND_MS } from '../time';

export const MAX_WALK_ACCURACY_METERS = 20;
/** About seven hours of walking. */
export const MAX_TRACK_POINT_COUNT = 5000;
export const AVERAGING_INTERVAL_MS = 5 * SECOND_MS;
/** The largest distance between consecutive fixes that noise alone explains. */
export const NOISE_ALLOWANCE_METERS = 20;

const STATIONARY_RADIUS_METERS = 2;
const UNDO_POINT_COUNT = 3;

/** The mean of consecutive fixes. */
const trackPointSchema = z.object({
  position: positionSchema,
  fixCount: z.number(),
  startMs: z.number(),
  endMs: z.number(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.array(trackPointSchema);
export type Track = TrackPoint[];

export interface TrackFix {
  position: Position;
  accuracyMeters: number;
  timestampMs: number;
}

function mergeFix(point: TrackPoint, fix: TrackFix): TrackPoint {
  const fixCount = point.fixCount + 1;
  const [meanX, meanY] = point.position;
  const [x, y] = wrapPosition(fix.position, meanX);
  const position = wrapPosition([meanX + (x - meanX) / fixCount, meanY + (y - meanY) / fixCount]);
  return { ...point, position, fixCount, endMs: fix.timestampMs };
}

/**
 * Adds `fix` to `track`, or returns `track` itself for an inaccurate or repeated fix. A jump is
 * recorded as a new point, because only later fixes show which side of it is wrong.
 */
export function appendFix(track: Track, fix: TrackFix): Track {
  const { position, accuracyMeters, timestampMs } = fix;
  if (accuracyMeters > MAX_WALK_ACCURACY_METERS || track.length >= MAX_TRACK_POINT_COUNT) {
    return track;
  }
  const newPoint = { position, fixCount: 1, startMs: timestampMs, endMs: timestampMs };
  const lastPoint = track.at(-1);
  if (!lastPoint) return [newPoint];
  if (timestampMs === lastPoint.endMs) return track;

  const isWithinInterval = Math.abs(timestampMs - lastPoint.startMs) < AVERAGING_INTERVAL_MS;
  const mergeRadiusMeters = isWithinInterval ? NOISE_ALLOWANCE_METERS : STATIONARY_RADIUS_METERS;
  if (computeDistanceMeters(lastPoint.position, position) < mergeRadiusMeters) {
    return [...track.slice(0, -1), mergeFix(lastPoint, fix)];
  }
  const isLastPointOutlier = isWithinInterval && lastPoint.fixCount === 1;
  return [...(isLastPointOutlier ? track.slice(0, -1) : track), newPoint];
}

/** Removes about the last 15 seconds of walking. */
export function trimTrack(track: Track): Track {
  return track.slice(0, -UNDO_POINT_COUNT);
}
