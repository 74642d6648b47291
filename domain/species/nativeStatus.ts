import type { RegionalStatus, SpeciesGroup } from './species';

export type NativeStatus = RegionalStatus['nativeStatus'];

/** A row of the region's register of introduced and invasive species (GRIIS). */
export interface RegisterListing {
  isInvasive: boolean;
  /** True when the row covers only a subspecies, or only a part of the country. */
  isPartial: boolean;
}

interface StatusEvidence {
  /** What the World Checklist of Vascular Plants (WCVP) states for the region. */
  plantRange: 'native' | 'introduced' | null;
  listings: readonly RegisterListing[];
}

/** Returns `unknown` without evidence, and when the two checklists contradict each other. */
export function decideNativeStatus({ plantRange, listings }: StatusEvidence): NativeStatus {
  if (plantRange === 'native') return listings.length === 0 ? 'native' : 'unknown';

  const isIntroducedPlant = plantRange === 'introduced';
  const applicableListings = listings.filter(listing => isIntroducedPlant || !listing.isPartial);
  if (applicableListings.some(listing => listing.isInvasive)) return 'invasive';
  return isIntroducedPlant || applicableListings.length > 0 ? 'introduced' : 'unknown';
}

/**
 * Returns true when absence from the register suggests that a member of `group` is native.
 * Fish and amphibians are often moved within a country, which a national register omits.
 */
export function canPresumeNative(group: SpeciesGroup): boolean {
  return group === 'birds' || group === 'mammals' || group === 'insects';
}
