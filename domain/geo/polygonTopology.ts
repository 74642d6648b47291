import { areBoxesOverlapping, type EdgeChain, type EdgeIndex, type PolygonEdge } from './edgeIndex';
import { classifyEdges, computeOrientation } from './edgeIntersection';

/** Overlapping bounding boxes make the search quadratic. A typical chain has about one pair. */
const MAX_CHAIN_PAIR_COUNT = 400_000;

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

function collectConflicts(first: EdgeChain, second: EdgeChain, conflicts: Set<PolygonEdge>): void {
  first.edges.forEach((edge, index) => {
    if (!areBoxesOverlapping(edge, second)) return;
    for (const other of first === second ? second.edges.slice(index + 2) : second.edges) {
      if (areBoxesOverlapping(edge, other) && isConflict(edge, other)) {
        conflicts.add(edge).add(other);
      }
    }
  });
}

/**
 * Returns the edges that intersect another edge, stopping once it has `minEdgeCount` of them.
 * Returns null when the polygon is too intricate to check in reasonable time.
 */
export function findIntersectingEdges({ chains, tree }: EdgeIndex, minEdgeCount = 1) {
  const conflicts = new Set<PolygonEdge>();
  let pairCount = 0;
  for (const [index, chain] of chains.entries()) {
    for (const otherIndex of tree.search(chain.minX, chain.minY, chain.maxX, chain.maxY)) {
      const otherChain = chains[otherIndex];
      if (otherIndex < index || !otherChain) continue;
      collectConflicts(chain, otherChain, conflicts);
      pairCount += 1;
    }
    if (conflicts.size >= minEdgeCount) break;
    if (pairCount > MAX_CHAIN_PAIR_COUNT) return null;
  }
  return [...conflicts];
}

/** Casts a ray east from the midpoint of `edge`, and returns the other rings that contain it. */
function findEnclosingRings({ chains, tree }: EdgeIndex, edge: PolygonEdge): Set<number> {
  const x = (edge.startX + edge.endX) / 2;
  const y = (edge.startY + edge.endY) / 2;
  const ringIndexes = new Set<number>();
  for (const candidate of tree
    .search(x, y, Infinity, y)
    .flatMap(index => chains[index]?.edges ?? [])) {
    if (candidate.ringIndex === edge.ringIndex) continue;

    const direction = Number(candidate.endY > y) - Number(candidate.startY > y);
    if (direction === 0 || computeOrientation(candidate, x, y) !== direction) continue;

    if (ringIndexes.has(candidate.ringIndex)) ringIndexes.delete(candidate.ringIndex);
    else ringIndexes.add(candidate.ringIndex);
  }
  return ringIndexes;
}

/** Returns the indexes of the rings that are inside the outer ring and inside no other ring. */
export function findHoleIndexes(index: EdgeIndex): Set<number> {
  const firstEdges = index.chains
    .flatMap(chain => chain.edges.slice(0, 1))
    .filter(edge => edge.ringIndex > 0 && edge.edgeIndex === 0);
  const holeEdges = firstEdges.filter(edge => {
    const enclosingRings = findEnclosingRings(index, edge);
    return enclosingRings.size === 1 && enclosingRings.has(0);
  });
  return new Set(holeEdges.map(edge => edge.ringIndex));
}
