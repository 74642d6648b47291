import { doc } from 'firebase/firestore';

import { createDocumentSource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import { getPlanPath, planSchema } from '@domain/plan/plan';

import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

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

/** Keeps the plan of `fieldId` in the persisted cache, so that the Plan screen opens offline. */
export function useOfflinePlan(fieldId: string): void {
  usePlan(fieldId);
}
