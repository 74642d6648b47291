import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import { readValuesByPrefix, removeByPrefix, type KeyValueStorage } from '@/platform/storage';
import type { Unsubscribe } from '@/platform/system';

/** Spread into the options of a query whose data must survive a restart. The data must be JSON. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

const CACHE_KEY_PREFIX = 'queryCache/';
const CACHE_FORMAT_VERSION = 1;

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
}

/** Mirrors each persisted query to its own storage key, with no expiry. */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Unsubscribe {
  function writeQuery(query: Query, isRemoved: boolean): Promise<void> {
    const key = getKeyPrefix(userId) + query.queryHash;
    if (isRemoved || query.state.data === undefined) return storage.removeItem(key);
    const state = dehydrate(queryClient, { shouldDehydrateQuery: other => other === query });
    return storage.setItem(key, JSON.stringify(state));
  }

  return queryClient.getQueryCache().subscribe(event => {
    const query = event.query as Query;
    const isRemoved = event.type === 'removed';
    const hasNewData =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (query.meta?.isPersisted && (isRemoved || hasNewData)) {
      // The cache is a copy of server data, so a failed write, such as on a full disk, loses nothing.
      writeQuery(query, isRemoved).catch(() => undefined);
    }
  });
}

export function clearPersistedQueries(storage: KeyValueStorage): Promise<void> {
  return removeByPrefix(storage, CACHE_KEY_PREFIX);
}
