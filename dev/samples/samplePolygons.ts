import { createLocalProjection } from '@domain/geo/localProjection';
import { createPolygon, type Polygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';

/** `[east, north]` in meters. */
export type Offset = [number, number];

/** Builds a polygon whose rings are given as offsets from `center`. */
export function buildPolygon(center: Position, ...rings: Offset[][]): Polygon {
  const { toPosition } = createLocalProjection(center);
  return createPolygon(rings.map(offsets => offsets.map(([x, y]) => toPosition({ x, y }))));
}

export function buildSquareOffsets(sideMeters: number, [x, y]: Offset = [0, 0]): Offset[] {
  const halfSide = sideMeters / 2;
  return [
    [x - halfSide, y - halfSide],
    [x + halfSide, y - halfSide],
    [x + halfSide, y + halfSide],
    [x - halfSide, y + halfSide],
  ];
}

/** Returns a closed curve with bays at three scales, like a digitized shoreline. */
export function buildShorelineOffsets(vertexCount: number, radiusMeters: number): Offset[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const variation =
      0.2 * Math.sin(5 * angle) + 0.04 * Math.sin(41 * angle) + 0.005 * Math.sin(499 * angle);
    const radius = radiusMeters * (1 + variation);
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}
