import type { DexEntry } from './dexEntry';

interface DexReader {
  /** Fetches the `entryCount` entries that were most recently first seen. */
  fetchNewest: (entryCount: number) => Promise<DexEntry[]>;
  fetchAll: () => Promise<DexEntry[]>;
}

/**
 * Returns a Field Dex of `speciesCount` entries. When the newest ones are all that `cachedEntries`
 * lacks, no other entry is read.
 */
export async function updateCachedDex(
  cachedEntries: readonly DexEntry[],
  speciesCount: number,
  { fetchNewest, fetchAll }: DexReader,
): Promise<DexEntry[]> {
  const missingCount = speciesCount - cachedEntries.length;
  if (missingCount <= 0) return fetchAll();

  // The extra entry detects an addition that a deletion has cancelled out of `speciesCount`.
  const newestEntries = await fetchNewest(missingCount + 1);
  const entryByName = new Map(
    [...cachedEntries, ...newestEntries].map(entry => [entry.species.scientificName, entry]),
  );
  return entryByName.size === speciesCount ? [...entryByName.values()] : fetchAll();
}
