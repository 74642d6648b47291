import {
  queryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { selectOfflineRecords } from '@domain/journal/offlineCopy';
import type { JournalRecord } from '@domain/journal/record';
import type { RecordPage } from '@domain/journal/recordFilter';
import type { MutationResult } from '@domain/journal/sync';

export const RECORD_PAGES_QUERY_KEY = ['journal', 'pages'] as const;

export function getRecordQueryKey(recordId: string) {
  return ['journal', 'record', recordId] as const;
}

/** The bounded copy of server records that every journal screen falls back to. */
export const OFFLINE_RECORDS_QUERY = queryOptions<JournalRecord[]>({
  queryKey: ['journal', 'offlineRecords'],
  queryFn: skipToken,
  ...PERSISTED_QUERY_OPTIONS,
});

export function updateOfflineRecords(
  queryClient: QueryClient,
  computeRecords: (records: readonly JournalRecord[]) => JournalRecord[],
): void {
  queryClient.setQueryData(OFFLINE_RECORDS_QUERY.queryKey, (records = []) =>
    selectOfflineRecords(computeRecords(records)),
  );
}

/** Writes sync results to every cache, so a record stays visible when it leaves the outbox. */
export function cacheMutationResults(queryClient: QueryClient, results: MutationResult[]): void {
  const changedIds = new Set(results.map(({ recordId }) => recordId));
  const storedRecords = results.flatMap(({ record }) => record ?? []);
  const omitChanged = (records: readonly JournalRecord[]) =>
    records.filter(({ id }) => !changedIds.has(id));

  updateOfflineRecords(queryClient, records => [...storedRecords, ...omitChanged(records)]);
  // Lists filter and sort their records on display, so the first page can take all of them.
  queryClient.setQueriesData<InfiniteData<RecordPage>>(
    { queryKey: RECORD_PAGES_QUERY_KEY },
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          records: [...(index === 0 ? storedRecords : []), ...omitChanged(page.records)],
        })),
      },
  );
  for (const { recordId, record } of results) {
    const queryKey = getRecordQueryKey(recordId);
    if (!queryClient.getQueryState(queryKey)) continue;
    // A read that started before the record existed would end in a denial.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, record);
  }
}
