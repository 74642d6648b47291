import { z } from 'zod';

import { mapEdges, wrapPosition } from '../geo/polygon';
import { computeDistanceMeters, positionSchema, type Position } from '../geo/position';
import { sumValues } from '../math';
import { SECOND_MS } from '../time';

export const MAX_WALK_ACCURACY_METERS = 20;
/** At least seven hours of walking. */
export const MAX_TRACK_POINT_COUNT = 5000;

const AVERAGING_INTERVAL_MS = 5 * SECOND_MS;
const STATIONARY_RADIUS_METERS = 2;
const NOISE_ALLOWANCE_METERS = 20;
const MAX_SPEED_METERS_PER_SECOND = 2;
/** After a longer gap, such as a pause, the walker may be anywhere. */
const MAX_JUMP_DURATION_MS = 20 * SECOND_MS;
const WARM_UP_POINT_COUNT = 2;
const UNDO_POINT_COUNT = 3;

/** Each point is the mean of consecutive fixes. */
export const trackSchema = z.array(
  z.object({
    position: positionSchema,
    fixCount: z.number(),
    startMs: z.number(),
    endMs: z.number(),
  }),
);
export type Track = z.infer<typeof trackSchema>;

export interface TrackFix {
  position: Position;
  accuracyMeters: number;
  timestampMs: number;
}

function mergeFix(point: Track[number], fix: TrackFix): Track[number] {
  const fixCount = point.fixCount + 1;
  const [meanX, meanY] = point.position;
  const [x, y] = wrapPosition(fix.position, meanX);
  const position = wrapPosition([meanX + (x - meanX) / fixCount, meanY + (y - meanY) / fixCount]);
  return { ...point, position, fixCount, endMs: fix.timestampMs };
}

/** Adds `fix` to `track`. Returns `track` itself for a fix that is inaccurate, repeated or a jump. */
export function appendFix(track: Track, fix: TrackFix): Track {
  const { position, accuracyMeters, timestampMs } = fix;
  if (accuracyMeters > MAX_WALK_ACCURACY_METERS || track.length >= MAX_TRACK_POINT_COUNT) {
    return track;
  }
  const newPoint = { position, fixCount: 1, startMs: timestampMs, endMs: timestampMs };
  const lastPoint = track.at(-1);
  if (!lastPoint) return [newPoint];
  if (timestampMs === lastPoint.endMs) return track;

  const elapsedMs = Math.abs(timestampMs - lastPoint.endMs);
  const distanceMeters = computeDistanceMeters(lastPoint.position, position);
  const reachMeters =
    NOISE_ALLOWANCE_METERS + (MAX_SPEED_METERS_PER_SECOND * elapsedMs) / SECOND_MS;
  if (distanceMeters > reachMeters && elapsedMs <= MAX_JUMP_DURATION_MS) {
    // A receiver's first positions are its least reliable, so they yield to later ones.
    return track.length <= WARM_UP_POINT_COUNT ? [newPoint] : track;
  }

  const isSamePoint =
    Math.abs(timestampMs - lastPoint.startMs) < AVERAGING_INTERVAL_MS ||
    distanceMeters < STATIONARY_RADIUS_METERS;
  return isSamePoint ? [...track.slice(0, -1), mergeFix(lastPoint, fix)] : [...track, newPoint];
}

/** Removes about the last 15 seconds of walking. */
export function trimTrack(track: Track): Track {
  return track.slice(0, -UNDO_POINT_COUNT);
}

export function listTrackPositions(track: Track): Position[] {
  return track.map(point => point.position);
}

export function computeTrackLengthMeters(track: Track): number {
  return sumValues(mapEdges(listTrackPositions(track), computeDistanceMeters));
}
