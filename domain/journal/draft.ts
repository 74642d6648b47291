import { z } from 'zod';

import type { UnitSystem } from '../format/units';
import type { Position } from '../geo/position';
import { MINUTE_MS } from '../time';
import { getSeriesId } from './photoPoint';
import {
  quantityUnitSchema,
  recordContentSchema,
  recordLocationSchema,
  recordMediaSchema,
  recordTypeSchema,
  type EntryType,
  type QuantityUnit,
  type RecordContent,
  type RecordType,
} from './record';
import { NEW_RECORD_BASE } from './revisions';
import { editBaseSchema, type EditBase } from './sync';
import { toZonedTime, zonedTimeSchema } from './zonedTime';

const TARGET_ACCURACY_METERS = 10;

/** A later fix may no longer be at the position of the entry. */
const MAX_LOCATING_DURATION_MS = 2 * MINUTE_MS;

/** The editor's values. Unlike a record, a draft can be incomplete or past a limit. */
export const draftSchema = z.object({
  recordId: z.string(),
  type: recordTypeSchema,
  /** The content that is being edited; null for a new entry. */
  original: recordContentSchema.nullable(),
  base: editBaseSchema,
  seriesId: z.string().nullable(),
  text: z.string(),
  speciesName: z.string(),
  amountText: z.string(),
  unit: quantityUnitSchema,
  media: recordMediaSchema.extend({ sizeBytes: z.number() }).nullable(),
  /** Null for a gallery photo without a time, until the user supplies one. */
  takenAt: zonedTimeSchema.nullable(),
  location: recordLocationSchema.nullable(),
  /** Set while `location` follows the device's position. */
  locatingSinceMs: z.number().nullable(),
  fieldId: z.string().nullable(),
  /** While true, the field that contains `location` applies in place of `fieldId`. */
  isFieldSuggested: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

function getDefaultUnit(type: RecordType, unitSystem: UnitSystem): QuantityUnit {
  if (type !== 'cover_crop') return 'plants';
  return unitSystem === 'metric' ? 'kg_per_ha' : 'lb_per_acre';
}

/** Returns the values that date a draft to `nowMs` and start locating it. */
export function getCaptureValues(nowMs: number) {
  return { takenAt: toZonedTime(nowMs), location: null, locatingSinceMs: nowMs };
}

interface NewDraftOptions {
  recordId: string;
  type: EntryType;
  fieldId?: string | null;
  text?: string;
  unitSystem: UnitSystem;
  nowMs: number;
}

export function createNewDraft({
  recordId,
  type,
  fieldId,
  text = '',
  unitSystem,
  nowMs,
}: NewDraftOptions): Draft {
  return {
    ...getCaptureValues(nowMs),
    recordId,
    type,
    original: null,
    base: NEW_RECORD_BASE,
    seriesId: recordId,
    text,
    speciesName: '',
    amountText: '',
    unit: getDefaultUnit(type, unitSystem),
    media: null,
    fieldId: fieldId ?? null,
    isFieldSuggested: fieldId === undefined,
  };
}

export function createEditDraft(
  recordId: string,
  original: RecordContent,
  base: EditBase,
  unitSystem: UnitSystem,
): Draft {
  const { type, text, media, takenAt, location, fieldId } = original;
  const planting = 'speciesName' in original ? original : null;
  return {
    recordId,
    type,
    original,
    base,
    seriesId: getSeriesId(original),
    text,
    speciesName: planting?.speciesName ?? '',
    amountText: String(planting?.quantity?.amount ?? ''),
    unit: planting?.quantity?.unit ?? getDefaultUnit(type, unitSystem),
    media,
    takenAt,
    location,
    locatingSinceMs: null,
    fieldId,
    isFieldSuggested: false,
  };
}

function serializeEditableValues({
  text,
  speciesName,
  amountText,
  unit,
  media,
  takenAt,
  location,
  fieldId,
}: Draft): string {
  const quantity = amountText && `${amountText} ${unit}`;
  return JSON.stringify([
    text,
    speciesName,
    quantity,
    media?.id,
    takenAt,
    location?.position,
    fieldId,
  ]);
}

/** Returns true when discarding `draft` would lose something that the user entered. */
export function hasUnsavedInput(draft: Draft): boolean {
  const { recordId, original, base, text, speciesName, amountText, media } = draft;
  if (!original) return media !== null || (text + speciesName + amountText).trim() !== '';
  const unchangedDraft = createEditDraft(recordId, original, base, 'metric');
  return serializeEditableValues(draft) !== serializeEditableValues(unchangedDraft);
}

/** Returns the changes for a GPS fix. The most accurate one is kept, until `TARGET_ACCURACY_METERS`. */
export function applyLocationFix(
  { location, locatingSinceMs }: Pick<Draft, 'location' | 'locatingSinceMs'>,
  {
    position,
    accuracyMeters,
    timestampMs,
  }: { position: Position; accuracyMeters: number; timestampMs: number },
): Partial<Draft> {
  if (locatingSinceMs === null) return {};
  if (timestampMs - locatingSinceMs > MAX_LOCATING_DURATION_MS) return { locatingSinceMs: null };
  if (accuracyMeters >= (location?.accuracyMeters ?? Infinity)) return {};
  return {
    location: { position, accuracyMeters },
    locatingSinceMs: accuracyMeters <= TARGET_ACCURACY_METERS ? null : locatingSinceMs,
  };
}
