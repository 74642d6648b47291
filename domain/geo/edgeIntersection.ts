/** An edge in integer grid units, which keep the orientation tests exact. */
export interface GridEdge {
  startX: number;
  startY: number;
  endX: number;
  endY: number;
}

/** `touching` edges share one point that ends at least one of them. */
type EdgeRelation = 'disjoint' | 'touching' | 'overlapping' | 'crossing';

/** Returns 1 when the point is left of `edge`, -1 when it is right, and 0 when it is collinear. */
export function computeOrientation(edge: GridEdge, x: number, y: number): number {
  return Math.sign(
    (edge.endX - edge.startX) * (y - edge.startY) - (edge.endY - edge.startY) * (x - edge.startX),
  );
}

function computeOverlap(startA: number, endA: number, startB: number, endB: number): number {
  return (
    Math.min(Math.max(startA, endA), Math.max(startB, endB)) -
    Math.max(Math.min(startA, endA), Math.min(startB, endB))
  );
}

/** Classifies two edges whose bounding boxes intersect. */
export function classifyEdges(first: GridEdge, second: GridEdge): EdgeRelation {
  const startSide = computeOrientation(first, second.startX, second.startY);
  const endSide = computeOrientation(first, second.endX, second.endY);
  if (startSide === 0 && endSide === 0) {
    const overlapX = computeOverlap(first.startX, first.endX, second.startX, second.endX);
    const overlapY = computeOverlap(first.startY, first.endY, second.startY, second.endY);
    return overlapX > 0 || overlapY > 0 ? 'overlapping' : 'touching';
  }
  if (startSide === endSide) return 'disjoint';

  const sideProduct =
    computeOrientation(second, first.startX, first.startY) *
    computeOrientation(second, first.endX, first.endY);
  if (sideProduct > 0) return 'disjoint';
  return sideProduct < 0 && startSide * endSide < 0 ? 'crossing' : 'touching';
}
