import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { collection, documentId, limit, orderBy, query, startAfter } from 'firebase/firestore';
import { useEffect } from 'react';

import { createQuerySource } from '@/api/firestoreReads';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { pointEventSchema, type PointEvent } from '@domain/points/points';

const PAGE_SIZE = 30;
const QUERY_KEY = ['pointEvents'];

export function usePointEvents() {
  const queryClient = useQueryClient();
  const ledger = collection(useBackend().firestore, 'users', useAccount().userId, 'pointEvents');

  function fetchPage(previousEvent: PointEvent | null) {
    const firstPage = query(
      ledger,
      orderBy('createdAtMs', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(PAGE_SIZE),
    );
    const page = previousEvent
      ? query(firstPage, startAfter(previousEvent.createdAtMs, previousEvent.id))
      : firstPage;
    return createQuerySource(page, pointEventSchema).fetch();
  }

  // A visit refetches every cached page in sequence, so only the first page outlives the screen.
  useEffect(
    () => () => {
      queryClient.setQueryData<InfiniteData<PointEvent[]>>(
        QUERY_KEY,
        data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
    },
    [queryClient],
  );

  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }: { pageParam: PointEvent | null }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: events => events[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    staleTime: 0,
  });
}
