import type { SnapshotKind } from '../snapshots/payloads';
import type { LandData } from '../snapshots/snapshot';
import {
  FULL_ELIGIBILITY,
  rateFarmEligibility,
  rateForestEligibility,
  rateProtectionEligibility,
  rateSolarEligibility,
  rateStreamEligibility,
} from './eligibility';
import type { LandUse } from './landUse';
import type { FactorName, Rating } from './score';

interface ScoreRule {
  /** Returns null when eligibility is unknown. */
  rateEligibility: (landData: LandData) => Rating | null;
  /** The snapshot kinds that `rateEligibility` needs. */
  eligibilityKinds: SnapshotKind[];
  factors: { name: FactorName; weight: number }[];
}

export const SCORE_RULES: Record<LandUse, ScoreRule> = {
  regenerative_agriculture: {
    rateEligibility: rateFarmEligibility,
    eligibilityKinds: ['landcover'],
    factors: [
      { name: 'soil_quality', weight: 0.3 },
      { name: 'forage', weight: 0.2 },
      { name: 'gentle_slope', weight: 0.2 },
      { name: 'annual_precipitation', weight: 0.15 },
      { name: 'inverse_drought', weight: 0.15 },
    ],
  },
  reforestation: {
    rateEligibility: rateForestEligibility,
    eligibilityKinds: ['landcover', 'ecoregion'],
    factors: [
      { name: 'annual_precipitation', weight: 0.5 },
      { name: 'inverse_drought', weight: 0.25 },
      { name: 'inverse_fire_activity', weight: 0.25 },
    ],
  },
  pollinator_habitat: {
    rateEligibility: () => FULL_ELIGIBILITY,
    eligibilityKinds: [],
    factors: [
      { name: 'native_flowering_share', weight: 0.4 },
      { name: 'vegetation_cover', weight: 0.3 },
      { name: 'inverse_drought', weight: 0.2 },
      { name: 'low_development_share', weight: 0.1 },
    ],
  },
  renewable_energy: {
    rateEligibility: rateSolarEligibility,
    eligibilityKinds: ['landcover'],
    factors: [
      { name: 'solar_irradiance', weight: 0.55 },
      { name: 'gentle_slope', weight: 0.3 },
      { name: 'few_at_risk_species', weight: 0.15 },
    ],
  },
  habitat_protection: {
    rateEligibility: rateProtectionEligibility,
    eligibilityKinds: ['landcover'],
    factors: [
      { name: 'natural_cover_share', weight: 0.6 },
      { name: 'at_risk_species', weight: 0.2 },
      { name: 'perennial_cover', weight: 0.1 },
      { name: 'low_development_share', weight: 0.1 },
    ],
  },
  riparian_restoration: {
    rateEligibility: rateStreamEligibility,
    eligibilityKinds: ['water'],
    factors: [
      { name: 'restorable_share', weight: 0.6 },
      { name: 'gentle_slope', weight: 0.2 },
      { name: 'inverse_drought', weight: 0.2 },
    ],
  },
};
