import type { PlanePoint } from '@domain/geo/localProjection';
import { clamp } from '@domain/math';

export interface Segment {
  start: PlanePoint;
  end: PlanePoint;
}

function subtractPoints(first: PlanePoint, second: PlanePoint): PlanePoint {
  return { x: first.x - second.x, y: first.y - second.y };
}

function computeCrossProduct(first: PlanePoint, second: PlanePoint): number {
  return first.x * second.y - first.y * second.x;
}

export function measureSegment({ start, end }: Segment): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the point at `fraction` (0 to 1) of the length of a segment. */
export function interpolateSegment({ start, end }: Segment, fraction: number): PlanePoint {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Returns the fraction of `segment` at which `other` crosses it, or null when it does not. */
export function findCrossingFraction(segment: Segment, other: Segment): number | null {
  const direction = subtractPoints(segment.end, segment.start);
  const otherDirection = subtractPoints(other.end, other.start);
  const denominator = computeCrossProduct(direction, otherDirection);
  if (denominator === 0) return null;

  const offset = subtractPoints(other.start, segment.start);
  const fraction = computeCrossProduct(offset, otherDirection) / denominator;
  const otherFraction = computeCrossProduct(offset, direction) / denominator;
  return [fraction, otherFraction].every(value => value >= 0 && value <= 1) ? fraction : null;
}

/** Returns the point of `segment` that is nearest to `point`. */
export function findNearestPoint(point: PlanePoint, segment: Segment): PlanePoint {
  const direction = subtractPoints(segment.end, segment.start);
  const offset = subtractPoints(point, segment.start);
  const squaredLength = direction.x ** 2 + direction.y ** 2;
  const dotProduct = offset.x * direction.x + offset.y * direction.y;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return interpolateSegment(segment, fraction);
}

function measurePointDistance(point: PlanePoint, segment: Segment): number {
  return measureSegment({ start: point, end: findNearestPoint(point, segment) });
}

export function measureSegmentDistance(first: Segment, second: Segment): number {
  if (findCrossingFraction(first, second) !== null) return 0;
  return Math.min(
    measurePointDistance(first.start, second),
    measurePointDistance(first.end, second),
    measurePointDistance(second.start, first),
    measurePointDistance(second.end, first),
  );
}
