import { z } from 'zod';

/** The RESOLVE biomes, in the order of `BIOME_NUM` 1 to 14. */
export const biomeSchema = z.enum([
  'tropical_moist_forest',
  'tropical_dry_forest',
  'tropical_conifer_forest',
  'temperate_broadleaf_forest',
  'temperate_conifer_forest',
  'boreal_forest',
  'tropical_grassland',
  'temperate_grassland',
  'flooded_grassland',
  'montane_grassland',
  'tundra',
  'mediterranean',
  'desert',
  'mangrove',
]);
export type Biome = z.infer<typeof biomeSchema>;

export const BIOME_LABELS: Record<Biome, string> = {
  tropical_moist_forest: 'Tropical moist forest',
  tropical_dry_forest: 'Tropical dry forest',
  tropical_conifer_forest: 'Tropical conifer forest',
  temperate_broadleaf_forest: 'Temperate broadleaf forest',
  temperate_conifer_forest: 'Temperate conifer forest',
  boreal_forest: 'Boreal forest',
  tropical_grassland: 'Tropical grassland and savanna',
  temperate_grassland: 'Temperate grassland',
  flooded_grassland: 'Flooded grassland',
  montane_grassland: 'Mountain grassland',
  tundra: 'Tundra',
  mediterranean: 'Mediterranean woodland and scrub',
  desert: 'Desert and dry shrubland',
  mangrove: 'Mangrove',
};

export function isForestBiome(biome: Biome): boolean {
  return biome.endsWith('_forest') || biome === 'mangrove';
}
