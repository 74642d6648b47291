import { measurePolygon } from '../geo/measurePolygon';
import { decodePolygon } from '../geo/polygonEncoding';
import type { Field } from './field';

/** JavaScript engines differ in the last digits of trigonometric functions. */
const AREA_TOLERANCE_HA = 1e-7;

/** Returns true when the outline of `field` has lost detail of the full boundary. */
export function isOutlineSimplified({ encodedOutline, areaHa }: Field): boolean {
  const outlineAreaHa = measurePolygon(decodePolygon(encodedOutline)).areaHa;
  return Math.abs(outlineAreaHa - areaHa) > AREA_TOLERANCE_HA;
}
