import { decode, encode } from '@googlemaps/polyline-codec';

import { toDegrees, toGridUnits } from './coordinateGrid';
import { getOuterRing, type Polygon } from './polygon';

/** The origin in grid units, then one encoded polyline per ring, separated by spaces. */
export const ENCODED_POLYGON_PATTERN = /^-?\d{1,11} -?\d{1,11} [ ?-~]+$/;

/**
 * Encodes `polygon` as a string, because Firestore rejects nested arrays. The polyline codec holds
 * 31-bit values, so positions are relative to the first vertex and must be within 10 degrees of it.
 */
export function encodePolygon(polygon: Polygon): string {
  const [originX = 0, originY = 0] = getOuterRing(polygon)[0]?.map(toGridUnits) ?? [];
  const polylines = polygon.coordinates.map(ring =>
    encode(
      ring.map(vertex => [toGridUnits(vertex[0]) - originX, toGridUnits(vertex[1]) - originY]),
      0,
    ),
  );
  return [originX, originY, ...polylines].join(' ');
}

export function decodePolygon(encodedPolygon: string): Polygon {
  const [originX, originY, ...polylines] = encodedPolygon.split(' ');
  return {
    type: 'Polygon',
    coordinates: polylines.map(polyline =>
      decode(polyline, 0).map(offset => [
        toDegrees(Number(originX) + offset[0]),
        toDegrees(Number(originY) + offset[1]),
      ]),
    ),
  };
}
