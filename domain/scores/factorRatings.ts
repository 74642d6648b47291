import { formatCount, formatNumber, formatShare } from '../format/numbers';
import { formatForage, formatPrecipitation } from '../format/units';
import { sumValues } from '../math';
import { droughtLevelSchema, type DrainageClass } from '../snapshots/payloads';
import { DRY_RAINFALL_PERCENTILE, getDroughtLabel } from '../snapshots/presentation/drought';
import { listActiveWildfires } from '../snapshots/presentation/fire';
import { DRAINAGE_CLASS_LABELS } from '../snapshots/presentation/soil';
import { IRRADIANCE_UNIT } from '../snapshots/presentation/solar';
import type { LandData } from '../snapshots/snapshot';
import { createRating, normalizeMeasurement } from './rating';
import type { Rating } from './score';

const DRAINAGE_VALUES: Record<DrainageClass, number> = {
  excessive: 0.4,
  somewhat_excessive: 0.7,
  well: 1,
  moderately_well: 1,
  somewhat_poor: 0.8,
  poor: 0.6,
  very_poor: 0.3,
};

const HEAT_CLUSTERS_PER_WILDFIRE = 4;

/** Averages the ratings of organic matter, pH and drainage, excluding null properties. */
export function rateSoilQuality({ soil }: LandData): Rating | null {
  if (!soil) return null;
  const { organicMatterPercent, ph, drainageClass } = soil;
  const properties: { value: number; text: string }[] = [];
  if (drainageClass !== null) {
    properties.push({
      value: DRAINAGE_VALUES[drainageClass],
      text: DRAINAGE_CLASS_LABELS[drainageClass],
    });
  }
  if (ph !== null) {
    properties.push({
      value: normalizeMeasurement(ph, ph < 7 ? { worst: 4.5, best: 6 } : { worst: 9, best: 7.5 }),
      text: `pH ${formatNumber(ph, 1)}`,
    });
  }
  if (organicMatterPercent !== null) {
    properties.push({
      value: normalizeMeasurement(organicMatterPercent, { worst: 0, best: 5 }),
      text: `${formatNumber(organicMatterPercent, 1)}% organic matter`,
    });
  }
  if (properties.length === 0) return null;
  const meanValue = sumValues(properties.map(({ value }) => value)) / properties.length;
  return createRating(meanValue, () => properties.map(({ text }) => text).join(', '));
}

export function rateForage({ vegetation }: LandData): Rating | null {
  const forageKgPerHa = vegetation?.forageKgPerHa ?? null;
  if (forageKgPerHa === null) return null;
  return createRating(
    normalizeMeasurement(forageKgPerHa, { worst: 0, best: 4000 }),
    unitSystem => `${formatForage(forageKgPerHa, unitSystem)} a year`,
  );
}

export function rateVegetationCover({ vegetation }: LandData): Rating | null {
  if (!vegetation) return null;
  const share = normalizeMeasurement(vegetation.totalCoverPercent, { worst: 0, best: 100 });
  return createRating(share, () => `${formatShare(share)} plant cover`);
}

export function ratePerennialCover({ vegetation }: LandData): Rating | null {
  if (!vegetation) return null;
  const { perennial, shrub, tree } = vegetation.coverPercent;
  const share = normalizeMeasurement(perennial + shrub + tree, { worst: 0, best: 100 });
  return createRating(share, () => `${formatShare(share)} perennials, shrubs and trees`);
}

export function rateGentleSlope({ terrain }: LandData): Rating | null {
  if (!terrain) return null;
  return createRating(
    normalizeMeasurement(terrain.meanSlopePercent, { worst: 20, best: 2 }),
    () => `${formatNumber(terrain.meanSlopePercent, 1)}% average slope`,
  );
}

export function rateAnnualPrecipitation({ ecoregion }: LandData): Rating | null {
  if (!ecoregion) return null;
  return createRating(
    normalizeMeasurement(ecoregion.annualPrecipitationMm, { worst: 200, best: 1100 }),
    unitSystem => `${formatPrecipitation(ecoregion.annualPrecipitationMm, unitSystem)} a year`,
  );
}

export function rateInverseDrought({ drought }: LandData): Rating | null {
  if (!drought || (drought.method === 'rainfall' && drought.isDrySeason)) return null;
  const levels = droughtLevelSchema.options;
  const value =
    drought.method === 'rainfall'
      ? normalizeMeasurement(drought.percentile, { worst: 0, best: DRY_RAINFALL_PERCENTILE })
      : normalizeMeasurement(levels.indexOf(drought.level), { worst: levels.length - 1, best: 0 });
  return createRating(value, () => getDroughtLabel(drought));
}

/** Prescribed burns and recurring industrial heat are not fire activity. */
export function rateInverseFireActivity({ fire }: LandData): Rating | null {
  if (!fire) return null;
  const wildfireCount = listActiveWildfires(fire).length;
  const recurringCount = fire.heatClusters.filter(cluster => cluster.isRecurring).length;
  const clusterCount = fire.heatClusterCount - recurringCount;
  const equivalentFireCount = wildfireCount + clusterCount / HEAT_CLUSTERS_PER_WILDFIRE;
  return createRating(
    normalizeMeasurement(equivalentFireCount, { worst: 5, best: 0 }),
    () =>
      `${formatCount(wildfireCount, 'active fire')}, ${formatCount(clusterCount, 'new hot spot')}`,
  );
}

export function rateSolarIrradiance({ solar }: LandData): Rating | null {
  if (!solar) return null;
  return createRating(
    normalizeMeasurement(solar.annualKwhPerM2PerDay, { worst: 2.5, best: 6.5 }),
    () => `${formatNumber(solar.annualKwhPerM2PerDay, 1)} ${IRRADIANCE_UNIT}`,
  );
}

export function rateAtRiskSpecies({ occurrences }: LandData): Rating | null {
  // An area without any record is unsurveyed, which is no evidence about at-risk species.
  if (!occurrences || occurrences.speciesCount === 0) return null;
  const speciesCount = occurrences.atRiskSpecies.length;
  return createRating(
    normalizeMeasurement(speciesCount, { worst: 0, best: 10 }),
    () => `${formatNumber(speciesCount)} recorded nearby`,
  );
}

export function rateFewAtRiskSpecies(landData: LandData): Rating | null {
  const rating = rateAtRiskSpecies(landData);
  return rating && { ...rating, value: 1 - rating.value };
}
