import { z } from 'zod';

import { selectCommonName } from '@domain/species/speciesNames';

import type { ProviderContext } from '../providerContext';
import {
  BACKBONE_CHECKLIST_KEY,
  fetchGbif,
  getTaxonPath,
  readThroughTaxonCache,
} from './gbifClient';

const SEARCH_RESULT_LIMIT = 30;

/** Parses `vernacularNames` to the English names, preferred ones first. */
const englishNamesSchema = z
  .array(
    z.object({
      vernacularName: z.string(),
      language: z.string().optional(),
      preferredName: z.boolean().default(false),
    }),
  )
  .default([])
  .transform(names =>
    names
      .filter(({ language }) => language === 'eng' || language === 'en')
      .sort((first, second) => Number(second.preferredName) - Number(first.preferredName))
      .map(({ vernacularName }) => vernacularName.trim()),
  );

const taxonInfoSchema = z.object({ taxonID: z.string(), vernacularNames: englishNamesSchema });

const searchResponseSchema = z.object({
  results: z.array(
    z.object({ canonicalName: z.string().optional(), vernacularNames: englishNamesSchema }),
  ),
});

const searchResultsSchema = z.array(
  z.object({ scientificName: z.string(), commonNames: z.array(z.string()) }),
);

export function findCommonName(
  context: ProviderContext,
  speciesId: string,
  signal: AbortSignal,
): Promise<string | null> {
  const request = { path: `${getTaxonPath(context, speciesId)}/info`, signal };
  return readThroughTaxonCache(context, request.path, z.string().nullable(), async () => {
    const { vernacularNames } = await fetchGbif(context, request, taxonInfoSchema);
    return selectCommonName(vernacularNames);
  });
}

/** Returns the species that have a common name like `text`, most relevant first. */
export function searchByCommonName(
  context: ProviderContext,
  text: string,
  signal: AbortSignal,
): Promise<z.infer<typeof searchResultsSchema>> {
  const query = new URLSearchParams({
    q: text,
    qField: 'VERNACULAR',
    rank: 'SPECIES',
    status: 'ACCEPTED',
    datasetKey: BACKBONE_CHECKLIST_KEY,
    limit: String(SEARCH_RESULT_LIMIT),
  });
  return readThroughTaxonCache(context, `search/${text}`, searchResultsSchema, async () => {
    const request = { path: '/v1/species/search', query, signal };
    const { results } = await fetchGbif(context, request, searchResponseSchema);
    return results.flatMap(({ canonicalName, vernacularNames }) =>
      canonicalName ? [{ scientificName: canonicalName, commonNames: vernacularNames }] : [],
    );
  });
}
