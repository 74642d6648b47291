import { createLocalProjection, type PlanePoint } from '@domain/geo/localProjection';
import {
  computeBounds,
  getBoundsCenter,
  getOuterRing,
  wrapPosition,
  type Polygon,
} from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';

/** The query parameter that limits an occurrence search to an area. */
export type SearchArea = { geometry: string } | { geoDistance: string };

const VERTEX_COUNT = 32;
/** About 110 m, so the request does not reveal the boundary. */
const VERTEX_DECIMAL_COUNT = 3;

export function createCircleArea(center: Position, radiusMeters: number): SearchArea {
  const [longitude, latitude] = roundPosition(center);
  return { geoDistance: `${latitude},${longitude},${radiusMeters / 1000}km` };
}

/** Returns the point `distanceMeters` beyond the one of `points` that is outermost at `angle`. */
function computeBufferPoint(points: PlanePoint[], angle: number, distanceMeters: number) {
  const [east, north] = [Math.cos(angle), Math.sin(angle)];
  const projectPoint = ({ x, y }: PlanePoint) => x * east + y * north;
  const { x, y } = points.reduce((outermost, point) =>
    projectPoint(point) > projectPoint(outermost) ? point : outermost,
  );
  return { x: x + distanceMeters * east, y: y + distanceMeters * north };
}

/**
 * Returns the convex hull of `polygon`, buffered by `distanceMeters`, as counter-clockwise WKT.
 * The vertex count is fixed because an uploaded boundary would overflow the URL.
 */
export function createBufferArea(polygon: Polygon, distanceMeters: number): { geometry: string } {
  const ring = getOuterRing(polygon);
  const { toPoint, toPosition } = createLocalProjection(getBoundsCenter(computeBounds(ring)));
  const points = ring.map(toPoint);
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const point = computeBufferPoint(points, (2 * Math.PI * index) / VERTEX_COUNT, distanceMeters);
    return roundPosition(wrapPosition(toPosition(point)), VERTEX_DECIMAL_COUNT).join(' ');
  });
  return { geometry: `POLYGON((${[...vertices, vertices[0]].join(',')}))` };
}
