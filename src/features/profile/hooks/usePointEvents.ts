import { useInfiniteQuery } from '@tanstack/react-query';
import { collection, documentId, limit, orderBy, query, startAfter } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { pointEventSchema, type PointEvent } from '@domain/points/points';

const PAGE_SIZE = 30;

export function usePointEvents() {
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

  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['pointEvents'],
    queryFn: ({ pageParam }: { pageParam: PointEvent | null }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: events => events[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    staleTime: 0,
  });
}
