import type { QueryClient } from '@tanstack/react-query';

import { FIELD_LIST_QUERY_KEY } from '@/api/queryKeys';
import type { Field } from '@domain/fields/field';

/** Shows a saved field at once: the function's response can precede the listener's update. */
export function cacheField(queryClient: QueryClient, field: Field): void {
  queryClient.setQueryData<Field[]>(FIELD_LIST_QUERY_KEY, (fields = []) =>
    fields.some(({ id }) => id === field.id)
      ? fields.map(cachedField => (cachedField.id === field.id ? field : cachedField))
      : [field, ...fields],
  );
}
