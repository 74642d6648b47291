import { toDegrees, toGridUnits } from '../geo/coordinateGrid';
import { mapEdges, wrapPosition, type Polygon, type Ring } from '../geo/polygon';
import type { Position } from '../geo/position';
import { sumValues } from '../math';
import { MIN_VERTEX_COUNT } from './boundary';

/** Snaps `positions` to the grid, unwraps longitudes, removes duplicates and closes the ring. */
function normalizeRing(positions: Position[], startLongitude: number): Ring {
  const ring: Ring = [];
  let previous: Position | undefined;
  for (const position of positions.concat(positions.slice(0, 1))) {
    const vertex = wrapPosition(position, previous?.[0] ?? startLongitude);
    vertex[0] = toDegrees(toGridUnits(vertex[0]));
    vertex[1] = toDegrees(toGridUnits(vertex[1]));
    if (vertex[0] !== previous?.[0] || vertex[1] !== previous[1]) ring.push(vertex);
    previous = vertex;
  }
  return ring;
}

/** Returns the longitude of the first vertex for which the ring's west edge is from -180 to 180. */
function findStartLongitude(outerRing: Position[]): number {
  const [longitude] = wrapPosition(outerRing[0] ?? [0, 0]);
  const isCrossingWestward = outerRing.some(vertex => wrapPosition(vertex, longitude)[0] < -180);
  return isCrossingWestward ? longitude + 360 : longitude;
}

function isClockwise(ring: Ring): boolean {
  return sumValues(mapEdges(ring, (start, end) => (end[0] - start[0]) * (end[1] + start[1]))) > 0;
}

/**
 * Returns the canonical form of `polygon`, which encoding preserves exactly. The outer ring is
 * counterclockwise and holes are clockwise, as RFC 7946 requires; degenerate holes are dropped.
 */
export function normalizePolygon({ coordinates }: Polygon): Polygon {
  const startLongitude = findStartLongitude(coordinates[0] ?? []);
  return {
    type: 'Polygon',
    coordinates: coordinates
      .map(positions => normalizeRing(positions, startLongitude))
      .filter((ring, index) => index === 0 || ring.length > MIN_VERTEX_COUNT)
      .map((ring, index) => (isClockwise(ring) === (index === 0) ? ring.reverse() : ring)),
  };
}
