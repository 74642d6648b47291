import { sumValues } from '../math';
import type { SnapshotKind } from '../snapshots/payloads';
import { FACTORS } from './factors';
import type { ScoreFactor, SuitabilityScore } from './score';
import { SCORE_RULES } from './scoreRules';

export const SCORE_DISCLAIMER =
  'Scores are a first screening from public data. They haven’t been tested against results in the field, so walk the land before you decide.';

export interface FactorRow extends ScoreFactor {
  label: string;
  /** Integers that total 100. */
  weightPercent: number;
  /** Integers that total the score. */
  points: number;
}

/** Rounds `values` by the largest remainder method, which preserves their rounded total. */
function roundPreservingTotal(values: number[]): number[] {
  const roundUpCount = Math.round(sumValues(values)) - sumValues(values.map(Math.floor));
  const roundUpIndexes = values
    .map((value, index) => ({ index, remainder: value % 1 }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, roundUpCount)
    .map(({ index }) => index);
  return values.map((value, index) => Math.floor(value) + (roundUpIndexes.includes(index) ? 1 : 0));
}

export function listFactorRows({ factors }: SuitabilityScore): FactorRow[] {
  const weightPercents = roundPreservingTotal(factors.map(factor => 100 * factor.weight));
  const points = roundPreservingTotal(factors.map(factor => factor.contribution));
  return factors.map((factor, index) => ({
    ...factor,
    label: FACTORS[factor.name].label,
    weightPercent: weightPercents[index] ?? 0,
    points: points[index] ?? 0,
  }));
}

/** Returns the snapshot kinds whose absence dropped factors from `score`. */
export function listMissingKinds(score: SuitabilityScore): SnapshotKind[] {
  const rule = SCORE_RULES[score.landUse];
  if (!score.eligibility) return rule.eligibilityKinds;
  const missingKinds = rule.factors
    .filter(({ name }) => !score.factors.some(factor => factor.name === name))
    .map(({ name }) => FACTORS[name].sourceKind);
  return [...new Set(missingKinds)];
}

/** Formats how many factors had data: "3 of 4 factors". */
export function formatFactorCount({ landUse, factors }: SuitabilityScore): string {
  return `${factors.length} of ${SCORE_RULES[landUse].factors.length} factors`;
}
