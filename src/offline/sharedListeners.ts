import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { DataSource } from '@/api/firestoreReads';
import type { Unsubscribe } from '@/platform/system';

interface SharedListener {
  referenceCount: number;
  /** Null while no listener runs. */
  unsubscribe: Unsubscribe | null;
}

const listenersByClient = new WeakMap<QueryClient, Map<string, SharedListener>>();

function getSharedListener(queryClient: QueryClient, queryHash: string): SharedListener {
  const listenerByHash = listenersByClient.get(queryClient) ?? new Map<string, SharedListener>();
  const listener = listenerByHash.get(queryHash) ?? { referenceCount: 0, unsubscribe: null };
  listenersByClient.set(queryClient, listenerByHash.set(queryHash, listener));
  return listener;
}

/**
 * Keeps the data of `queryKey` current until every caller has released it. The callers share one
 * listener, so a snapshot is parsed once however many components show it.
 */
export function acquireListener<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  source: Pick<DataSource<Data>, 'subscribe'>,
): Unsubscribe {
  const listener = getSharedListener(queryClient, hashKey(queryKey));
  listener.referenceCount += 1;
  listener.unsubscribe ??= source.subscribe(
    data => queryClient.setQueryData(queryKey, data),
    () => {
      // A listener's error is final. The refetch puts the same error into the query's state.
      listener.unsubscribe = null;
      void queryClient.invalidateQueries({ queryKey, exact: true });
    },
  );

  return () => {
    listener.referenceCount -= 1;
    if (listener.referenceCount > 0) return;
    listener.unsubscribe?.();
    listener.unsubscribe = null;
  };
}
