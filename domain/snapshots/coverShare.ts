import { clamp, sumValues } from '../math';
import { isForestBiome } from './biome';
import type { CoverClass, PayloadByKind } from './payloads';
import type { LandData } from './snapshot';

type CoverClassShares = PayloadByKind['landcover']['classes'];

/** The fraction of each class that counts. An omitted class counts as 0. */
export type CoverCoefficients = Partial<Record<CoverClass, number>>;

export const NATURAL_COVER: CoverCoefficients = {
  grassland: 1,
  shrub: 1,
  tree: 1,
  wetland: 1,
  bare: 1,
  water: 1,
  snow: 1,
};

export function computeCoverShare(
  classes: CoverClassShares,
  coefficients: CoverCoefficients,
): number {
  const shares = classes.map(({ coverClass, share }) => share * (coefficients[coverClass] ?? 0));
  return clamp(sumValues(shares), 0, 1);
}

/** WorldCover has no pasture class, and grass in a forest biome is usually cleared land. */
export function isGrasslandPasture({ landcover, ecoregion }: LandData): boolean {
  return (
    landcover?.dataset === 'worldcover' && ecoregion !== undefined && isForestBiome(ecoregion.biome)
  );
}

/** Returns the land cover classes, with grassland as pasture where `isGrasslandPasture`. */
export function resolveCoverClasses(landData: LandData): CoverClassShares | null {
  const { landcover } = landData;
  if (!landcover) return null;
  if (!isGrasslandPasture(landData)) return landcover.classes;
  return landcover.classes.map(({ coverClass, share }) => ({
    coverClass: coverClass === 'grassland' ? 'pasture' : coverClass,
    share,
  }));
}
