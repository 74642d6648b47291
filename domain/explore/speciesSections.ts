import { groupSpecies, selectAtRiskSpecies } from '../species/nearbySpecies';
import { SPECIES_GROUP_LABELS, type NearbySpecies, type SpeciesGroup } from '../species/species';

export interface SpeciesSection {
  id: SpeciesGroup | 'at_risk';
  title: string;
  species: NearbySpecies[];
}

/** The two largest groups precede the at-risk section. */
const AT_RISK_SECTION_INDEX = 2;

export function buildSpeciesSections(species: readonly NearbySpecies[]): SpeciesSection[] {
  const sections = groupSpecies(species).map((entry): SpeciesSection => ({
    id: entry.group,
    title: SPECIES_GROUP_LABELS[entry.group],
    species: entry.species,
  }));
  sections.splice(AT_RISK_SECTION_INDEX, 0, {
    id: 'at_risk',
    title: 'At risk',
    species: selectAtRiskSpecies(species),
  });
  return sections.filter(section => section.species.length > 0);
}
