import { collection } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { dexEntrySchema } from '@domain/dex/dexEntry';

import { useAccount } from './useAccount';
import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

/** The user's whole Field Dex, unordered. Counts, search and "seen" marks need every entry. */
export function useDexEntries() {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  return useLiveQuery({
    queryKey: ['dexEntries'],
    source: createQuerySource(collection(firestore, 'users', userId, 'dexEntries'), dexEntrySchema),
  });
}
