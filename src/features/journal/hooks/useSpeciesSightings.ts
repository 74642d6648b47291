import { useAccount } from '@/hooks/useAccount';

import { useJournalItems } from './useJournalItems';

/** The user's sightings of one species, unsynced ones included, newest first. */
export function useSpeciesSightings(scientificName: string) {
  return useJournalItems({ userId: useAccount().userId, scientificName });
}
