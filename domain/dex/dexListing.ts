import { BADGES, type BadgeCode } from '../points/badges';
import { speciesGroupSchema, type SpeciesGroup } from '../species/species';
import { getCommonNameKey } from '../species/speciesNames';
import type { DexEntry } from './dexEntry';

const SPECIES_BADGE_CODES: BadgeCode[] = ['species_10', 'species_50'];

export interface DexFilter {
  /** Null selects every group. */
  group: SpeciesGroup | null;
  searchText: string;
}

/** Returns the `entries` that match the filter, most recently first seen first. */
export function filterDexEntries(
  entries: readonly DexEntry[],
  { group, searchText }: DexFilter,
): DexEntry[] {
  const searchKey = getCommonNameKey(searchText);
  const matchesSearch = (name: string | null) =>
    searchKey === '' || getCommonNameKey(name ?? '').includes(searchKey);
  return entries
    .filter(({ species }) => group === null || species.group === group)
    .filter(({ species }) => [species.commonName, species.scientificName].some(matchesSearch))
    .map(entry => ({ entry, firstSeenAtMs: Date.parse(entry.firstSeenAt) }))
    .sort((first, second) => second.firstSeenAtMs - first.firstSeenAtMs)
    .map(({ entry }) => entry);
}

/** Returns the number of `entries` in each group that has any. */
export function countEntriesByGroup(entries: readonly DexEntry[]) {
  return speciesGroupSchema.options
    .map(group => ({ group, count: entries.filter(entry => entry.species.group === group).length }))
    .filter(({ count }) => count > 0);
}

/** Returns the first species badge that `speciesCount` does not reach; null when it reaches all. */
export function findNextSpeciesBadge(speciesCount: number): BadgeCode | null {
  return SPECIES_BADGE_CODES.find(code => speciesCount < BADGES[code].threshold) ?? null;
}
