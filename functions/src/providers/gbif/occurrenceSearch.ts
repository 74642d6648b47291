import { z } from 'zod';

import { RECORD_WINDOW_YEARS } from '@domain/species/nearbySpecies';

import type { ProviderContext } from '../providerContext';
import { COL_CHECKLIST_KEY, fetchGbif, getGbifSettings } from './gbifClient';
import type { SearchArea } from './searchArea';

interface RecordCount {
  speciesId: string;
  recordCount: number;
}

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

const facetResponseSchema = z
  .object({
    count: z.number(),
    facets: z.array(
      z.object({ counts: z.array(z.object({ name: z.string(), count: z.number() })) }),
    ),
  })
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

/** Counts the recent records of every species in `area`, most recorded first. */
export async function countRecordsBySpecies(
  context: ProviderContext,
  area: SearchArea,
  signal: AbortSignal,
): Promise<RecordCount[]> {
  const currentYear = new Date(context.getNowMs()).getUTCFullYear();
  const parameters = {
    ...area,
    basisOfRecord: WILD_RECORD_TYPES,
    hasGeospatialIssue: 'false',
    year: `${currentYear - RECORD_WINDOW_YEARS},${currentYear}`,
    limit: 0,
    facet: 'speciesKey',
    facetLimit: FACET_PAGE_SIZE,
  };

  const recordCounts: RecordCount[] = [];
  for (let facetOffset = 0; recordCounts.length === facetOffset; facetOffset += FACET_PAGE_SIZE) {
    const pageParameters = { ...parameters, facetOffset };
    const page = await searchOccurrences(context, pageParameters, facetResponseSchema, signal);
    for (const { name, count } of page.facets[0]?.counts ?? []) {
      recordCounts.push({ speciesId: name, recordCount: count });
    }
  }
  return recordCounts;
}
