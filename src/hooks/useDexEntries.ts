import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';

import { createQuerySource } from '@/api/firestoreReads';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { updateCachedDex } from '@domain/dex/cachedDex';
import { dexEntrySchema, getDexEntryId, type DexEntry } from '@domain/dex/dexEntry';
import type { SpeciesSummary } from '@domain/species/species';

import { useAccount } from './useAccount';
import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';
import { useCurrentUser } from './useUser';

const DEX_QUERY_KEY = ['dexEntries'];
const NEWEST_FIRST = orderBy('firstSeenAt', 'desc');
/** Firestore's limit for the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

function useDexSourceFactory() {
  const entries = collection(useBackend().firestore, 'users', useAccount().userId, 'dexEntries');
  return (...constraints: QueryConstraint[]) =>
    createQuerySource(query(entries, ...constraints), dexEntrySchema);
}

/** The user's whole Field Dex, unordered. It costs one read for each entry. */
export function useDexEntries() {
  const createSource = useDexSourceFactory();
  return useLiveQuery({ queryKey: DEX_QUERY_KEY, source: createSource() });
}

/** The `entryCount` entries that were most recently first seen. */
export function useNewestDexEntries(entryCount: number) {
  const createSource = useDexSourceFactory();
  return useLiveQuery({
    queryKey: [...DEX_QUERY_KEY, 'newest', entryCount],
    source: createSource(NEWEST_FIRST, limit(entryCount)),
  });
}

/** The Field Dex as it was last downloaded, without any read. */
export function useCachedDexEntries(): DexEntry[] | undefined {
  return useQueryClient().getQueryData<DexEntry[]>(DEX_QUERY_KEY);
}

/**
 * Returns a set that has the scientific name of each collected member of `species`, and reads only
 * their entries. Until they load, the cached Field Dex answers; without it the result is undefined.
 */
export function useCollectedNames(species: readonly SpeciesSummary[]): Set<string> | undefined {
  const createSource = useDexSourceFactory();
  const cachedEntries = useCachedDexEntries();
  const { speciesCount } = useCurrentUser();
  const entryIds = species.map(({ scientificName }) => getDexEntryId(scientificName));

  const { data: entries = cachedEntries } = useQuery({
    // `speciesCount` is live, so a collected or removed species starts a new fetch.
    queryKey: [...DEX_QUERY_KEY, 'byId', entryIds, speciesCount],
    async queryFn() {
      const fetches = [];
      for (let offset = 0; offset < entryIds.length; offset += MAX_IDS_PER_QUERY) {
        const batchIds = entryIds.slice(offset, offset + MAX_IDS_PER_QUERY);
        fetches.push(createSource(where(documentId(), 'in', batchIds)).fetch());
      }
      return (await Promise.all(fetches)).flat();
    },
    enabled: speciesCount > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  if (speciesCount === 0) return new Set();
  return entries && new Set(entries.map(entry => entry.species.scientificName));
}

/** Updates the Field Dex that is cached for offline use, whenever its size is out of date. */
export function useOfflineDex(): void {
  const queryClient = useQueryClient();
  const { speciesCount } = useCurrentUser();
  const createSource = useDexSourceFactory();

  const prefetchEntries = useEffectEvent((cachedEntries: DexEntry[] = []) =>
    queryClient.prefetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: DEX_QUERY_KEY,
      queryFn: () =>
        updateCachedDex(cachedEntries, speciesCount, {
          fetchNewest: entryCount => createSource(NEWEST_FIRST, limit(entryCount)).fetch(),
          fetchAll: createSource().fetch,
        }),
      staleTime: 0,
    }),
  );
  useEffect(() => {
    const cachedEntries = queryClient.getQueryData<DexEntry[]>(DEX_QUERY_KEY);
    if (cachedEntries?.length !== speciesCount) void prefetchEntries(cachedEntries);
  }, [queryClient, speciesCount]);
}
