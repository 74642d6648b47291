import { z } from 'zod';

import { isPhoto, type Sighting } from '../journal/record';
import { zonedTimeSchema } from '../journal/zonedTime';
import { regionalStatusSchema, speciesSummarySchema } from '../species/species';

/** `users/{userId}/dexEntries/{getDexEntryId(scientificName)}`, derived from the user's sightings. */
export const dexEntrySchema = z.object({
  species: speciesSummarySchema,
  /** The status where the species was first seen. */
  regionalStatus: regionalStatusSchema,
  firstSightingId: z.string(),
  firstSeenAt: zonedTimeSchema,
  /** The earliest photo of the species; null when the user has only recordings of it. */
  photoMediaId: z.string().nullable(),
});
export type DexEntry = z.infer<typeof dexEntrySchema>;

/** The id derives from the canonical name, because a taxon key can change between checklists. */
export function getDexEntryId(scientificName: string): string {
  return encodeURIComponent(scientificName.toLowerCase().replaceAll(' ', '_'));
}

/** Returns the entry for `sightings` of one species; null when there are none. */
export function buildDexEntry(sightings: readonly Sighting[]): DexEntry | null {
  const oldestFirst = [...sightings].sort((first, second) => first.takenAtMs - second.takenAtMs);
  const [firstSighting] = oldestFirst;
  if (!firstSighting) return null;
  return {
    species: firstSighting.species,
    regionalStatus: firstSighting.regionalStatus,
    firstSightingId: firstSighting.id,
    firstSeenAt: firstSighting.takenAt,
    photoMediaId: oldestFirst.find(({ media }) => isPhoto(media))?.media.id ?? null,
  };
}
