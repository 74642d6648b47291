import { doc } from 'firebase/firestore';

import { createDocumentSource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getPlanPath, planSchema } from '@domain/plan/plan';

export function getPlanQueryKey(fieldId: string) {
  return [...getFieldQueryKey(fieldId), 'plan'];
}

/** The stored plan; the data is null until the owner makes one. */
export function usePlan(fieldId: string) {
  const { firestore } = useBackend();
  return useLiveQuery({
    queryKey: getPlanQueryKey(fieldId),
    source: createDocumentSource(doc(firestore, getPlanPath(fieldId)), planSchema),
  });
}
