import { formatNumber } from '../../format/numbers';
import { formatLength, type UnitSystem } from '../../format/units';
import { NEARBY_SPECIES_RADIUS_METERS } from '../../species/nearbySpecies';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Occurrences = PayloadByKind['occurrences'];

function describeRisk({ speciesCount, atRiskSpecies }: Occurrences): string {
  if (speciesCount === 0) return 'Nobody has published a record here yet.';
  if (atRiskSpecies.length === 0) return 'None of those recorded is listed as at risk.';
  return `Habitat here could help ${formatNumber(atRiskSpecies.length)} at-risk species.`;
}

export function summarizeOccurrences(
  occurrences: Occurrences,
  unitSystem: UnitSystem,
): SnapshotSummary {
  return {
    figure: formatNumber(occurrences.speciesCount),
    qualifier: `species within ${formatLength(NEARBY_SPECIES_RADIUS_METERS, unitSystem)}`,
    sentence: describeRisk(occurrences),
    facts: buildFacts({
      'At-risk species': formatNumber(occurrences.atRiskSpecies.length),
      'Published records': formatNumber(occurrences.recordCount),
    }),
  };
}
