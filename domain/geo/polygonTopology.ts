import Flatbush from 'flatbush';

import { toGridUnits } from './coordinateGrid';
import { classifyEdges, computeOrientation, type GridEdge } from './edgeIntersection';
import { mapEdges, type Polygon } from './polygon';
import type { Position } from './position';

export interface PolygonEdge extends GridEdge {
  start: Position;
  end: Position;
  ringIndex: number;
  edgeIndex: number;
  isClosing: boolean;
}

export interface EdgeIndex {
  edges: PolygonEdge[];
  tree: Flatbush;
}

const TREE_NODE_SIZE = 8;

/** Indexes the edges of `polygon`, which must have at least one and no repeated vertices. */
export function buildEdgeIndex(polygon: Polygon): EdgeIndex {
  const edges = polygon.coordinates.flatMap((ring, ringIndex) =>
    mapEdges(ring, (start, end, edgeIndex) => ({
      start,
      end,
      startX: toGridUnits(start[0]),
      startY: toGridUnits(start[1]),
      endX: toGridUnits(end[0]),
      endY: toGridUnits(end[1]),
      ringIndex,
      edgeIndex,
      isClosing: edgeIndex === ring.length - 2,
    })),
  );
  const tree = new Flatbush(edges.length, TREE_NODE_SIZE);
  for (const edge of edges) tree.add(...getEdgeBox(edge));
  tree.finish();
  return { edges, tree };
}

function getEdgeBox({ startX, startY, endX, endY }: GridEdge): [number, number, number, number] {
  return [
    Math.min(startX, endX),
    Math.min(startY, endY),
    Math.max(startX, endX),
    Math.max(startY, endY),
  ];
}

/** A ring may not meet itself. Two rings may touch at a point, as in OGC Simple Features. */
function isConflict(earlier: PolygonEdge, later: PolygonEdge): boolean {
  if (earlier.ringIndex !== later.ringIndex) {
    const relation = classifyEdges(earlier, later);
    return relation === 'crossing' || relation === 'overlapping';
  }
  const isAdjacent =
    later.edgeIndex === earlier.edgeIndex + 1 || (earlier.edgeIndex === 0 && later.isClosing);
  return !isAdjacent && classifyEdges(earlier, later) !== 'disjoint';
}

/** Returns the edges that intersect another edge. The search stops at `maxEdgeCount` results. */
export function findIntersectingEdges({ edges, tree }: EdgeIndex, maxEdgeCount: number) {
  const intersectingEdges = new Set<PolygonEdge>();
  edges.every((edge, index) => {
    for (const candidateIndex of tree.search(...getEdgeBox(edge))) {
      const candidate = edges[candidateIndex];
      if (candidateIndex > index && candidate && isConflict(edge, candidate)) {
        intersectingEdges.add(edge).add(candidate);
      }
    }
    return intersectingEdges.size < maxEdgeCount;
  });
  return [...intersectingEdges];
}

export function hasSelfIntersection(index: EdgeIndex): boolean {
  return findIntersectingEdges(index, 1).length > 0;
}

/** Casts a ray east from the midpoint of `edge`, and returns the other rings that contain it. */
function findEnclosingRings({ edges, tree }: EdgeIndex, edge: PolygonEdge): Set<number> {
  const x = (edge.startX + edge.endX) / 2;
  const y = (edge.startY + edge.endY) / 2;
  const ringIndexes = new Set<number>();
  for (const candidateIndex of tree.search(x, y, Infinity, y)) {
    const candidate = edges[candidateIndex];
    if (!candidate || candidate.ringIndex === edge.ringIndex) continue;

    const direction = Number(candidate.endY > y) - Number(candidate.startY > y);
    if (direction === 0 || computeOrientation(candidate, x, y) !== direction) continue;

    if (ringIndexes.has(candidate.ringIndex)) ringIndexes.delete(candidate.ringIndex);
    else ringIndexes.add(candidate.ringIndex);
  }
  return ringIndexes;
}

/** Returns the indexes of the rings that are inside the outer ring and inside no other ring. */
export function findHoleIndexes(index: EdgeIndex): Set<number> {
  const firstEdges = index.edges.filter(edge => edge.ringIndex > 0 && edge.edgeIndex === 0);
  const holeEdges = firstEdges.filter(edge => {
    const enclosingRings = findEnclosingRings(index, edge);
    return enclosingRings.size === 1 && enclosingRings.has(0);
  });
  return new Set(holeEdges.map(edge => edge.ringIndex));
}
