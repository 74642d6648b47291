import { sumValues } from '../math';
import { computeDistanceMeters, type Bounds, type Position } from './position';

/** Positions of a closed ring: the last one repeats the first. */
export type Ring = Position[];

/**
 * A GeoJSON polygon: the outer ring, then the holes. Longitudes are continuous, so they exceed 180
 * east of the antimeridian.
 */
export interface Polygon {
  type: 'Polygon';
  coordinates: Ring[];
}

/** Builds a polygon from the vertices of each ring, without closing positions. */
export function createPolygon(vertexLists: Position[][]): Polygon {
  return {
    type: 'Polygon',
    coordinates: vertexLists.map(vertices => vertices.concat(vertices.slice(0, 1))),
  };
}

export function createRectangle([west, south, east, north]: Bounds): Polygon {
  return createPolygon([
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
  ]);
}

export function getOuterRing(polygon: Polygon): Ring {
  return polygon.coordinates[0] ?? [];
}

export function countVertices(polygon: Polygon): number {
  return polygon.coordinates.reduce((count, ring) => count + ring.length - 1, 0);
}

/** Calls `transform` with each pair of consecutive items of `path`. */
export function mapEdges<Vertex, Result>(
  path: readonly Vertex[],
  transform: (start: Vertex, end: Vertex, edgeIndex: number) => Result,
): Result[] {
  return path.slice(1).map((end, edgeIndex) => transform(path[edgeIndex] ?? end, end, edgeIndex));
}

export function computePathLengthMeters(path: readonly Position[]): number {
  return sumValues(mapEdges(path, computeDistanceMeters));
}

export function computeBounds(positions: readonly Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    bounds[0] = Math.min(bounds[0], position[0]);
    bounds[1] = Math.min(bounds[1], position[1]);
    bounds[2] = Math.max(bounds[2], position[0]);
    bounds[3] = Math.max(bounds[3], position[1]);
  }
  return bounds;
}

export function getBoundsCenter([west, south, east, north]: Bounds): Position {
  return [(west + east) / 2, (south + north) / 2];
}

/** Shifts `position` by a multiple of 360 degrees to within 180 degrees of `referenceLongitude`. */
export function wrapPosition(position: Position, referenceLongitude = 0): Position {
  const turnCount = Math.round((position[0] - referenceLongitude) / 360);
  return [position[0] - 360 * turnCount, position[1]];
}
