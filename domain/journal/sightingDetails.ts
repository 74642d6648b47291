import type { Candidate, Identification } from '../identification/identification';
import type { SightingDetails } from './record';

export function getSightingDetails(
  { health, correctedFrom }: Identification,
  { species, regionalStatus, confidence }: Candidate,
): SightingDetails {
  return {
    species,
    regionalStatus,
    confidence,
    health: species.group === 'plants' ? health : null,
    // A user who confirms the first result after all has corrected nothing.
    correctedFrom: correctedFrom === species.scientificName ? null : correctedFrom,
  };
}
