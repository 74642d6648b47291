import { getGenus, type Plant, type PlantHabit } from '../../plants/plant';
import type { LandUse } from '../../scores/landUse';
import {
  canPlantForest,
  canPlantGardenTree,
  canPlantSavanna,
  canPlantStreamsideTrees,
  hasWetEdge,
  isArid,
  isGarden,
  isSavannaRegion,
  sumCover,
  type Site,
} from '../site';

/** A category of the plant list, with at most `count` species. */
export interface PlantRole {
  /** Starts the reason: "A nest-cover grass". */
  label: string;
  count: number;
  isMatch: (plant: Plant, site: Site) => boolean;
  /** True for a stream bank or shore, whatever the moisture of the rest of the field. */
  isWaterside?: true;
}

const MAX_HEIGHT_UNDER_PANELS_METERS = 0.9;
const MAX_LOW_SHRUB_HEIGHT_METERS = 1.5;
const MIN_CANOPY_HEIGHT_METERS = 15;

function isLowShrub({ habit, heightMeters }: Plant): boolean {
  return habit === 'shrub' && heightMeters <= MAX_LOW_SHRUB_HEIGHT_METERS;
}

function isOpenPrairie(site: Site): boolean {
  const isPrairieRegion = !!site.ecoregion?.biome.endsWith('_grassland') && !isSavannaRegion(site);
  return isPrairieRegion && !isGarden(site) && sumCover(site, 'tree') < 0.3;
}

function canPlantUplandTree(tree: Plant, site: Site): boolean {
  if (isGarden(site)) return canPlantGardenTree(site);
  // Savannas burn, and of the catalog's trees only oaks and pines survive that.
  const isFireTolerant = getGenus(tree) === 'Quercus' || getGenus(tree) === 'Pinus';
  return canPlantForest(site) || (canPlantSavanna(site) && isFireTolerant);
}

/** Tall shrubs and trees drive grassland birds out of open prairie. */
function belongsOnUpland(plant: Plant, site: Site): boolean {
  if (plant.habit === 'tree') return canPlantUplandTree(plant, site);
  return plant.habit !== 'shrub' || isLowShrub(plant) || !isOpenPrairie(site);
}

function feedsPollinators(plant: Plant): boolean {
  return plant.traits.includes('feeds_pollinators');
}

function fitsUnderPanels(plant: Plant): boolean {
  return plant.heightMeters <= MAX_HEIGHT_UNDER_PANELS_METERS;
}

function defineUplandRole(
  label: string,
  count: number,
  habit: PlantHabit,
  hasTraits: (plant: Plant) => boolean = () => true,
): PlantRole {
  return {
    label,
    count,
    isMatch: (plant, site) =>
      plant.habit === habit && hasTraits(plant) && belongsOnUpland(plant, site),
  };
}

function defineWatersideRole(label: string, count: number, habit: PlantHabit): PlantRole {
  const canPlant = habit === 'tree' ? canPlantStreamsideTrees : hasWetEdge;
  return {
    label,
    count,
    isWaterside: true,
    isMatch: (plant, site) => plant.habit === habit && canPlant(site),
  };
}

/** Low shrubs carry much of the bloom in dry regions, where perennial wildflowers are few. */
function defineBloomRole(label: string, count: number, month: number): PlantRole {
  return {
    label,
    count,
    isMatch: (plant, site) =>
      feedsPollinators(plant) &&
      plant.bloomMonths.includes(month) &&
      !plant.traits.includes('hosts_monarchs') &&
      (plant.habit === 'wildflower' || (isArid(site) && isLowShrub(plant))),
  };
}

/** The roles of each goal, in display order. */
export const PLANT_ROLES: Record<LandUse, PlantRole[]> = {
  pollinator_habitat: [
    defineBloomRole('An early spring flower', 1, 4),
    defineBloomRole('A spring flower', 2, 5),
    defineBloomRole('An early summer flower', 1, 6),
    { label: 'A milkweed', count: 1, isMatch: plant => plant.traits.includes('hosts_monarchs') },
    defineBloomRole('A summer flower', 1, 7),
    defineBloomRole('A late summer flower', 1, 8),
    defineWatersideRole('A flower for the water’s edge', 2, 'wildflower'),
    defineBloomRole('An early fall flower', 1, 9),
    defineBloomRole('A fall flower', 2, 10),
    defineUplandRole('A nest-cover grass', 1, 'grass'),
    defineUplandRole('A flowering shrub', 2, 'shrub', feedsPollinators),
  ],
  regenerative_agriculture: [
    defineUplandRole('A perennial grass', 4, 'grass'),
    {
      label: 'A nitrogen fixer',
      count: 3,
      isMatch: plant => plant.habit !== 'tree' && plant.traits.includes('fixes_nitrogen'),
    },
    defineUplandRole('A border flower', 2, 'wildflower'),
    defineWatersideRole('Filters runoff at the water’s edge', 1, 'grass'),
    defineUplandRole('A shelter tree', 2, 'tree'),
    defineUplandRole('A shelter shrub', 1, 'shrub'),
  ],
  reforestation: [
    defineUplandRole('A long-lived oak', 1, 'tree', plant => getGenus(plant) === 'Quercus'),
    defineUplandRole(
      'A tall tree',
      5,
      'tree',
      plant => plant.heightMeters >= MIN_CANOPY_HEIGHT_METERS,
    ),
    defineUplandRole(
      'A small tree',
      1,
      'tree',
      plant => plant.heightMeters < MIN_CANOPY_HEIGHT_METERS,
    ),
    defineWatersideRole('A shade tree for the stream bank only', 3, 'tree'),
    defineUplandRole('A shrub', 2, 'shrub'),
    defineUplandRole('A ground cover', 2, 'grass'),
    defineUplandRole('A wildflower', 2, 'wildflower'),
  ],
  renewable_energy: [
    defineUplandRole('A low grass', 3, 'grass', fitsUnderPanels),
    defineUplandRole('A low flower', 6, 'wildflower', fitsUnderPanels),
  ],
  habitat_protection: [
    defineUplandRole('A native grass', 3, 'grass'),
    defineUplandRole('A wildflower', 4, 'wildflower'),
    defineUplandRole('A sheltering shrub', 3, 'shrub'),
    defineUplandRole('A native tree', 2, 'tree'),
    defineWatersideRole('Covers bare soil at the water’s edge', 1, 'grass'),
  ],
  riparian_restoration: [
    defineWatersideRole('A shade tree for the stream bank only', 3, 'tree'),
    defineWatersideRole('Its roots hold a wet bank', 3, 'shrub'),
    defineWatersideRole('Filters runoff at the water’s edge', 3, 'grass'),
    defineWatersideRole('A flower for the water’s edge', 2, 'wildflower'),
    defineUplandRole('A soil-holding grass', 2, 'grass'),
    defineUplandRole('A wildflower', 2, 'wildflower'),
  ],
};
