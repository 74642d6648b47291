import { z } from 'zod';

/** Single-line user input: composed to NFC, with whitespace collapsed and trimmed. */
export const singleLineTextSchema = z
  .string()
  .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim());

/** Removes case and diacritics, so that "Núñez" and "nunez" compare as equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
