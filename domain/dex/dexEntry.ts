import { z } from 'zod';

import { zonedTimeSchema } from '../journal/zonedTime';
import { speciesSummarySchema } from '../species/species';

/** `users/{userId}/dexEntries/{getDexEntryId(scientificName)}`, derived from the user's sightings. */
export const dexEntrySchema = z.object({
  species: speciesSummarySchema,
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
