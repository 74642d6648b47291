import { findPlantingRegion } from '../plants/plantingRegions';
import type { PlanAction, Season } from './plan';
import type { Site } from './site';

type TemperateSeason = 'spring' | 'summer' | 'fall' | 'winter';

/** The climate decides the season of `sowing`, `grass_sowing` and `planting` (of live plants). */
type SeasonalTiming = TemperateSeason | 'sowing' | 'grass_sowing' | 'planting';
export type Timing = SeasonalTiming | 'now' | 'any_time';

const TROPIC_LATITUDE = 23.44;
/** Annual means above which the ground stays unfrozen. Dry-summer climates have milder winters. */
const MILD_CLIMATE_CELSIUS = 15;
const MILD_COAST_CELSIUS = 9;

const SEASON_MONTHS: Record<TemperateSeason, { north: string; south: string }> = {
  spring: { north: 'March to May', south: 'September to November' },
  summer: { north: 'June to August', south: 'December to February' },
  fall: { north: 'September to November', south: 'March to May' },
  winter: { north: 'December to February', south: 'June to August' },
};

const TROPICAL_SEASONS: Record<SeasonalTiming, Season> = {
  sowing: 'rainy_season',
  grass_sowing: 'rainy_season',
  planting: 'rainy_season',
  spring: 'rainy_season',
  summer: 'any_time',
  fall: 'dry_season',
  winter: 'dry_season',
};

function hasDrySummers({ ecoregion }: Site): boolean {
  const region = ecoregion && findPlantingRegion(ecoregion.ecoregionId);
  return (
    ecoregion?.biome === 'mediterranean' || region === 'california' || region === 'pacific_forest'
  );
}

function getPlantingSeason(site: Site): TemperateSeason {
  const minimumCelsius = hasDrySummers(site) ? MILD_COAST_CELSIUS : MILD_CLIMATE_CELSIUS;
  return (site.ecoregion?.meanTemperatureCelsius ?? 0) >= minimumCelsius ? 'winter' : 'spring';
}

function getTemperateSeason(timing: SeasonalTiming, site: Site): TemperateSeason {
  switch (timing) {
    // Most temperate wildflower seed needs a cool, damp winter before it germinates.
    case 'sowing':
      return 'fall';
    case 'grass_sowing':
      return hasDrySummers(site) ? 'fall' : 'spring';
    case 'planting':
      return getPlantingSeason(site);
    default:
      return timing;
  }
}

export function resolveSeason(
  timing: Timing,
  site: Site,
): Pick<PlanAction, 'season' | 'seasonMonths'> {
  if (timing === 'now' || timing === 'any_time') return { season: timing, seasonMonths: null };
  if (Math.abs(site.latitude) < TROPIC_LATITUDE) {
    return { season: TROPICAL_SEASONS[timing], seasonMonths: null };
  }
  const season = getTemperateSeason(timing, site);
  return { season, seasonMonths: SEASON_MONTHS[season][site.latitude > 0 ? 'north' : 'south'] };
}
