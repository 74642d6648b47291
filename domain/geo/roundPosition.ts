import { roundToDecimals } from '../math';
import type { Position } from './position';

/** Rounds `position`, by default to about 1 km, for privacy and for a shared cache key. */
export function roundPosition([longitude, latitude]: Position, decimalCount = 2): Position {
  return [roundToDecimals(longitude, decimalCount), roundToDecimals(latitude, decimalCount)];
}
