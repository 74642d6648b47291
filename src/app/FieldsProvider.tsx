import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { FIELD_QUERY_KEY_ROOT } from '@/api/queryKeys';
import { FieldsContext, useFieldsQuery } from '@/hooks/useFields';
import type { Field } from '@domain/fields/field';

const NO_FIELDS: Field[] = [];

/** Provides the user's fields, and clears the cached data of each field that leaves the list. */
export function FieldsProvider({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const fields = useFieldsQuery().data;

  useEffect(() => {
    if (!fields) return;
    const fieldIds = new Set<unknown>(fields.map(field => field.id));
    queryClient.removeQueries({
      queryKey: [FIELD_QUERY_KEY_ROOT],
      predicate: ({ queryKey: [, fieldId] }) => !fieldIds.has(fieldId),
    });
  }, [fields, queryClient]);

  return <FieldsContext value={fields ?? NO_FIELDS}>{children}</FieldsContext>;
}
