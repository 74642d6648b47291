import { formatNumber } from '../../format/numbers';
import { formatElevation, type UnitSystem } from '../../format/units';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

function describeSlope(slopePercent: number): string {
  if (slopePercent < 3) return 'Nearly level, with little risk of runoff.';
  if (slopePercent < 8) return 'Gently sloping. Bare soil can wash away.';
  if (slopePercent <= 15) return 'Sloping. Work across the hill and keep it covered.';
  return 'Steep. Permanent cover holds this soil best.';
}

export function summarizeTerrain(
  terrain: PayloadByKind['terrain'],
  unitSystem: UnitSystem,
): SnapshotSummary {
  return {
    figure: `${formatNumber(terrain.meanSlopePercent, 1)}%`,
    qualifier: 'average slope',
    sentence: describeSlope(terrain.meanSlopePercent),
    facts: buildFacts({
      'Lowest point': formatElevation(terrain.minElevationMeters, unitSystem),
      'Average elevation': formatElevation(terrain.meanElevationMeters, unitSystem),
      'Highest point': formatElevation(terrain.maxElevationMeters, unitSystem),
      'Steepest slope': `${formatNumber(terrain.maxSlopePercent)}%`,
    }),
  };
}
