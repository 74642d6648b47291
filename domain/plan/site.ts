import type { LandUse } from '../scores/landUse';
import { isForestBiome } from '../snapshots/biome';
import { computeCoverShare, NATURAL_COVER, resolveCoverClasses } from '../snapshots/coverShare';
import type { CoverClass } from '../snapshots/payloads';
import { listActiveWildfires } from '../snapshots/presentation/fire';
import type { LandData } from '../snapshots/snapshot';

/** The input of the rules. A condition is false when its data is missing. */
export interface Site extends LandData {
  goal: LandUse;
  areaHa: number;
  latitude: number;
}

/** Runoff from a field still reaches water at this distance. */
const RUNOFF_DISTANCE_METERS = 100;
/** Mapped water within this distance counts as adjacent to the field. */
const BANK_DISTANCE_METERS = 30;
const WILDFIRE_DISTANCE_METERS = 25_000;
/** The upper limit of moderate drought in the US Drought Monitor's percentile scale. */
const DROUGHT_RAINFALL_PERCENTILE = 20;
const ARID_PRECIPITATION_MM = 450;

/** RESOLVE ecoregions in the grassland biome where scattered trees are natural. */
const SAVANNA_ECOREGION_IDS = [386, 387, 390, 391, 393, 399, 400, 403];

export function sumCover(site: Site, ...coverClasses: CoverClass[]): number {
  const coefficients = Object.fromEntries(coverClasses.map(coverClass => [coverClass, 1]));
  return computeCoverShare(resolveCoverClasses(site) ?? [], coefficients);
}

export function getNaturalShare(site: Site): number {
  return computeCoverShare(resolveCoverClasses(site) ?? [], NATURAL_COVER);
}

export function isGarden(site: Site): boolean {
  return site.areaHa < 0.5 || (site.areaHa < 2 && sumCover(site, 'garden', 'built') >= 0.5);
}

export function isInUnitedStates({ ecoregion, landcover, drought }: Site): boolean {
  if (ecoregion?.countryCode) return ecoregion.countryCode === 'US';
  return landcover?.dataset === 'nlcd' || drought?.method === 'drought_monitor';
}

/** True after a geocoder failure, until the ecoregion snapshot is refreshed. */
export function isUsStateMissing({ ecoregion }: LandData): boolean {
  return ecoregion?.countryCode === 'US' && ecoregion.stateName === null;
}

export function isArid({ ecoregion }: Site): boolean {
  if (!ecoregion) return false;
  return ecoregion.biome === 'desert' || ecoregion.annualPrecipitationMm < ARID_PRECIPITATION_MM;
}

/** Bare ground is natural in a dry climate and a sign of damage elsewhere. */
export function isIntact(site: Site): boolean {
  return getNaturalShare(site) - (isArid(site) ? 0 : sumCover(site, 'bare')) >= 0.7;
}

export function hasCropland(site: Site): boolean {
  return sumCover(site, 'crop') >= 0.2;
}

/** True when there is ground to plant without replacing natural cover. */
export function hasClearedGround(site: Site): boolean {
  return sumCover(site, 'crop', 'pasture', 'garden') >= 0.15;
}

export function canBeGrazed(site: Site): boolean {
  return sumCover(site, 'pasture', 'grassland', 'shrub') >= 0.25;
}

export function isInDrought({ drought }: LandData): boolean {
  if (!drought) return false;
  return drought.method === 'drought_monitor'
    ? drought.level !== 'none' && drought.level !== 'abnormally_dry'
    : !drought.isDrySeason && drought.percentile <= DROUGHT_RAINFALL_PERCENTILE;
}

export function findNearbyWildfire({ fire }: LandData) {
  const wildfires = fire ? listActiveWildfires(fire) : [];
  return wildfires.find(({ distanceMeters }) => distanceMeters <= WILDFIRE_DISTANCE_METERS);
}

export function findNearbyStream({ water }: Site) {
  return water?.streams.find(({ distanceMeters }) => distanceMeters <= RUNOFF_DISTANCE_METERS);
}

/** A stream that touches the field and flows for at least a season. */
export function findBankStream({ water }: Site) {
  return water?.streams.find(
    stream => stream.flowType !== 'ephemeral' && stream.distanceMeters <= BANK_DISTANCE_METERS,
  );
}

export function findShore({ water }: Site) {
  const waterBody = water?.nearestWaterBody;
  return waterBody && waterBody.distanceMeters <= RUNOFF_DISTANCE_METERS ? waterBody : undefined;
}

export function hasWetEdge(site: Site): boolean {
  const isOnShore = (findShore(site)?.distanceMeters ?? Infinity) <= BANK_DISTANCE_METERS;
  return !!findBankStream(site) || isOnShore || sumCover(site, 'wetland') >= 0.05;
}

/** Mangroves are left out: they are restored through the tides, not by planting fields. */
export function isForestRegion(site: Site): boolean {
  const biome = site.ecoregion?.biome;
  return biome !== undefined && biome !== 'mangrove' && isForestBiome(biome);
}

export function isSavannaRegion({ ecoregion }: Site): boolean {
  if (!ecoregion) return false;
  const { biome, ecoregionId } = ecoregion;
  return biome === 'mediterranean' || SAVANNA_ECOREGION_IDS.includes(ecoregionId);
}

export function canPlantForest(site: Site): boolean {
  return isForestRegion(site) && !isArid(site) && hasClearedGround(site);
}

export function canPlantSavanna(site: Site): boolean {
  return isSavannaRegion(site) && !isArid(site) && hasClearedGround(site);
}

export function canPlantGardenTree(site: Site): boolean {
  return (isForestRegion(site) || isSavannaRegion(site)) && !isArid(site) && !isIntact(site);
}

/** Outside forest regions, only year-round streams are naturally lined with trees. */
export function canPlantStreamsideTrees(site: Site): boolean {
  const stream = findBankStream(site);
  if (!stream || !hasClearedGround(site)) return false;
  return isForestRegion(site) || stream.flowType === 'perennial';
}
