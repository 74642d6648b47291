import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { positionSchema } from '../geo/position';
import { sumValues } from '../math';
import type { PayloadByKind } from '../snapshots/payloads';
import {
  conservationStatusSchema,
  isAtRisk,
  nearbySpeciesSchema,
  speciesGroupSchema,
  type NearbySpecies,
  type SpeciesGroup,
} from './species';

export const NEARBY_SPECIES_RADIUS_METERS = 5000;
export const RECORD_WINDOW_YEARS = 25;
const COMMON_SPECIES_COUNT = 20;

const speciesAreaSchema = z.union([
  z.object({ fieldId: idSchema }),
  z.object({ position: positionSchema }),
]);
export type SpeciesArea = z.infer<typeof speciesAreaSchema>;

export const listNearbySpeciesContract = defineContract({
  name: 'listNearbySpecies',
  input: speciesAreaSchema,
  /** Descending by `recordCount`. `commonName` is null: visible rows load it with their photo. */
  output: z.object({ species: z.array(nearbySpeciesSchema) }),
});

interface GroupedSpecies {
  group: SpeciesGroup;
  species: NearbySpecies[];
}

/** Returns the groups that have a member, largest first, with `other` last. */
export function groupSpecies(species: readonly NearbySpecies[]): GroupedSpecies[] {
  const getSortWeight = (entry: GroupedSpecies) =>
    entry.group === 'other' ? 0 : entry.species.length;
  return speciesGroupSchema.options
    .map(group => ({ group, species: species.filter(member => member.group === group) }))
    .filter(entry => entry.species.length > 0)
    .sort((first, second) => getSortWeight(second) - getSortWeight(first));
}

/** Returns the at-risk members of `species`, most threatened first. */
export function selectAtRiskSpecies(species: readonly NearbySpecies[]): NearbySpecies[] {
  const getThreatIndex = ({ conservationStatus }: NearbySpecies) =>
    conservationStatusSchema.options.findIndex(status => status === conservationStatus);
  return species
    .filter(member => isAtRisk(member.conservationStatus))
    .sort((first, second) => getThreatIndex(second) - getThreatIndex(first));
}

/** `species` must be descending by `recordCount`. */
export function summarizeOccurrences(
  species: readonly NearbySpecies[],
): PayloadByKind['occurrences'] {
  return {
    speciesCount: species.length,
    recordCount: sumValues(species.map(member => member.recordCount)),
    groups: groupSpecies(species)
      .map(entry => ({ group: entry.group, speciesCount: entry.species.length }))
      .sort((first, second) => second.speciesCount - first.speciesCount),
    atRiskSpecies: selectAtRiskSpecies(species),
    commonSpecies: species
      .filter(member => !isAtRisk(member.conservationStatus))
      .slice(0, COMMON_SPECIES_COUNT),
    plantNames: species
      .filter(member => member.group === 'plants')
      .map(member => member.scientificName),
  };
}
