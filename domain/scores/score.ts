import { z } from 'zod';

import { unitSystemSchema } from '../format/units';
import { snapshotKindSchema } from '../snapshots/payloads';
import { landUseSchema } from './landUse';

const factorNameSchema = z.enum([
  'soil_quality',
  'forage',
  'gentle_slope',
  'annual_precipitation',
  'inverse_drought',
  'inverse_fire_activity',
  'native_flowering_share',
  'vegetation_cover',
  'low_development_share',
  'solar_irradiance',
  'few_at_risk_species',
  'natural_cover_share',
  'at_risk_species',
  'perennial_cover',
  'restorable_share',
]);
export type FactorName = z.infer<typeof factorNameSchema>;

const ratingSchema = z.object({
  /** From 0 to 1. */
  value: z.number(),
  /** The measurement behind `value`, in the user's words. */
  description: z.record(unitSystemSchema, z.string()),
});
export type Rating = z.infer<typeof ratingSchema>;

const scoreFactorSchema = ratingSchema.extend({
  name: factorNameSchema,
  /** Renormalized: the weights of a score's factors total 1. */
  weight: z.number(),
  /** 100 × `weight` × `value` × the eligibility of the use. */
  contribution: z.number(),
});
export type ScoreFactor = z.infer<typeof scoreFactorSchema>;

const suitabilityScoreSchema = z.object({
  landUse: landUseSchema,
  /** An integer from 0 to 100, or null when fewer than two factors have data. */
  score: z.number().nullable(),
  /** How much of the field the use applies to. When it is null, no factor has data. */
  eligibility: ratingSchema.nullable(),
  /** Only the factors that have data. */
  factors: z.array(scoreFactorSchema),
  /** The kinds that the use needs and that have no `ok` snapshot. */
  missingKinds: z.array(snapshotKindSchema),
});
export type SuitabilityScore = z.infer<typeof suitabilityScoreSchema>;

/** `fields/{fieldId}/scores/current`. */
export const fieldScoresSchema = z.object({
  boundaryVersion: z.number(),
  computedAtMs: z.number(),
  /** All six uses, highest score first. */
  scores: z.array(suitabilityScoreSchema),
});
export type FieldScores = z.infer<typeof fieldScoresSchema>;

export function getScoresPath(fieldId: string): string {
  return `fields/${fieldId}/scores/current`;
}
