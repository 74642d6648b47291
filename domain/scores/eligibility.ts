import { formatLength } from '../format/units';
import { isForestBiome } from '../snapshots/biome';
import type { CoverCoefficients } from '../snapshots/coverShare';
import type { FlowType } from '../snapshots/payloads';
import { WATER_TYPE_LABELS } from '../snapshots/presentation/water';
import type { LandData } from '../snapshots/snapshot';
import { createRating, normalizeMeasurement, rateCoverShare } from './rating';
import type { Rating } from './score';

const FARMED_COVER: CoverCoefficients = {
  crop: 1,
  pasture: 1,
  grassland: 0.5,
  shrub: 0.25,
  garden: 0.25,
};

const PLANTABLE_COVER: CoverCoefficients = {
  pasture: 1,
  crop: 0.7,
  bare: 0.5,
  shrub: 0.5,
  garden: 0.2,
};

const SOLAR_SITE_COVER: CoverCoefficients = {
  crop: 1,
  pasture: 0.8,
  built: 0.5,
  bare: 0.4,
  garden: 0.3,
  grassland: 0.3,
  shrub: 0.3,
};

const FLOW_COEFFICIENTS: Record<FlowType, number> = {
  perennial: 1,
  intermittent: 0.6,
  ephemeral: 0.2,
};
const STREAM_DISTANCE_METERS = { worst: 300, best: 30 };

export const FULL_ELIGIBILITY = createRating(1, () => 'The whole field counts');

export function rateFarmEligibility(landData: LandData): Rating | null {
  return rateCoverShare(landData, FARMED_COVER, 'counts as farmland');
}

export function rateForestEligibility(landData: LandData): Rating | null {
  const biome = landData.ecoregion?.biome;
  if (!biome) return null;
  return isForestBiome(biome)
    ? rateCoverShare(landData, PLANTABLE_COVER, 'is open to tree planting')
    : createRating(0, () => 'Forest isn’t natural in this region');
}

export function rateSolarEligibility(landData: LandData): Rating | null {
  return rateCoverShare(landData, SOLAR_SITE_COVER, 'could take solar panels');
}

export function rateProtectionEligibility({ landcover }: LandData): Rating | null {
  return landcover ? FULL_ELIGIBILITY : null;
}

/** Rates each stream by flow type and distance, and returns the highest rating. */
export function rateStreamEligibility({ water }: LandData): Rating | null {
  if (!water) return null;
  const [bestRating] = water.streams
    .map(({ flowType, distanceMeters }) =>
      createRating(
        FLOW_COEFFICIENTS[flowType] * normalizeMeasurement(distanceMeters, STREAM_DISTANCE_METERS),
        unitSystem => {
          const location =
            distanceMeters === 0
              ? 'through this field'
              : `${formatLength(distanceMeters, unitSystem)} away`;
          return `A ${WATER_TYPE_LABELS[flowType].toLowerCase()} runs ${location}`;
        },
      ),
    )
    .filter(rating => rating.value > 0)
    .sort((first, second) => second.value - first.value);
  return bestRating ?? createRating(0, () => 'No stream in or beside this field');
}
