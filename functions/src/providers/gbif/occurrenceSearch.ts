import { z } from 'zod';

import { RECORD_WINDOW_YEARS } from '@domain/species/nearbySpecies';

import type { ProviderContext } from '../providerContext';
import { COL_CHECKLIST_KEY, fetchGbif, getGbifSettings } from './gbifClient';
import type { SearchArea } from './searchArea';

const FACET_PAGE_SIZE = 10_000;

/** Omits fossils, zoo and garden collections, and DNA samples. */
const WILD_RECORD_TYPES = [
  'HUMAN_OBSERVATION',
  'OBSERVATION',
  'MACHINE_OBSERVATION',
  'PRESERVED_SPECIMEN',
  'OCCURRENCE',
];
const COMMERCIAL_LICENSES = ['CC0_1_0', 'CC_BY_4_0'];

const facetBucketSchema = z.object({ name: z.string(), count: z.number() });
type FacetBucket = z.infer<typeof facetBucketSchema>;

const facetResponseSchema = z
  .object({ count: z.number(), facets: z.array(z.object({ counts: z.array(facetBucketSchema) })) })
  .refine(({ count, facets }) => count === 0 || facets.length > 0, 'records without a facet');

/** Searches the records of presence. GBIF reads the values of a repeated parameter as "or". */
export function searchOccurrences<Schema extends z.ZodType>(
  context: ProviderContext,
  parameters: Record<string, string | number | string[]>,
  schema: Schema,
  signal: AbortSignal,
): Promise<z.output<Schema>> {
  const license = getGbifSettings(context).GBIF_EXCLUDE_NONCOMMERCIAL ? COMMERCIAL_LICENSES : [];
  const query = new URLSearchParams({
    checklistKey: COL_CHECKLIST_KEY,
    occurrenceStatus: 'PRESENT',
  });
  for (const [name, values] of Object.entries({ license, ...parameters })) {
    for (const value of [values].flat()) query.append(name, String(value));
  }
  return fetchGbif(context, { path: '/v1/occurrence/search', query, signal }, schema);
}

/** Counts the recent wild records that match `filter` for each value of `facet`, largest first. */
async function fetchFacet(
  context: ProviderContext,
  facet: 'speciesKey' | 'month',
  filter: SearchArea & { speciesKey?: string },
  signal: AbortSignal,
): Promise<FacetBucket[]> {
  const currentYear = new Date(context.getNowMs()).getUTCFullYear();
  const parameters = {
    ...filter,
    basisOfRecord: WILD_RECORD_TYPES,
    hasGeospatialIssue: 'false',
    year: `${currentYear - RECORD_WINDOW_YEARS},${currentYear}`,
    limit: 0,
    facet,
    facetLimit: FACET_PAGE_SIZE,
  };

  const buckets: FacetBucket[] = [];
  let pageBuckets: FacetBucket[];
  do {
    const pageParameters = { ...parameters, facetOffset: buckets.length };
    const page = await searchOccurrences(context, pageParameters, facetResponseSchema, signal);
    pageBuckets = page.facets[0]?.counts ?? [];
    buckets.push(...pageBuckets);
  } while (pageBuckets.length === FACET_PAGE_SIZE);
  return buckets;
}

export async function countRecordsBySpecies(
  context: ProviderContext,
  area: SearchArea,
  signal: AbortSignal,
): Promise<{ speciesId: string; recordCount: number }[]> {
  const buckets = await fetchFacet(context, 'speciesKey', area, signal);
  return buckets.map(({ name, count }) => ({ speciesId: name, recordCount: count }));
}

/** Returns twelve counts, January first. */
export async function countRecordsByMonth(
  context: ProviderContext,
  speciesId: string,
  area: SearchArea,
  signal: AbortSignal,
): Promise<number[]> {
  const buckets = await fetchFacet(context, 'month', { ...area, speciesKey: speciesId }, signal);
  const countByMonth = new Map(buckets.map(({ name, count }) => [Number(name), count]));
  return Array.from({ length: 12 }, (_, monthIndex) => countByMonth.get(monthIndex + 1) ?? 0);
}
