import { formatShare } from '../format/numbers';
import type { UnitSystem } from '../format/units';
import { clamp } from '../math';
import {
  computeCoverShare,
  resolveCoverClasses,
  type CoverCoefficients,
} from '../snapshots/coverShare';
import type { LandData } from '../snapshots/snapshot';
import type { Rating } from './score';

export function createRating(value: number, describe: (unitSystem: UnitSystem) => string): Rating {
  return { value, description: { metric: describe('metric'), imperial: describe('imperial') } };
}

/** Maps `measurement` linearly from 0 at `worst` to 1 at `best`, and clamps the result. */
export function normalizeMeasurement(
  measurement: number,
  { worst, best }: { worst: number; best: number },
): number {
  return clamp((measurement - worst) / (best - worst), 0, 1);
}

/** Rates the weighted cover share, described as "88% of this field `predicate`". */
export function rateCoverShare(
  landData: LandData,
  coefficients: CoverCoefficients,
  predicate: string,
): Rating | null {
  const classes = resolveCoverClasses(landData);
  if (!classes) return null;
  const share = computeCoverShare(classes, coefficients);
  return createRating(share, () => `${formatShare(share)} of this field ${predicate}`);
}
