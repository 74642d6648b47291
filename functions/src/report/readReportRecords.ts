import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { journalRecordSchema, type JournalRecord, type RecordType } from '@domain/journal/record';
import type { ReportPeriod } from '@domain/report/reportPeriod';

import type { FunctionDependencies } from '../core/context';
import { parseDocuments } from '../core/documents';

export const MAX_REPORT_RECORD_COUNT = 3000;
const MAX_NOTE_CHARACTER_COUNT = 300;
const PAGE_SIZE = 500;
const REPORTED_TYPES: RecordType[] = ['planting', 'cover_crop', 'sighting', 'photo'];

function truncateNote(record: JournalRecord): JournalRecord {
  const characters = [...record.text];
  if (characters.length <= MAX_NOTE_CHARACTER_COUNT) return record;
  return { ...record, text: `${characters.slice(0, MAX_NOTE_CHARACTER_COUNT).join('')}…` };
}

/** Reads the newest records of `period` in pages, so that few full notes are in memory at once. */
export async function readReportRecords(
  { firestore }: FunctionDependencies,
  fieldId: string,
  { fromDate, toDate }: ReportPeriod,
): Promise<{ records: JournalRecord[]; isTruncated: boolean }> {
  const query = firestore
    .collection('journalRecords')
    .where('fieldId', '==', fieldId)
    .where('type', 'in', REPORTED_TYPES)
    .where('takenAt', '>=', fromDate ?? '')
    .where('takenAt', '<', `${toDate}T24`)
    .orderBy('takenAt', 'desc')
    .limit(PAGE_SIZE);

  const records: JournalRecord[] = [];
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const page = await (cursor ? query.startAfter(cursor) : query).get();
    records.push(...parseDocuments(journalRecordSchema, page).map(truncateNote));
    cursor = page.docs[PAGE_SIZE - 1];
  } while (cursor && records.length <= MAX_REPORT_RECORD_COUNT);

  return {
    records: records.slice(0, MAX_REPORT_RECORD_COUNT).reverse(),
    isTruncated: records.length > MAX_REPORT_RECORD_COUNT,
  };
}
