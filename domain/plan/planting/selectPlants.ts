import { PLANT_CATALOG } from '../../plants/catalog';
import { getGenus, type Plant } from '../../plants/plant';
import { findPlantingRegion } from '../../plants/plantingRegions';
import { STATE_CODES } from '../../plants/stateCodes';
import type { Plan, PlantSuggestion } from '../plan';
import { isUsStateMissing, type Site } from '../site';
import { buildInEachUnitSystem } from '../unitText';
import { PLANT_ROLES, type PlantRole } from './plantRoles';
import {
  describeUplandFit,
  getUplandMoisture,
  isRecordedNearby,
  scorePlant,
  suitsSite,
  type PlantingSite,
} from './plantSuitability';

function listNativePlants({ ecoregion: { ecoregionId, stateName } }: PlantingSite): Plant[] {
  const region = findPlantingRegion(ecoregionId);
  const stateCode = STATE_CODES[stateName ?? ''];
  if (!region || !stateCode) return [];
  return PLANT_CATALOG.filter(
    plant =>
      plant.nativeStates.includes(stateCode) &&
      plant.regions.includes(region) &&
      (plant.ecoregionIds?.includes(ecoregionId) ?? true),
  );
}

/** Takes the first species of each genus, so that one pest or bad year cannot empty a role. */
function fillRole(role: PlantRole, rankedPlants: Plant[], site: PlantingSite): Plant[] {
  const moisture = role.isWaterside ? 'wet' : getUplandMoisture(site);
  const matches = rankedPlants.filter(
    plant => plant.moisture.includes(moisture) && role.isMatch(plant, site),
  );
  return matches
    .filter(plant => matches.find(other => getGenus(other) === getGenus(plant)) === plant)
    .slice(0, role.count);
}

function buildSuggestion(plant: Plant, role: PlantRole, site: PlantingSite): PlantSuggestion {
  return {
    scientificName: plant.scientificName,
    commonName: plant.commonName,
    habit: plant.habit,
    bloomMonths: plant.bloomMonths,
    livestockToxicity: plant.livestockToxicity,
    wildlifeValue: plant.wildlifeValue,
    reason: buildInEachUnitSystem(unitSystem =>
      role.isWaterside ? role.label : `${role.label} that ${describeUplandFit(site, unitSystem)}`,
    ),
    isRecordedNearby: isRecordedNearby(plant, site),
  };
}

/** Fills each role of the goal with the best-ranked native species that suit the site. */
export function selectPlants({
  ecoregion,
  ...otherData
}: Site): Pick<Plan, 'plantCoverage' | 'plants'> {
  if (!ecoregion || isUsStateMissing({ ecoregion })) {
    return { plantCoverage: 'region_unknown', plants: [] };
  }
  const site = { ...otherData, ecoregion };
  const nativePlants = listNativePlants(site);
  if (nativePlants.length === 0) return { plantCoverage: 'not_covered', plants: [] };

  let candidates = nativePlants
    .filter(plant => suitsSite(plant, site))
    .sort((first, second) => scorePlant(second, site) - scorePlant(first, site));
  const plants: PlantSuggestion[] = [];
  for (const role of PLANT_ROLES[site.goal]) {
    const selectedPlants = fillRole(role, candidates, site);
    plants.push(...selectedPlants.map(plant => buildSuggestion(plant, role, site)));
    candidates = candidates.filter(plant => !selectedPlants.includes(plant));
  }
  return { plantCoverage: 'covered', plants };
}
