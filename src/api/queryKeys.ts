export const FIELD_LIST_QUERY_KEY = ['fields'] as const;
export const FIELD_QUERY_KEY_ROOT = 'field';

/** The prefix of every query about one field. Those queries are removed when access ends. */
export function getFieldQueryKey(fieldId: string) {
  return [FIELD_QUERY_KEY_ROOT, fieldId] as const;
}

export function getUserQueryKey(userId: string) {
  return ['user', userId] as const;
}
