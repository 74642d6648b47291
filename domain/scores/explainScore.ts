import { formatShare } from '../format/numbers';
import { capitalizeFirstLetter } from '../format/text';
import type { UnitSystem } from '../format/units';
import { sumValues } from '../math';
import { formatKindList } from '../snapshots/kinds';
import { FACTORS } from './factors';
import type { ScoreFactor, SuitabilityScore } from './score';
import { SCORE_RULES } from './scoreRules';

export const SCORE_DISCLAIMER =
  'Scores are a first screening from public data. They haven’t been tested against results in the field, so walk the land before you decide.';

interface Explanation {
  title: string;
  message: string;
}

interface FactorRow extends ScoreFactor {
  label: string;
  /** `value` as an integer from 0 to 100. */
  rating: number;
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
    rating: Math.round(100 * factor.value),
    weightPercent: weightPercents[index] ?? 0,
    points: points[index] ?? 0,
  }));
}

/** Returns null when every factor had data. */
export function describeMissingData(score: SuitabilityScore): Explanation | null {
  if (score.factors.length === SCORE_RULES[score.landUse].factors.length) return null;
  const subject = capitalizeFirstLetter(formatKindList(score.missingKinds));
  return {
    title: subject === '' ? 'Not every factor can be rated here' : `${subject} data is missing`,
    message:
      score.score === null
        ? 'This use can’t be scored without it.'
        : `The other ${score.factors.length} factors count for more.`,
  };
}

/** Returns null when eligibility is unknown or does not reduce the score. */
export function describeEligibility(
  { eligibility }: SuitabilityScore,
  unitSystem: UnitSystem,
): Explanation | null {
  if (!eligibility || Math.round(100 * eligibility.value) === 100) return null;
  return {
    title: eligibility.description[unitSystem],
    message:
      eligibility.value === 0
        ? 'So no factor adds any points.'
        : `So each factor adds ${formatShare(eligibility.value)} of its points.`,
  };
}

export function formatScore({ score }: SuitabilityScore): string {
  return score === null ? 'Not enough data' : `${score} of 100`;
}

/** Formats how many factors had data: "3 of 4 factors". */
export function formatFactorCount({ landUse, factors }: SuitabilityScore): string {
  return `${factors.length} of ${SCORE_RULES[landUse].factors.length} factors`;
}
