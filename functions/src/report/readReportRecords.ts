import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { journalRecordSchema, type JournalRecord, type RecordType } from '@domain/journal/record';
import type { ReportPeriod } from '@domain/report/reportPeriod';

import type { FunctionDependencies } from '../core/context';
import { parseDocuments } from '../core/documents';

const PAGE_SIZE = 250;
const REPORTED_TYPES: RecordType[] = ['planting', 'cover_crop', 'sighting', 'photo'];

/** Yields the records of `period`, newest first, holding one page in memory at a time. */
export async function* readReportRecords(
  { firestore }: FunctionDependencies,
  fieldId: string,
  { fromDate, toDate }: ReportPeriod,
): AsyncGenerator<JournalRecord> {
  const query = firestore
    .collection('journalRecords')
    .where('fieldId', '==', fieldId)
    .where('type', 'in', REPORTED_TYPES)
    .where('takenAt', '>=', fromDate ?? '')
    .where('takenAt', '<', `${toDate}T24`)
    .orderBy('takenAt', 'desc')
    .limit(PAGE_SIZE);

  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const page = await (cursor ? query.startAfter(cursor) : query).get();
    yield* parseDocuments(journalRecordSchema, page);
    cursor = page.docs[PAGE_SIZE - 1];
  } while (cursor);
}
