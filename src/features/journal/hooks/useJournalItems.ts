import { useQuery } from '@tanstack/react-query';

import type { RecordFilter } from '@domain/journal/recordFilter';

import { mergeItems } from '../services/journalItems';
import { OFFLINE_RECORDS_QUERY } from '../services/recordCache';
import { useUnsyncedItems } from './useJournalOutbox';
import { useRecordPages } from './useRecordPages';

/** The items that match `filter`, newest first. Until `query` has data, they are the offline copy's. */
export function useJournalItems(filter: RecordFilter) {
  const query = useRecordPages(filter);
  const offlineQuery = useQuery(OFFLINE_RECORDS_QUERY);
  const unsyncedItems = useUnsyncedItems();
  const records = query.data?.pages.flatMap(page => page.records) ?? offlineQuery.data ?? [];

  return {
    query,
    items: mergeItems(records, unsyncedItems, filter),
    /** 0 when this device has never read the journal. */
    updatedAtMs: query.dataUpdatedAt || offlineQuery.dataUpdatedAt,
  };
}
export type JournalItems = ReturnType<typeof useJournalItems>;
