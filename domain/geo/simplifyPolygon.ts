import simplify from 'simplify-js';

import { buildEdgeIndex } from './edgeIndex';
import { createLocalProjection, type PlanePoint } from './localProjection';
import { measurePolygon } from './measurePolygon';
import {
  computeBounds,
  countVertices,
  createRectangle,
  getBoundsCenter,
  getOuterRing,
  type Polygon,
  type Ring,
} from './polygon';
import { findHoleIndexes, findIntersectingEdges } from './polygonTopology';
import type { Position } from './position';

type ProjectedVertex = PlanePoint & { position: Position };

const INITIAL_TOLERANCE_METERS = 0.1;
const TOLERANCE_GROWTH_FACTOR = 1.5;
const MIN_RING_LENGTH = 4;
/** Limits the number of holes, so that most of `maxVertexCount` remains for the outer ring. */
const VERTEX_BUDGET_PER_HOLE = 20;
/** Douglas-Peucker is recursive, and quadratic on a zigzag, so it runs on sections of this size. */
const SECTION_EDGE_COUNT = 500;

function simplifyRing(ring: ProjectedVertex[], toleranceMeters: number): ProjectedVertex[] {
  const keptVertices = new Set<PlanePoint>();
  for (let start = 0; start < ring.length - 1; start += SECTION_EDGE_COUNT) {
    const section = ring.slice(start, start + SECTION_EDGE_COUNT + 1);
    for (const vertex of simplify(section, toleranceMeters, true)) keptVertices.add(vertex);
  }
  return ring.filter(vertex => keptVertices.has(vertex));
}

function selectLargestHoles(polygon: Polygon, holeCount: number): Ring[] {
  return polygon.coordinates
    .slice(1)
    .map(ring => ({ ring, ...measurePolygon({ type: 'Polygon', coordinates: [ring] }) }))
    .sort((first, second) => second.areaHa - first.areaHa)
    .slice(0, holeCount)
    .map(({ ring }) => ring);
}

function isValidPolygon(polygon: Polygon): boolean {
  const index = buildEdgeIndex(polygon);
  const holeCount = polygon.coordinates.length - 1;
  return findIntersectingEdges(index)?.length === 0 && findHoleIndexes(index).size === holeCount;
}

/**
 * Returns a valid polygon of at most `maxVertexCount` vertices that follows `polygon`. A sliver that
 * collapses before it is that simple becomes its bounding rectangle.
 */
export function simplifyPolygon(polygon: Polygon, maxVertexCount: number): Polygon {
  if (countVertices(polygon) <= maxVertexCount) return polygon;

  const bounds = computeBounds(getOuterRing(polygon));
  const { toPoint } = createLocalProjection(getBoundsCenter(bounds));
  const keptHoles = selectLargestHoles(polygon, maxVertexCount / VERTEX_BUDGET_PER_HOLE);
  let [outerRing = [], ...holes] = [getOuterRing(polygon), ...keptHoles].map(ring =>
    ring.map(position => ({ ...toPoint(position), position })),
  );
  for (
    let toleranceMeters = INITIAL_TOLERANCE_METERS;
    ;
    toleranceMeters *= TOLERANCE_GROWTH_FACTOR
  ) {
    outerRing = simplifyRing(outerRing, toleranceMeters);
    if (outerRing.length < MIN_RING_LENGTH) return createRectangle(bounds);

    holes = holes
      .map(hole => simplifyRing(hole, toleranceMeters))
      .filter(hole => hole.length >= MIN_RING_LENGTH);
    const coordinates = [outerRing, ...holes].map(ring => ring.map(vertex => vertex.position));
    const candidate: Polygon = { type: 'Polygon', coordinates };
    if (countVertices(candidate) <= maxVertexCount && isValidPolygon(candidate)) return candidate;
  }
}
