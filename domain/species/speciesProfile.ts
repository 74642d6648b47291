import { z } from 'zod';

import { defineContract } from '../callable';
import { positionSchema } from '../geo/position';
import { MODEL_CALLABLE_TIMEOUT_SECONDS } from '../model/model';
import { defineRefusal } from '../refusal';
import { classificationSchema } from './classification';
import { regionalStatusSchema, speciesSummarySchema } from './species';
import { speciesNameSchema } from './speciesNames';

export const MAX_PREVIEW_BATCH_SIZE = 12;

export const speciesPhotoSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  creator: z.string(),
  /** Short form, such as "CC BY-NC 4.0". */
  licenseName: z.string(),
  /** The web page of the record that the photo belongs to. */
  sourceUrl: z.string(),
});
export type SpeciesPhoto = z.infer<typeof speciesPhotoSchema>;

/** What a row or tile displays. Each part is null when it is unknown or its lookup failed. */
const speciesPreviewSchema = speciesSummarySchema.extend({
  photo: speciesPhotoSchema.nullable(),
  regionalStatus: regionalStatusSchema.nullable(),
});
export type SpeciesPreview = z.infer<typeof speciesPreviewSchema>;

export const getSpeciesPreviewsContract = defineContract({
  name: 'getSpeciesPreviews',
  input: z.object({
    scientificNames: z.array(speciesNameSchema).min(1).max(MAX_PREVIEW_BATCH_SIZE),
    position: positionSchema.nullable(),
  }),
  /** In input order; null for a name that was not resolved. */
  output: z.object({ previews: z.array(speciesPreviewSchema.nullable()) }),
});

/** January first. */
export const monthlyRecordCountsSchema = z.array(z.number()).length(12);

const speciesProfileSchema = speciesPreviewSchema.extend({
  classification: classificationSchema,
  monthlyRecordCounts: monthlyRecordCountsSchema.nullable(),
});
export type SpeciesProfile = z.infer<typeof speciesProfileSchema>;

export const getSpeciesProfileContract = defineContract({
  name: 'getSpeciesProfile',
  /** `name` is a scientific or common name, possibly as a user typed it. */
  input: z.object({ name: speciesNameSchema, position: positionSchema.nullable() }),
  /** `profile` is null unless `name` identifies one species; `suggestions` then lists the closest. */
  output: z.object({
    profile: speciesProfileSchema.nullable(),
    suggestions: z.array(speciesSummarySchema),
  }),
});

const paragraphSchema = z.string().min(1).max(600);

export const speciesDescriptionSchema = z.object({
  appearance: paragraphSchema,
  habitat: paragraphSchema,
  wildlifeValue: paragraphSchema,
  facts: z.array(z.object({ label: z.string().max(24), value: z.string().max(40) })).max(3),
});
export type SpeciesDescription = z.infer<typeof speciesDescriptionSchema>;

/** `species/{speciesId}`. */
export const speciesDocumentSchema = z.object({
  id: z.string(),
  scientificName: z.string(),
  description: speciesDescriptionSchema,
  createdAtMs: z.number(),
});

export const getSpeciesDescriptionContract = defineContract({
  name: 'getSpeciesDescription',
  input: z.object({ scientificName: speciesNameSchema }),
  output: speciesDescriptionSchema,
  timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
});

export const SPECIES_REFUSALS = {
  unavailable: defineRefusal(
    'unavailable',
    'species_data_unavailable',
    'GBIF, our source of species records, isn’t answering right now. Try again in a moment.',
  ),
  notFound: defineRefusal('not-found', 'species_not_found', 'We couldn’t find this species.'),
  descriptionLimit: defineRefusal(
    'resource-exhausted',
    'description_limit',
    'You’ve opened a lot of new species today. This description will be available tomorrow.',
  ),
};
