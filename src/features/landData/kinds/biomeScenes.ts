import { chartColors, colors } from '@/theme';
import type { Biome } from '@domain/snapshots/biome';

/** Filled paths, back to front, with the base of the figure at the origin. */
type Figure = { path: string; color: string }[];

interface Scene {
  skyColor: string;
  /** Far, middle and near. */
  hillColors: [string, string, string];
  tallFigure: Figure;
  tallFigureCount: number;
  groundFigure: Figure;
}

function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

const BROADLEAF_TREE: Figure = [
  {
    path:
      createCirclePath(-21, -31, 14) + createCirclePath(21, -32, 15) + createCirclePath(0, -42, 21),
    color: colors.primary,
  },
  {
    path:
      createCirclePath(7, -49, 12) + createCirclePath(23, -37, 8) + createCirclePath(-14, -42, 7),
    color: chartColors.leaf,
  },
  {
    path: 'M-4 0Q-2-10-3-17L-13-29-11-30-1-22 0-36H2L3-23 12-31 13-29 3-16Q2-8 5 0Z',
    color: colors.primaryStrong,
  },
];

const CONIFER: Figure = [
  { path: 'M-2 0V-12H2V0Z', color: chartColors.clay },
  { path: 'M0-66 11-45H6L16-27H10L21-9H-21L-10-27H-16L-6-45H-11Z', color: colors.primary },
  { path: 'M0-66V-9H-21L-10-27H-16L-6-45H-11Z', color: colors.primaryStrong },
];

const ACACIA: Figure = [
  { path: 'M-3 0-2-20-20-41H-16L0-25 4-42H7L4-25 22-41H26L3-19 3 0Z', color: chartColors.clay },
  { path: 'M-40-39Q-32-51-14-51Q0-60 18-52Q38-51 44-39Q0-35-40-39Z', color: colors.primary },
  { path: 'M-14-51Q0-60 18-52Q30-51 36-46Q8-44-14-51Z', color: chartColors.leaf },
];

const DESERT_BUTTE: Figure = [
  { path: 'M-44 4-26-16-22-46H4L7-36H20L24-14 44 4Q0 10-44 4Z', color: colors.amber },
  { path: 'M-44 4-26-16-22-46H-12L-13-16-20 6Z', color: chartColors.silt },
];

const SNOWY_PEAK: Figure = [
  { path: 'M-52 4 0-64 52 4Q0 10-52 4Z', color: chartColors.gray },
  { path: 'M0-64 18-40 8-45 1-36-7-45-18-40Z', color: colors.card },
];

const GRASS_PATH = 'M-5 0Q-6-10-13-17Q-4-12-2-5Q-2-16 2-24Q2-12 3-5Q6-13 13-16Q6-9 6 0Z';
const GREEN_GRASS: Figure = [{ path: GRASS_PATH, color: chartColors.leaf }];
const DRY_GRASS: Figure = [{ path: GRASS_PATH, color: colors.goldText }];

const WILDFLOWER: Figure = [
  ...GREEN_GRASS,
  {
    path: 'M2-26-8-23-7-20-2-22-4-16 0-16 2-21 4-16 8-16 6-22 11-20 12-23Z',
    color: chartColors.yellow,
  },
  { path: createCirclePath(2, -25, 3), color: chartColors.clay },
];

const PRAIRIE: Scene = {
  skyColor: colors.goldTint,
  hillColors: [chartColors.shrub, colors.primaryMuted, colors.primary],
  tallFigure: BROADLEAF_TREE,
  tallFigureCount: 1,
  groundFigure: WILDFLOWER,
};
const BROADLEAF_FOREST: Scene = { ...PRAIRIE, tallFigureCount: 7, groundFigure: GREEN_GRASS };
const CONIFER_FOREST: Scene = {
  ...BROADLEAF_FOREST,
  skyColor: colors.blueTint,
  tallFigure: CONIFER,
};
const WETLAND: Scene = {
  ...PRAIRIE,
  hillColors: [chartColors.shrub, colors.primaryMuted, colors.blue],
  groundFigure: [{ path: GRASS_PATH, color: chartColors.shrub }],
};
const SAVANNA: Scene = {
  skyColor: colors.amberTint,
  hillColors: [chartColors.sand, chartColors.yellow, colors.gold],
  tallFigure: ACACIA,
  tallFigureCount: 2,
  groundFigure: DRY_GRASS,
};
const HIGHLAND: Scene = {
  ...PRAIRIE,
  skyColor: colors.blueTint,
  tallFigure: SNOWY_PEAK,
  tallFigureCount: 2,
};

export const SCENES_BY_BIOME: Record<Biome, Scene> = {
  tropical_moist_forest: BROADLEAF_FOREST,
  tropical_dry_forest: { ...SAVANNA, tallFigureCount: 7 },
  tropical_conifer_forest: CONIFER_FOREST,
  temperate_broadleaf_forest: BROADLEAF_FOREST,
  temperate_conifer_forest: CONIFER_FOREST,
  boreal_forest: CONIFER_FOREST,
  tropical_grassland: SAVANNA,
  temperate_grassland: PRAIRIE,
  flooded_grassland: WETLAND,
  montane_grassland: HIGHLAND,
  tundra: HIGHLAND,
  mediterranean: { ...SAVANNA, tallFigure: BROADLEAF_TREE, tallFigureCount: 3 },
  desert: {
    ...SAVANNA,
    hillColors: [chartColors.lightAmber, chartColors.paleAmber, chartColors.sand],
    tallFigure: DESERT_BUTTE,
  },
  mangrove: { ...WETLAND, tallFigureCount: 7 },
};
