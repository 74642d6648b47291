import { measurePolygon } from '../geo/measurePolygon';
import { createPolygon } from '../geo/polygon';
import { computeDistanceMeters, type Position } from '../geo/position';
import { removeJumps } from './removeJumps';
import { simplifyTrack } from './simplifyTrack';
import type { Track, TrackPoint } from './track';
import { findTrackWarning, type WalkWarning } from './walkWarning';

const CLOSING_RADIUS_METERS = 25;
/** Only the part of the track after this fraction can be a return to the start. */
const MIN_CLOSING_FRACTION = 0.75;
/** Below this area, 5 m of GPS noise alone often causes an error above 3%. */
const MIN_RELIABLE_AREA_HA = 0.5;

interface WalkResult {
  vertices: Position[];
  walkWarning: WalkWarning | null;
}

/** Drops the points recorded after the track passes its first point again. */
function trimOvershoot(points: TrackPoint[]): TrackPoint[] {
  const startPosition = points[0]?.position ?? [0, 0];
  const distancesMeters = points.map(({ position }, index) =>
    index > points.length * MIN_CLOSING_FRACTION
      ? computeDistanceMeters(startPosition, position)
      : Infinity,
  );
  const minDistanceMeters = Math.min(...distancesMeters);
  if (minDistanceMeters > CLOSING_RADIUS_METERS) return points;
  return points.slice(0, distancesMeters.indexOf(minDistanceMeters) + 1);
}

/** Converts `track` to the corners of a boundary, with a warning when its area is unreliable. */
export function finishWalk(track: Track): WalkResult {
  const { points, jumpEdges } = removeJumps(track);
  const loopPoints = trimOvershoot(points);
  const vertices = simplifyTrack(loopPoints.map(point => point.position));
  const { areaHa } = measurePolygon(createPolygon([vertices]));

  const closedPoints = loopPoints.concat(loopPoints.slice(0, 1));
  const trackWarning = findTrackWarning({ points: closedPoints, jumpEdges }, areaHa);
  const areaWarning: WalkWarning | null =
    areaHa < MIN_RELIABLE_AREA_HA ? { cause: 'small_area', edges: [] } : null;
  return { vertices, walkWarning: trackWarning ?? areaWarning };
}
