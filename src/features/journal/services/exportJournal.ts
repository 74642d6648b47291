import type { Firestore } from 'firebase/firestore';

import type { SharedFile } from '@/platform/files';
import type { Field } from '@domain/fields/field';
import { buildJournalCsv } from '@domain/journal/csv';
import type { JournalRecord } from '@domain/journal/record';
import type { RecordCursor } from '@domain/journal/recordFilter';
import { getLocalDate, toZonedTime } from '@domain/journal/zonedTime';

import { mergeItems, type UnsyncedItems } from './journalItems';
import { fetchRecordPage } from './recordQueries';

const EXPORT_PAGE_SIZE = 2000;

interface ExportRequest {
  userId: string;
  fields: readonly Field[];
  /** Taken before the server is read, so a record that syncs meanwhile is still included. */
  unsyncedItems: UnsyncedItems;
}

async function fetchAllRecords(firestore: Firestore, userId: string): Promise<JournalRecord[]> {
  const records: JournalRecord[] = [];
  let cursor: RecordCursor | null = null;
  do {
    const page = await fetchRecordPage(firestore, {
      filter: { userId },
      cursor,
      pageSize: EXPORT_PAGE_SIZE,
    });
    records.push(...page.records);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}

/** Returns a CSV file of all of the user's records. Rejects unless every page could be read. */
export async function exportJournal(
  firestore: Firestore,
  { userId, fields, unsyncedItems }: ExportRequest,
): Promise<SharedFile> {
  const items = mergeItems(await fetchAllRecords(firestore, userId), unsyncedItems, { userId });
  const records = items.map(({ record }) => record);
  return {
    fileName: `wildacre-journal-${getLocalDate(toZonedTime(Date.now()))}.csv`,
    mimeType: 'text/csv',
    content: buildJournalCsv(records, fields),
    encoding: 'utf8',
  };
}
