import type { Position } from './position';

/** Meters east and north of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

interface LocalProjection {
  toPoint: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

const WGS84_SEMI_MAJOR_AXIS_METERS = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = WGS84_SEMI_MAJOR_AXIS_METERS * RADIANS_PER_DEGREE;
const INVERSE_ITERATION_COUNT = 5;

/** Returns the distances of a point on the ellipsoid from the polar axis and the equator plane. */
function computeMeridianOffsets(latitude: number) {
  const sine = Math.sin(latitude * RADIANS_PER_DEGREE);
  const radius =
    WGS84_SEMI_MAJOR_AXIS_METERS / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sine * sine);
  return {
    axisMeters: radius * Math.cos(latitude * RADIANS_PER_DEGREE),
    equatorMeters: radius * (1 - WGS84_ECCENTRICITY_SQUARED) * sine,
  };
}

/**
 * Projects the WGS84 ellipsoid onto its tangent plane at `origin`. Within 20 km of `origin`, lengths
 * and areas differ from their geodesic values by less than 0.001%.
 */
export function createLocalProjection(origin: Position): LocalProjection {
  const [originLongitude, originLatitude] = origin;
  const originOffsets = computeMeridianOffsets(originLatitude);
  const originSine = Math.sin(originLatitude * RADIANS_PER_DEGREE);
  const originCosine = Math.cos(originLatitude * RADIANS_PER_DEGREE);

  function toPoint(position: Position): PlanePoint {
    const angle = (position[0] - originLongitude) * RADIANS_PER_DEGREE;
    const { axisMeters, equatorMeters } = computeMeridianOffsets(position[1]);
    return {
      x: axisMeters * Math.sin(angle),
      y:
        originCosine * (equatorMeters - originOffsets.equatorMeters) -
        originSine * (axisMeters * Math.cos(angle) - originOffsets.axisMeters),
    };
  }

  function toPosition(point: PlanePoint): Position {
    const position: Position = [originLongitude, originLatitude];
    for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration += 1) {
      const estimate = toPoint(position);
      position[0] += (point.x - estimate.x) / (METERS_PER_DEGREE * originCosine);
      position[1] += (point.y - estimate.y) / METERS_PER_DEGREE;
    }
    return position;
  }

  return { toPoint, toPosition };
}
