import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Field } from '../fields/field';
import { decodePolygon } from '../geo/polygonEncoding';
import type { Position } from '../geo/position';

function containsPosition(field: Field, [longitude, latitude]: Position): boolean {
  const [west, south, east, north] = field.bounds;
  // The longitudes of a field run past 180 across the antimeridian.
  const unwrappedLongitude = longitude < west ? longitude + 360 : longitude;
  // The bounds exclude most fields without the cost of decoding their outlines.
  if (unwrappedLongitude > east || latitude < south || latitude > north) return false;
  return booleanPointInPolygon([unwrappedLongitude, latitude], decodePolygon(field.encodedOutline));
}

/** Returns the smallest of `fields` that contains `position`. */
export function findContainingField(fields: readonly Field[], position: Position): Field | null {
  const matches = fields.filter(field => containsPosition(field, position));
  return matches.sort((first, second) => first.areaHa - second.areaHa)[0] ?? null;
}
