export const FIELD_LIST_QUERY_KEY = ['fields'] as const;
export const FIELD_QUERY_KEY_ROOT = 'field';
const USER_QUERY_KEY_ROOT = 'user';
const SPECIES_DESCRIPTION_QUERY_KEY_ROOT = 'speciesDescription';

/** The persisted queries whose number `evictLookups` bounds. */
export const LOOKUP_QUERY_KEY_ROOTS = [USER_QUERY_KEY_ROOT, SPECIES_DESCRIPTION_QUERY_KEY_ROOT];

/** The prefix of every query about one field. Those queries are removed when access ends. */
export function getFieldQueryKey(fieldId: string) {
  return [FIELD_QUERY_KEY_ROOT, fieldId] as const;
}

export function getUserQueryKey(userId: string) {
  return [USER_QUERY_KEY_ROOT, userId] as const;
}

export function getSpeciesDescriptionQueryKey(scientificName: string) {
  return [SPECIES_DESCRIPTION_QUERY_KEY_ROOT, scientificName] as const;
}
