import { sumValues } from '../math';
import type { LandData } from '../snapshots/snapshot';
import { FACTORS } from './factors';
import { landUseSchema, type LandUse } from './landUse';
import type { SuitabilityScore } from './score';
import { SCORE_RULES } from './scoreRules';

const MIN_FACTOR_COUNT = 2;
const MIN_SCORED_USE_COUNT = 4;

export function computeScore(landUse: LandUse, landData: LandData): SuitabilityScore {
  const rule = SCORE_RULES[landUse];
  const sourceKinds = new Set([
    ...rule.eligibilityKinds,
    ...rule.factors.map(({ name }) => FACTORS[name].sourceKind),
  ]);
  const missingKinds = [...sourceKinds].filter(kind => !landData[kind]);
  const eligibility = rule.rateEligibility(landData);
  if (!eligibility) return { landUse, score: null, eligibility, factors: [], missingKinds };

  const ratedFactors = rule.factors.flatMap(factor => {
    const rating = FACTORS[factor.name].rate(landData);
    return rating ? [{ ...factor, ...rating }] : [];
  });
  const totalWeight = sumValues(ratedFactors.map(factor => factor.weight));
  const factors = ratedFactors.map(factor => {
    const weight = factor.weight / totalWeight;
    return { ...factor, weight, contribution: 100 * weight * factor.value * eligibility.value };
  });
  const score =
    factors.length < MIN_FACTOR_COUNT
      ? null
      : Math.round(sumValues(factors.map(factor => factor.contribution)));
  return { landUse, score, eligibility, factors, missingKinds };
}

/** Returns all six uses, highest score first and unscored uses last. */
export function computeScores(landData: LandData): SuitabilityScore[] {
  return landUseSchema.options
    .map(landUse => computeScore(landUse, landData))
    .sort((first, second) => (second.score ?? -1) - (first.score ?? -1));
}

/** Returns the first of `rankedScores`, or null when too few uses have a score to compare. */
export function findBestUse(rankedScores: readonly SuitabilityScore[]): LandUse | null {
  const scoredUses = rankedScores.filter(({ score }) => score !== null);
  return scoredUses.length < MIN_SCORED_USE_COUNT ? null : (scoredUses[0]?.landUse ?? null);
}
