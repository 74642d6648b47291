import type { Field } from '../fields/field';
import { formatNumber } from '../format/numbers';
import { MAX_MEDIA_BYTES } from '../media/media';
import { MAX_SPECIES_NAME_LENGTH } from '../species/speciesNames';
import { draftSchema, type Draft } from './draft';
import { findContainingField } from './fieldSuggestion';
import { parseAmount } from './quantity';
import {
  isPlantingType,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  recordContentSchema,
  type Quantity,
  type RecordContent,
} from './record';

export const OVERSIZED_MEDIA_MESSAGE =
  'This file is larger than 10 MB. Use a shorter recording or another photo.';

function normalizeNote(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

function parseQuantity({ amountText, unit }: Draft): Quantity | null {
  return amountText.trim() === ''
    ? null
    : { amount: parseAmount(amountText, unit === 'plants'), unit };
}

function findTextError(draft: Draft): string | null {
  const { length } = normalizeNote(draft.text);
  if (length > MAX_NOTE_LENGTH) {
    return `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters. This note has ${formatNumber(length)}.`;
  }
  return length === 0 && draft.type === 'note' ? 'Write a few words first.' : null;
}

function findSpeciesNameError({ type, speciesName }: Draft): string | null {
  const { length } = speciesName.trim();
  if (length > MAX_SPECIES_NAME_LENGTH) return `Use at most ${MAX_SPECIES_NAME_LENGTH} characters.`;
  return length === 0 && isPlantingType(type) ? 'Enter the species or seed mix.' : null;
}

function findAmountError(draft: Draft): string | null {
  const quantity = parseQuantity(draft);
  if (!quantity) return null;
  if (!(quantity.amount > 0)) return 'Enter a number above zero, such as 24 or 2.5.';
  if (quantity.amount > MAX_QUANTITY) return `Enter at most ${formatNumber(MAX_QUANTITY)}.`;
  const isFractionalCount = quantity.unit === 'plants' && !Number.isInteger(quantity.amount);
  return isFractionalCount ? 'Enter a whole number of plants.' : null;
}

function findMediaError({ type, media }: Draft): string | null {
  if (media) return media.sizeBytes > MAX_MEDIA_BYTES ? OVERSIZED_MEDIA_MESSAGE : null;
  if (type === 'photo') return 'Add a photo first.';
  return type === 'audio' ? 'Make a recording first.' : null;
}

/** Validates a draft for saving. Each message names what the user must change. */
export const completeDraftSchema = draftSchema.superRefine((draft, context) => {
  const messageByName = {
    media: findMediaError(draft),
    speciesName: findSpeciesNameError(draft),
    amountText: findAmountError(draft),
    text: findTextError(draft),
    takenAt: draft.takenAt === null ? 'This photo has no date. Choose when it was taken.' : null,
  };
  for (const [name, message] of Object.entries(messageByName)) {
    if (message) context.addIssue({ code: 'custom', path: [name], message });
  }
});

export function getDraftFieldId(draft: Draft, fields: readonly Field[]): string | null {
  if (!draft.isFieldSuggested) return draft.fieldId;
  return draft.location && (findContainingField(fields, draft.location.position)?.id ?? null);
}

/** Returns the content of a draft that satisfies `completeDraftSchema`. */
export function buildDraftContent(draft: Draft, fields: readonly Field[]): RecordContent {
  // The schema keeps only the properties of the draft's type.
  return recordContentSchema.parse({
    ...draft.original,
    ...draft,
    text: normalizeNote(draft.text),
    quantity: parseQuantity(draft),
    fieldId: getDraftFieldId(draft, fields),
  });
}
