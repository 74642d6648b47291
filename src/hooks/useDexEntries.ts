import { useQueryClient } from '@tanstack/react-query';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';

import { createQuerySource } from '@/api/firestoreReads';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { dexEntrySchema, type DexEntry } from '@domain/dex/dexEntry';

import { useAccount } from './useAccount';
import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';
import { useCurrentUser } from './useUser';

const DEX_QUERY_KEY = ['dexEntries'];

function useDexCollection() {
  return collection(useBackend().firestore, 'users', useAccount().userId, 'dexEntries');
}

/** The user's whole Field Dex, unordered. Counts, search and "seen" marks need every entry. */
export function useDexEntries() {
  const source = createQuerySource(useDexCollection(), dexEntrySchema);
  return useLiveQuery({ queryKey: DEX_QUERY_KEY, source });
}

/** The `entryCount` entries that were most recently first seen. */
export function useNewestDexEntries(entryCount: number) {
  const newestEntries = query(
    useDexCollection(),
    orderBy('firstSeenAt', 'desc'),
    limit(entryCount),
  );
  return useLiveQuery({
    queryKey: [...DEX_QUERY_KEY, 'newest', entryCount],
    source: createQuerySource(newestEntries, dexEntrySchema),
  });
}

/** Downloads the whole Field Dex for offline use, but only when its cached size is out of date. */
export function useOfflineDex(): void {
  const queryClient = useQueryClient();
  const { speciesCount } = useCurrentUser();
  const source = createQuerySource(useDexCollection(), dexEntrySchema);

  const prefetchEntries = useEffectEvent(() =>
    queryClient.prefetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: DEX_QUERY_KEY,
      queryFn: source.fetch,
      staleTime: 0,
    }),
  );
  useEffect(() => {
    const cachedCount = queryClient.getQueryData<DexEntry[]>(DEX_QUERY_KEY)?.length;
    if (cachedCount !== speciesCount) void prefetchEntries();
  }, [queryClient, speciesCount]);
}
