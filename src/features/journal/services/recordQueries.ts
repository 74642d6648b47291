import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { journalRecordSchema } from '@domain/journal/record';
import type { RecordCursor, RecordFilter, RecordPage } from '@domain/journal/recordFilter';

const HISTORY_PAGE_SIZE = 25;

interface PageRequest {
  filter: RecordFilter;
  cursor: RecordCursor | null;
  pageSize?: number;
}

function buildFilterConstraints(filter: RecordFilter) {
  const comparisons = [
    ['userId', '==', filter.userId],
    ['fieldId', '==', filter.fieldId],
    ['type', '==', filter.type],
    ['species.scientificName', '==', filter.scientificName],
    ['seriesId', '==', filter.seriesId],
    ['takenAt', '>=', filter.fromDate],
    ['takenAt', '<', filter.toDate && `${filter.toDate}T24`],
  ] as const;
  return comparisons
    .filter(([, , value]) => value !== undefined)
    .map(([fieldPath, operator, value]) => where(fieldPath, operator, value));
}

export function createPageSource(
  firestore: Firestore,
  { filter, cursor, pageSize = HISTORY_PAGE_SIZE }: PageRequest,
) {
  const pageQuery = query(
    collection(firestore, 'journalRecords'),
    ...buildFilterConstraints(filter),
    orderBy('takenAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.takenAt, cursor.id)] : []),
    limit(pageSize),
  );
  return createQuerySource(pageQuery, journalRecordSchema);
}

export async function fetchRecordPage(
  firestore: Firestore,
  request: PageRequest,
): Promise<RecordPage> {
  const records = await createPageSource(firestore, request).fetch();
  const lastOfFullPage = records[(request.pageSize ?? HISTORY_PAGE_SIZE) - 1];
  return {
    records,
    nextCursor: lastOfFullPage ? { takenAt: lastOfFullPage.takenAt, id: lastOfFullPage.id } : null,
  };
}
