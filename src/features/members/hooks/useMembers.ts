import { collection, orderBy, query } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { memberSchema } from '@domain/members/member';

/** The active and invited members of a field, oldest first. */
export function useMembers(fieldId: string) {
  const { firestore } = useBackend();
  const members = query(
    collection(firestore, 'fields', fieldId, 'members'),
    orderBy('createdAtMs'),
  );
  return useLiveQuery({
    queryKey: [...getFieldQueryKey(fieldId), 'members'],
    source: createQuerySource(members, memberSchema),
  });
}
