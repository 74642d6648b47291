import type { QueryClient } from '@tanstack/react-query';

import { FIELD_LIST_QUERY_KEY } from '@/api/queryKeys';
import type { Field } from '@domain/fields/field';

/** Removes a field that the user has lost access to, without waiting for the list's listener. */
export function removeCachedField(queryClient: QueryClient, fieldId: string): void {
  queryClient.setQueryData<Field[]>(FIELD_LIST_QUERY_KEY, fields =>
    fields?.filter(field => field.id !== fieldId),
  );
}
