import { z } from 'zod';

import { regionalStatusSchema, speciesSummarySchema } from '../species/species';

const MIN_CERTAIN_CONFIDENCE = 0.5;

const identificationKindSchema = z.enum(['photo', 'audio']);
export type IdentificationKind = z.infer<typeof identificationKindSchema>;

export const plantHealthSchema = z.enum(['healthy', 'stressed', 'unknown']);
export type PlantHealth = z.infer<typeof plantHealthSchema>;

/** A model's own, uncalibrated score. */
const confidenceSchema = z.number().min(0).max(1);

/** A name as a model returns it, before it is resolved to a species. */
export const scoredNameSchema = z.object({
  scientificName: z.string(),
  confidence: confidenceSchema,
});
export type ScoredName = z.infer<typeof scoredNameSchema>;

const candidateSchema = z.object({
  species: speciesSummarySchema,
  confidence: confidenceSchema,
  regionalStatus: regionalStatusSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

/** `users/{userId}/identifications/{identificationId}`. A sighting confirms one of its candidates. */
export const identificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: identificationKindSchema,
  mediaId: z.string(),
  /** SHA-256 of the media's bytes, so that the same photo or recording earns points once. */
  mediaHash: z.string(),
  /**
   * `no_organism`: the media has no organism. `no_match`: its name did not resolve.
   * `hint_mismatch`: `nameHint` does not fit the photo; `candidates` are the model's own.
   */
  outcome: z.enum(['identified', 'no_organism', 'no_match', 'hint_mismatch']),
  /** Most confident first. */
  candidates: z.array(candidateSchema),
  /** Null unless the media is a photo of a plant. */
  health: plantHealthSchema.nullable(),
  /** The visible evidence for `health`. */
  healthNote: z.string().nullable(),
  /** The name that the user typed for a re-identification. */
  nameHint: z.string().nullable(),
  /** The scientific name of the first result, when this is a re-identification. */
  correctedFrom: z.string().nullable(),
  createdAtMs: z.number(),
});
export type Identification = z.infer<typeof identificationSchema>;

export function isUncertain(confidence: number): boolean {
  return confidence < MIN_CERTAIN_CONFIDENCE;
}
