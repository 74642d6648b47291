import { hashKey, type QueryClient } from '@tanstack/react-query';

import { getUserQueryKey, LOOKUP_QUERY_KEY_ROOTS } from '@/api/queryKeys';

const MAX_LOOKUP_COUNT = 200;

/**
 * Lookups accumulate as the user browses, and each start restores them all. Keeps the newest
 * `MAX_LOOKUP_COUNT` of each kind, and the profile of `userId`, which an offline start needs.
 */
export function evictLookups(queryClient: QueryClient, userId: string): void {
  const queryCache = queryClient.getQueryCache();
  const ownProfileHash = hashKey(getUserQueryKey(userId));

  for (const keyRoot of LOOKUP_QUERY_KEY_ROOTS) {
    queryCache
      .findAll({ queryKey: [keyRoot], predicate: query => query.queryHash !== ownProfileHash })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_LOOKUP_COUNT)
      .forEach(query => queryCache.remove(query));
  }
}
