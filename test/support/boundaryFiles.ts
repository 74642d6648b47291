import { buildPolygon, buildSquareOffsets, type Offset } from '@dev/samples/samplePolygons';
import type { Boundary, BoundaryResult } from '@domain/boundary/boundary';
import { createLocalProjection } from '@domain/geo/localProjection';
import { getOuterRing, type Polygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';

export const TEST_CENTER: Position = [-93.52, 42.1];

export function buildSquare(sideMeters: number): Polygon {
  return buildPolygon(TEST_CENTER, buildSquareOffsets(sideMeters));
}

/** Returns the position at an offset from `TEST_CENTER`. */
export function toTestPosition([x, y]: Offset): Position {
  return createLocalProjection(TEST_CENTER).toPosition({ x, y });
}

export function listSquareCorners(sideMeters: number): Position[] {
  return buildSquareOffsets(sideMeters).map(toTestPosition);
}

export function formatPlacemark(polygon: Polygon, name = 'Parcel'): string {
  const tuples = getOuterRing(polygon).map(([x, y]) => `${x.toFixed(8)},${y.toFixed(8)},0`);
  return `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${tuples.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
}

export function formatKmlDocument(placemarks: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('\n')}</Document></kml>`;
}

export const POINT_PLACEMARK =
  '<Placemark><Point><coordinates>-93.52,42.1</coordinates></Point></Placemark>';

export function requireBoundary(result: BoundaryResult): Boundary {
  if (!result.ok) throw new Error(`Expected a boundary, got ${result.errorCode}`);
  return result.boundary;
}

export function getOutcome(result: BoundaryResult): string {
  return result.ok ? 'ok' : result.errorCode;
}
