import type { JournalRecord } from '@domain/journal/record';

const MAX_RECORD_COUNT = 3000;
const MAX_NOTE_CHARACTER_COUNT = 300;

/** pdfkit caches the layout of each distinct word, at several kilobytes per word. */
const MAX_PLANTING_CHARACTER_COUNT = 150_000;

function truncateNote(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_NOTE_CHARACTER_COUNT) return text;
  return `${characters.slice(0, MAX_NOTE_CHARACTER_COUNT).join('')}…`;
}

/** Takes from `newestFirstRecords` until a limit is reached, and returns them oldest first. */
export async function limitRecords(
  newestFirstRecords: AsyncIterable<JournalRecord> | Iterable<JournalRecord>,
): Promise<{ records: JournalRecord[]; isTruncated: boolean }> {
  const records: JournalRecord[] = [];
  let plantingCharacterCount = 0;
  for await (const record of newestFirstRecords) {
    const text = truncateNote(record.text);
    if ('speciesName' in record) plantingCharacterCount += record.speciesName.length + text.length;
    if (
      records.length === MAX_RECORD_COUNT ||
      plantingCharacterCount > MAX_PLANTING_CHARACTER_COUNT
    ) {
      return { records: records.reverse(), isTruncated: true };
    }
    records.push({ ...record, text });
  }
  return { records: records.reverse(), isTruncated: false };
}
