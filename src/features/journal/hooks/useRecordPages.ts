import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useBackend } from '@/hooks/useDependencies';
import { mergeRecordPage } from '@domain/journal/offlineCopy';
import type { RecordCursor, RecordFilter } from '@domain/journal/recordFilter';

import { RECORD_PAGES_QUERY_KEY, updateOfflineRecords } from '../services/recordCache';
import { createPageSource, fetchRecordPage } from '../services/recordQueries';

/** The server's records that match `filter`. A change to the first page refetches the loaded pages. */
export function useRecordPages(filter: RecordFilter) {
  const { firestore } = useBackend();
  const queryClient = useQueryClient();
  const queryKey = [...RECORD_PAGES_QUERY_KEY, filter];

  const startListener = useEffectEvent(() => {
    const refetchPages = () => void queryClient.invalidateQueries({ queryKey, exact: true });
    return createPageSource(firestore, { filter, cursor: null }).subscribe(
      refetchPages,
      refetchPages,
    );
  });
  const queryHash = hashKey(queryKey);
  useEffect(() => startListener(), [queryHash]);

  return useInfiniteQuery({
    queryKey,
    initialPageParam: null as RecordCursor | null,
    async queryFn({ pageParam: cursor }) {
      const request = { filter, cursor };
      const page = await fetchRecordPage(firestore, request);
      updateOfflineRecords(queryClient, records => mergeRecordPage(records, request, page));
      return page;
    },
    getNextPageParam: page => page.nextCursor,
    staleTime: Infinity,
  });
}
