import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';

import {
  isStorable,
  readValuesByPrefix,
  removeByPrefix,
  type KeyValueStorage,
} from '@/platform/storage';
import type { Unsubscribe } from '@/platform/system';
import { MINUTE_MS } from '@domain/time';

import { evictLookups } from './evictLookups';

/** Spread into the options of a query whose data must survive a restart. The data must be JSON. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

const CACHE_KEY_PREFIX = 'queryCache/';
const CACHE_FORMAT_VERSION = 1;
/** Screens show the age of cached data to the minute. */
const UPDATE_TIME_RESOLUTION_MS = MINUTE_MS;

function getKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}/${userId}/`;
}

export async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  for (const value of await readValuesByPrefix(storage, getKeyPrefix(userId))) {
    hydrate(queryClient, JSON.parse(value) as DehydratedState);
  }
  evictLookups(queryClient, userId);
}

function isRedundantUpdate(state: QueryState, storedState: QueryState | undefined): boolean {
  return (
    storedState !== undefined &&
    // React Query keeps the identity of data that is deeply equal.
    state.data === storedState.data &&
    state.dataUpdatedAt - storedState.dataUpdatedAt < UPDATE_TIME_RESOLUTION_MS
  );
}

/** Mirrors each persisted query to its own storage key, with no expiry. */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Unsubscribe {
  const storedStateByQuery = new WeakMap<Query, QueryState>();

  function writeQuery(query: Query, isRemoved: boolean): Promise<void> {
    const key = getKeyPrefix(userId) + query.queryHash;
    if (isRemoved || query.state.data === undefined) return storage.removeItem(key);
    const value = JSON.stringify(
      dehydrate(queryClient, { shouldDehydrateQuery: other => other === query }),
    );
    // One unreadable value would fail the restoration of every query.
    return isStorable(value) ? storage.setItem(key, value) : storage.removeItem(key);
  }

  return queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    if (!query.meta?.isPersisted) return;
    // Only a restored query has data when it is added.
    if (event.type === 'added') storedStateByQuery.set(query, query.state);

    const isRemoved = event.type === 'removed';
    const hasNewData =
      event.type === 'updated' &&
      ['success', 'setState'].includes(event.action.type) &&
      !isRedundantUpdate(query.state, storedStateByQuery.get(query));
    if (isRemoved || hasNewData) {
      storedStateByQuery.set(query, query.state);
      // The cache is a copy of server data, so a failed write, such as on a full disk, loses nothing.
      writeQuery(query, isRemoved).catch(() => storedStateByQuery.delete(query));
    }
  });
}

export function clearPersistedQueries(storage: KeyValueStorage): Promise<void> {
  return removeByPrefix(storage, CACHE_KEY_PREFIX);
}
