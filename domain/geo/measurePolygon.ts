import { sumValues } from '../math';
import { createLocalProjection, type PlanePoint } from './localProjection';
import { getOuterRing, wrapPosition, type Polygon } from './polygon';
import type { Position } from './position';

export interface PolygonMeasurements {
  areaHa: number;
  /** Length of the outer ring. */
  perimeterMeters: number;
  centroid: Position;
}

export const SQUARE_METERS_PER_HECTARE = 10_000;

/** Applies the shoelace formula. The area and first moments of a hole are negative. */
function measureRing(points: PlanePoint[], isHole: boolean) {
  let areaSquareMeters = 0;
  let momentX = 0;
  let momentY = 0;
  let lengthMeters = 0;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const triangleArea = (start.x * end.y - end.x * start.y) / 2;
    areaSquareMeters += triangleArea;
    momentX += (triangleArea * (start.x + end.x)) / 3;
    momentY += (triangleArea * (start.y + end.y)) / 3;
    lengthMeters += Math.hypot(end.x - start.x, end.y - start.y);
  });
  const sign = Math.sign(isHole ? -areaSquareMeters : areaSquareMeters);
  return {
    areaSquareMeters: sign * areaSquareMeters,
    momentX: sign * momentX,
    momentY: sign * momentY,
    lengthMeters,
  };
}

/** Measures `polygon` on the WGS84 ellipsoid, with its holes subtracted. */
export function measurePolygon(polygon: Polygon): PolygonMeasurements {
  const origin = getOuterRing(polygon)[0] ?? [0, 0];
  const { toPoint, toPosition } = createLocalProjection(origin);
  const rings = polygon.coordinates.map((ring, index) => measureRing(ring.map(toPoint), index > 0));
  const areaSquareMeters = sumValues(rings.map(ring => ring.areaSquareMeters));
  const x = sumValues(rings.map(ring => ring.momentX)) / areaSquareMeters;
  const y = sumValues(rings.map(ring => ring.momentY)) / areaSquareMeters;
  return {
    areaHa: areaSquareMeters / SQUARE_METERS_PER_HECTARE,
    perimeterMeters: rings[0]?.lengthMeters ?? 0,
    centroid: wrapPosition(areaSquareMeters > 0 ? toPosition({ x, y }) : origin),
  };
}
