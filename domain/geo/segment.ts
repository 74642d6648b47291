import { clamp } from '../math';
import type { PlanePoint } from './localProjection';

/**
 * Finds the point of a segment that is nearest to `point`. `fraction` runs from 0 at `start` to 1 at
 * `end`, and `offset` leads from there to `point`.
 */
export function projectOntoSegment(point: PlanePoint, start: PlanePoint, end: PlanePoint) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = dotProduct === 0 ? 0 : clamp(dotProduct / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return {
    fraction,
    offset: { x: point.x - start.x - fraction * deltaX, y: point.y - start.y - fraction * deltaY },
  };
}
