import { z } from 'zod';

import { idSchema } from '../callable';
import { positionSchema } from '../geo/position';
import { plantHealthSchema } from '../identification/identification';
import { mediaFileSchema } from '../media/media';
import { waveformSchema } from '../media/waveform';
import { regionalStatusSchema, speciesSummarySchema } from '../species/species';
import { speciesNameSchema } from '../species/speciesNames';
import { zonedTimeSchema } from './zonedTime';

export const MAX_NOTE_LENGTH = 10_000;
export const MAX_QUANTITY = 10_000_000;
const EARTH_CIRCUMFERENCE_METERS = 40_075_000;

export const entryTypeSchema = z.enum(['note', 'photo', 'audio', 'planting', 'cover_crop']);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const recordTypeSchema = z.enum([...entryTypeSchema.options, 'sighting']);
export type RecordType = z.infer<typeof recordTypeSchema>;

export const recordLocationSchema = z.object({
  position: positionSchema,
  /** Null for a position from EXIF data or from the map. */
  accuracyMeters: z.number().nonnegative().max(EARTH_CIRCUMFERENCE_METERS).nullable(),
});
export type RecordLocation = z.infer<typeof recordLocationSchema>;

/** The `waveform` of a photo is empty. */
export const recordMediaSchema = mediaFileSchema.extend({ waveform: waveformSchema });
export type RecordMedia = z.infer<typeof recordMediaSchema>;

export const quantityUnitSchema = z.enum(['plants', 'kg', 'lb', 'kg_per_ha', 'lb_per_acre']);
export type QuantityUnit = z.infer<typeof quantityUnitSchema>;

const quantitySchema = z.object({
  amount: z.number().positive().max(MAX_QUANTITY),
  unit: quantityUnitSchema,
});
export type Quantity = z.infer<typeof quantitySchema>;

const commonContentSchema = z.object({
  fieldId: idSchema.nullable(),
  text: z.string().max(MAX_NOTE_LENGTH),
  takenAt: zonedTimeSchema,
  location: recordLocationSchema.nullable(),
});

const noteSchema = commonContentSchema.extend({ type: z.literal('note'), media: z.null() });

const photoSchema = commonContentSchema.extend({
  type: z.literal('photo'),
  media: recordMediaSchema,
  /** Photos of one photo point share the record id of the first; a lone photo has its own id. */
  seriesId: idSchema,
});

const audioSchema = commonContentSchema.extend({
  type: z.literal('audio'),
  media: recordMediaSchema,
});

const plantingSchema = commonContentSchema.extend({
  type: z.enum(['planting', 'cover_crop']),
  media: recordMediaSchema.nullable(),
  speciesName: speciesNameSchema,
  quantity: quantitySchema.nullable(),
});

/** The part of a sighting that the server copies from its identification. */
const sightingDetailsSchema = z.object({
  species: speciesSummarySchema,
  regionalStatus: regionalStatusSchema,
  confidence: z.number(),
  health: plantHealthSchema.nullable(),
  correctedFrom: z.string().nullable(),
});
export type SightingDetails = z.infer<typeof sightingDetailsSchema>;

/** A sighting as a client submits it: `species` only selects a candidate of the identification. */
export const submittedSightingSchema = commonContentSchema.extend({
  type: z.literal('sighting'),
  media: recordMediaSchema,
  identificationId: idSchema,
  /** Set for a photo entry that was identified later, which stays in its photo point. */
  seriesId: idSchema.nullish(),
  species: z.object({ scientificName: speciesNameSchema }),
});
export type SubmittedSighting = z.infer<typeof submittedSightingSchema>;

const sightingSchema = submittedSightingSchema.extend(sightingDetailsSchema.shape);

export const entryContentSchema = z.discriminatedUnion('type', [
  noteSchema,
  photoSchema,
  audioSchema,
  plantingSchema,
]);
export type EntryContent = z.infer<typeof entryContentSchema>;

export const recordContentSchema = z.discriminatedUnion('type', [
  ...entryContentSchema.options,
  sightingSchema,
]);
export type RecordContent = z.infer<typeof recordContentSchema>;

/** The version of a record, which its tombstone retains. */
export const recordVersionSchema = z.object({
  revision: z.number(),
  /** The latest applied mutations, oldest first. They identify a retried request. */
  mutationIds: z.array(z.string()),
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** `journalRecords/{recordId}`: a journal entry or a sighting. */
export const journalRecordSchema = recordContentSchema.and(
  recordVersionSchema.extend({ id: z.string(), userId: z.string(), takenAtMs: z.number() }),
);
export type JournalRecord = z.infer<typeof journalRecordSchema>;
export type Sighting = Extract<JournalRecord, { type: 'sighting' }>;

export function isPlantingType(type: RecordType): boolean {
  return type === 'planting' || type === 'cover_crop';
}

export function isPhoto(media: RecordMedia): boolean {
  return media.mimeType === 'image/jpeg';
}

export function isSighting(record: JournalRecord | null): record is Sighting {
  return record?.type === 'sighting';
}
