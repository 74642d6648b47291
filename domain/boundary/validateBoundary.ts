import { toDegrees } from '../geo/coordinateGrid';
import { buildEdgeIndex } from '../geo/edgeIndex';
import { measurePolygon } from '../geo/measurePolygon';
import {
  computeBounds,
  countVertices,
  getOuterRing,
  type Polygon,
  type Ring,
} from '../geo/polygon';
import { findHoleIndexes, findIntersectingEdges } from '../geo/polygonTopology';
import type { Position } from '../geo/position';
import {
  MAX_AREA_HA,
  MAX_VERTEX_COUNT,
  MIN_AREA_HA,
  type BoundaryErrorCode,
  type BoundaryResult,
} from './boundary';
import { normalizePolygon } from './normalizePolygon';

/** The tangent plane and the polygon encoding hold only within this extent. */
const MAX_EXTENT_DEGREES = 5;
const COLLINEAR_TOLERANCE_DEGREES = toDegrees(4);

function createFailure(errorCode: BoundaryErrorCode): BoundaryResult {
  return { ok: false, errorCode };
}

// Some programs write longitudes from 0 to 360.
function isGeographic(position: Position): boolean {
  return Math.abs(position[0]) <= 360 && Math.abs(position[1]) <= 90;
}

function isCollinear(ring: Ring, extentDegrees: number): boolean {
  const [originX, originY] = ring[0] ?? [0, 0];
  const [distantX, distantY] = ring.find(
    vertex => Math.hypot(vertex[0] - originX, vertex[1] - originY) > extentDegrees / 3,
  ) ?? [originX, originY];
  const angle = Math.atan2(distantY - originY, distantX - originX);
  return ring.every(
    ([x, y]) =>
      Math.abs((y - originY) * Math.cos(angle) - (x - originX) * Math.sin(angle)) <
      COLLINEAR_TOLERANCE_DEGREES,
  );
}

/** Normalizes, checks and measures a boundary. The app and the functions both call this. */
export function validateBoundary(input: Polygon): BoundaryResult {
  if (!input.coordinates.every(ring => ring.every(isGeographic))) {
    return createFailure('projected_coordinates');
  }
  const normalized = normalizePolygon(input);
  if (countVertices(normalized) > MAX_VERTEX_COUNT) return createFailure('too_many_vertices');

  const outerRing = getOuterRing(normalized);
  const [west, south, east, north] = computeBounds(outerRing);
  const extentDegrees = Math.max(east - west, north - south);
  const isOversized = extentDegrees > MAX_EXTENT_DEGREES;
  if (isCollinear(outerRing, extentDegrees)) {
    // A rectangle from -180 to 180 collapses onto one meridian.
    return createFailure(isOversized ? 'area_too_large' : 'area_too_small');
  }

  const edgeIndex = buildEdgeIndex(normalized);
  const intersectingEdges = findIntersectingEdges(edgeIndex);
  if (!intersectingEdges) return createFailure('too_many_vertices');
  if (intersectingEdges.length > 0) return createFailure('self_intersection');
  if (isOversized) return createFailure('area_too_large');

  const holeIndexes = findHoleIndexes(edgeIndex);
  const holes = normalized.coordinates.filter((_, ringIndex) => holeIndexes.has(ringIndex));
  const polygon: Polygon = { type: 'Polygon', coordinates: [outerRing, ...holes] };
  const { areaHa, centroid } = measurePolygon(polygon);
  if (areaHa < MIN_AREA_HA) return createFailure('area_too_small');
  if (areaHa > MAX_AREA_HA) return createFailure('area_too_large');
  return { ok: true, boundary: { polygon, areaHa, centroid } };
}
