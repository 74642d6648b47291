import type { RegisterListing } from '@domain/species/nativeStatus';
import { normalizeSearchText } from '@domain/text';

import { US_REGISTER_KEYS, type RegisterEntry } from '../providers/gbif/invasiveRegisters';
import type { Region } from '../providers/region/resolveRegion';

const US_REGISTER_KEY_BY_STATE: Record<string, string> = {
  Alaska: US_REGISTER_KEYS.alaska,
  Hawaii: US_REGISTER_KEYS.hawaii,
};

/** The United States registers leave out Puerto Rico, so absence from them means nothing there. */
export function hasRegister(region: Region): boolean {
  return region.countryCode !== 'PR';
}

// The register of an island carries its country's code, as that of Gran Canaria does Spain's.
function coversRegion({ locality }: RegisterEntry, region: Region): boolean {
  const names = [region.countryName, region.stateName, region.botanicalRegion?.name];
  return (
    locality === null ||
    names.some(name => name && normalizeSearchText(name) === normalizeSearchText(locality))
  );
}

/** Selects the members of `entries` that belong to the register of `region`. */
export function selectListings(entries: RegisterEntry[], region: Region): RegisterListing[] {
  if (region.countryCode === 'US') {
    const key = US_REGISTER_KEY_BY_STATE[region.stateName ?? ''] ?? US_REGISTER_KEYS.contiguous;
    return entries
      .filter(entry => entry.datasetKey === key)
      .map(entry => ({ isInvasive: entry.isInvasive, isPartial: entry.isSubspecies }));
  }
  return entries
    .filter(entry => entry.countryCode === region.countryCode)
    .map(entry => ({
      isInvasive: entry.isInvasive,
      isPartial: entry.isSubspecies || !coversRegion(entry, region),
    }));
}
