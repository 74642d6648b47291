import { canPlantForest, canPlantSavanna, isForestRegion, sumCover, type Site } from '../site';
import type { ActionRule } from './actionRule';

const DRY_FOREST_PRECIPITATION_MM = 1000;

function isFireProne({ ecoregion }: Site): boolean {
  if (ecoregion?.biome === 'temperate_conifer_forest') {
    return ecoregion.annualPrecipitationMm < DRY_FOREST_PRECIPITATION_MM;
  }
  return ecoregion?.biome === 'mediterranean';
}

export const FOREST_RULES: ActionRule[] = [
  {
    id: 'find_wild_seedlings',
    title: 'Look for wild tree seedlings',
    goals: ['reforestation'],
    isApplicable: site => isForestRegion(site) && sumCover(site, 'tree') < 0.85,
    priority: 1,
    timing: 'summer',
    evidenceType: 'photo',
    facts: ['woodland', 'treeCover'],
    benefit: 'Trees that seed themselves cost nothing and already suit the site.',
    steps: [
      'Search the cleared ground within {100 m|300 ft} of mature native trees.',
      'Flag native seedlings, and stop mowing and grazing around them.',
      'Leave natural meadows, heaths and bogs open.',
    ],
  },
  {
    id: 'prepare_tree_site',
    title: 'Prepare the ground for trees',
    goals: ['reforestation'],
    isApplicable: canPlantForest,
    priority: 1,
    timing: 'summer',
    isDeferredByDrought: true,
    practiceCode: 490,
    evidenceType: 'photo',
    facts: ['cleared'],
    benefit: 'Grass and weeds are a young tree’s main rivals for water.',
    steps: [
      'Order seedlings grown from local seed, about six months ahead.',
      'Fence out livestock. Oak, cherry and maple are among the trees that can poison them.',
      'Clear a circle {1 m|3 ft} across for each tree, and leave the ground between covered.',
    ],
  },
  {
    id: 'plant_native_trees',
    title: 'Plant a mix of native trees',
    goals: ['reforestation'],
    isApplicable: canPlantForest,
    priority: 1,
    timing: 'planting',
    isDeferredByDrought: true,
    practiceCode: 612,
    evidenceType: 'planting',
    facts: ['rainfall'],
    benefit: 'This region is naturally forest, and a mix of trees outlasts any one pest.',
    steps: [
      'Plant only cleared ground, starting beside any existing woodland.',
      'Mix at least five species, {3 m|10 ft} apart: about {1,100 a hectare|435 an acre}.',
      'Plant into damp soil, at the depth that they grew in the nursery. Never let the roots dry.',
    ],
  },
  {
    id: 'plant_savanna_trees',
    title: 'Plant scattered native trees',
    goals: ['reforestation'],
    isApplicable: canPlantSavanna,
    priority: 1,
    timing: 'planting',
    isDeferredByDrought: true,
    practiceCode: 612,
    evidenceType: 'planting',
    facts: ['cleared'],
    benefit: 'Trees here naturally stand far apart, with sunlit grass between them.',
    steps: [
      'Plant only ground that was farmed or mown, never native grassland.',
      'Set single trees or small groups about {15 m|50 ft} apart.',
      'Guard them from deer and livestock.',
    ],
  },
  {
    id: 'tend_young_trees',
    title: 'Guard and weed the young trees',
    goals: ['reforestation'],
    isApplicable: site => canPlantForest(site) || canPlantSavanna(site),
    priority: 2,
    timing: 'spring',
    isDeferredByDrought: true,
    practiceCode: 315,
    evidenceType: 'photo',
    facts: ['forage', 'cleared'],
    benefit: 'Left alone, grass and browsing animals undo a planting in two years.',
    steps: [
      'Where deer or goats browse, use a fence or shelters {1.5 m|5 ft} tall.',
      'Keep a ring around each tree free of weeds for three years.',
      'Count the survivors after a year. Replant if more than a quarter have died.',
    ],
  },
  {
    id: 'keep_old_trees',
    title: 'Keep old trees and dead wood',
    goals: ['reforestation', 'habitat_protection', 'pollinator_habitat'],
    isApplicable: site => sumCover(site, 'tree') >= 0.3,
    priority: 2,
    timing: 'winter',
    practiceCode: 645,
    evidenceType: 'photo',
    facts: ['woodland'],
    benefit: 'Birds, bats and bees nest in hollow and dead trees.',
    steps: [
      'Mark the largest trees, and any with holes, as never to be cut.',
      'Leave dead trees standing unless they could fall on a path or building.',
      'Let fallen logs rot where they lie.',
    ],
  },
  {
    id: 'reduce_fuel',
    title: 'Thin the fuel near buildings and tracks',
    goals: ['reforestation', 'habitat_protection'],
    isApplicable: site => isFireProne(site) && sumCover(site, 'tree', 'shrub') >= 0.3,
    priority: 2,
    timing: 'fall',
    practiceCode: 383,
    evidenceType: 'photo',
    facts: ['rainfall'],
    benefit: 'Dry woodland and scrub burn, and crews need room to work.',
    steps: [
      'Clear dead brush within {30 m|100 ft} of buildings and beside access tracks. Leave the rest.',
      'Prune branches up to {2 m|6 ft} from the ground there.',
      'Work on cool, calm days, outside the nesting season.',
    ],
  },
  {
    id: 'assess_woodland',
    title: 'Walk the woods with a forester',
    goals: ['reforestation', 'habitat_protection'],
    isApplicable: site => sumCover(site, 'tree') * site.areaHa >= 4,
    priority: 3,
    timing: 'summer',
    practiceCode: 666,
    evidenceType: 'note',
    facts: ['treeCover', 'woodland'],
    benefit: 'A satellite can’t see whether young trees are coming up under the canopy.',
    steps: [
      'Choose a public or independent forester who doesn’t buy timber.',
      'Ask about seedlings, browsing and invasive shrubs.',
      'Get a written plan before any cutting. Old forest often needs none.',
    ],
  },
];
