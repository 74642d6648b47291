import { NATURAL_COVER, type CoverCoefficients } from '../snapshots/coverShare';
import type { SnapshotKind } from '../snapshots/payloads';
import type { LandData } from '../snapshots/snapshot';
import {
  rateAnnualPrecipitation,
  rateAtRiskSpecies,
  rateFewAtRiskSpecies,
  rateForage,
  rateGentleSlope,
  rateInverseDrought,
  rateInverseFireActivity,
  ratePerennialCover,
  rateSoilQuality,
  rateSolarIrradiance,
  rateVegetationCover,
} from './factorRatings';
import { rateCoverShare } from './rating';
import type { FactorName, Rating } from './score';

interface FactorDefinition {
  label: string;
  sourceKind: SnapshotKind;
  /** Returns null when `landData` lacks the measurement. */
  rate: (landData: LandData) => Rating | null;
}

/** A proxy: no land cover legend identifies native or flowering plants. */
const FLOWERING_COVER: CoverCoefficients = {
  grassland: 0.6,
  wetland: 0.6,
  shrub: 0.5,
  garden: 0.5,
  pasture: 0.3,
  tree: 0.3,
};

const UNDEVELOPED_COVER: CoverCoefficients = { ...NATURAL_COVER, crop: 1, pasture: 1, garden: 0.5 };

const RESTORABLE_COVER: CoverCoefficients = {
  crop: 1,
  pasture: 1,
  bare: 0.7,
  garden: 0.5,
  grassland: 0.3,
  shrub: 0.3,
};

export const FACTORS: Record<FactorName, FactorDefinition> = {
  soil_quality: { label: 'Soil quality', sourceKind: 'soil', rate: rateSoilQuality },
  forage: { label: 'Forage', sourceKind: 'vegetation', rate: rateForage },
  gentle_slope: { label: 'Gentle slope', sourceKind: 'terrain', rate: rateGentleSlope },
  annual_precipitation: {
    label: 'Rainfall',
    sourceKind: 'ecoregion',
    rate: rateAnnualPrecipitation,
  },
  inverse_drought: { label: 'Low drought stress', sourceKind: 'drought', rate: rateInverseDrought },
  inverse_fire_activity: {
    label: 'Low fire activity',
    sourceKind: 'fire',
    rate: rateInverseFireActivity,
  },
  native_flowering_share: {
    label: 'Native flowering cover',
    sourceKind: 'landcover',
    rate: landData => rateCoverShare(landData, FLOWERING_COVER, 'is likely to flower'),
  },
  vegetation_cover: {
    label: 'Vegetation cover',
    sourceKind: 'vegetation',
    rate: rateVegetationCover,
  },
  low_development_share: {
    label: 'Undeveloped land',
    sourceKind: 'landcover',
    rate: landData => rateCoverShare(landData, UNDEVELOPED_COVER, 'is not built on'),
  },
  solar_irradiance: { label: 'Sunlight', sourceKind: 'solar', rate: rateSolarIrradiance },
  few_at_risk_species: {
    label: 'Few at-risk species',
    sourceKind: 'occurrences',
    rate: rateFewAtRiskSpecies,
  },
  natural_cover_share: {
    label: 'Natural cover',
    sourceKind: 'landcover',
    rate: landData => rateCoverShare(landData, NATURAL_COVER, 'is natural'),
  },
  at_risk_species: { label: 'At-risk species', sourceKind: 'occurrences', rate: rateAtRiskSpecies },
  perennial_cover: { label: 'Perennial cover', sourceKind: 'vegetation', rate: ratePerennialCover },
  restorable_share: {
    label: 'Restorable land',
    sourceKind: 'landcover',
    rate: landData => rateCoverShare(landData, RESTORABLE_COVER, 'could be replanted'),
  },
};
