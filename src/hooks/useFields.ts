import { collection, orderBy, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { FIELD_LIST_QUERY_KEY } from '@/api/queryKeys';
import { fieldSchema, type Field } from '@domain/fields/field';

import { createRequiredContext } from './createRequiredContext';
import { useAccount } from './useAccount';
import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

/** The query of the user's own and shared fields, newest first. */
export function useFieldsQuery() {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const memberFields = query(
    collection(firestore, 'fields'),
    where('memberIds', 'array-contains', userId),
    orderBy('createdAtMs', 'desc'),
  );
  return useLiveQuery({
    queryKey: FIELD_LIST_QUERY_KEY,
    source: createQuerySource(memberFields, fieldSchema),
  });
}

/** The data of `useFieldsQuery` without another listener; empty until it has loaded. */
export const [FieldsContext, useFields] = createRequiredContext<readonly Field[]>('FieldsContext');

/** Returns null when `fieldId` is null, or when the field is deleted or no longer shared. */
export function useField(fieldId: string | null | undefined): Field | null {
  return useFields().find(field => field.id === fieldId) ?? null;
}
