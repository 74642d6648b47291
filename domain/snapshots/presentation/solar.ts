import { format } from 'date-fns/format';

import { formatNumber } from '../../format/numbers';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

const DAYS_PER_YEAR = 365;

export const IRRADIANCE_UNIT = 'kWh/m² a day';

export function getMonthName(monthIndex: number): string {
  return format(new Date(2000, monthIndex), 'MMMM');
}

function describeStrength(kwhPerM2PerDay: number): string {
  if (kwhPerM2PerDay < 3) return 'Weak';
  if (kwhPerM2PerDay < 4.5) return 'Moderate';
  return kwhPerM2PerDay < 5.5 ? 'Strong' : 'Very strong';
}

export function summarizeSolar(solar: PayloadByKind['solar']): SnapshotSummary {
  const { annualKwhPerM2PerDay: annualMean, monthlyKwhPerM2PerDay: monthlyMeans } = solar;
  const sunniestMonth = getMonthName(monthlyMeans.indexOf(Math.max(...monthlyMeans)));
  return {
    figure: formatNumber(annualMean, 1),
    qualifier: IRRADIANCE_UNIT,
    sentence: `${describeStrength(annualMean)} sun, at its peak in ${sunniestMonth}.`,
    facts: buildFacts({
      'Sunlight per year': `${formatNumber(annualMean * DAYS_PER_YEAR)} kWh/m²`,
      'Sunniest month': sunniestMonth,
      'Darkest month': getMonthName(monthlyMeans.indexOf(Math.min(...monthlyMeans))),
    }),
  };
}
