import { z } from 'zod';

import type { ProviderContext } from '../providerContext';
import { fetchGbif, readThroughTaxonCache } from './gbifClient';

/** Kew's World Checklist of Vascular Plants. */
const WCVP_DATASET_KEY = 'f382f0ce-323a-4091-bb9f-add557f3a9a2';
/** Exceeds the 369 level 3 regions, so one page holds every range. */
const DISTRIBUTION_LIMIT = 1000;

const usagesSchema = z.object({
  results: z.array(
    z.object({
      key: z.number(),
      taxonomicStatus: z.string().optional(),
      acceptedKey: z.number().optional(),
    }),
  ),
});

const distributionsSchema = z.object({
  results: z.array(
    z
      .object({ locationId: z.string(), establishmentMeans: z.string(), status: z.string() })
      .partial(),
  ),
});

/** Keyed by WGSRPD level 3 code, such as `IOW`. */
const plantRangesSchema = z.record(z.string(), z.enum(['native', 'introduced']));
type PlantRanges = z.infer<typeof plantRangesSchema>;

/** Returns the key of the accepted name, or of the only plant that the name is a synonym of. */
async function findAcceptedKey(context: ProviderContext, name: string, signal: AbortSignal) {
  const query = new URLSearchParams({ datasetKey: WCVP_DATASET_KEY, name });
  const { results } = await fetchGbif(
    context,
    { path: '/v1/species', query, signal },
    usagesSchema,
  );
  const acceptedUsage = results.find(usage => usage.taxonomicStatus === 'ACCEPTED');
  if (acceptedUsage) return acceptedUsage.key;

  const [acceptedKey, ...otherKeys] = new Set(results.flatMap(usage => usage.acceptedKey ?? []));
  return otherKeys.length === 0 ? acceptedKey : undefined;
}

async function fetchPlantRanges(context: ProviderContext, name: string, signal: AbortSignal) {
  const ranges: PlantRanges = {};
  const acceptedKey = await findAcceptedKey(context, name, signal);
  if (acceptedKey === undefined) return ranges;

  const path = `/v1/species/${acceptedKey}/distributions`;
  const query = new URLSearchParams({ limit: String(DISTRIBUTION_LIMIT) });
  const { results } = await fetchGbif(context, { path, query, signal }, distributionsSchema);
  // A native row has no `establishmentMeans`.
  for (const { locationId = '', establishmentMeans = 'NATIVE', status = 'PRESENT' } of results) {
    const regionCode = /^TDWG:([A-Z]{3})$/.exec(locationId)?.[1];
    if (regionCode === undefined || status !== 'PRESENT') continue;
    if (establishmentMeans === 'NATIVE') ranges[regionCode] = 'native';
    if (establishmentMeans === 'INTRODUCED') ranges[regionCode] = 'introduced';
  }
  return ranges;
}

/** Returns where the plant is native and where it is introduced; empty when WCVP lacks it. */
export function getPlantRanges(
  context: ProviderContext,
  scientificName: string,
  signal: AbortSignal,
): Promise<PlantRanges> {
  return readThroughTaxonCache(context, `plantRanges/${scientificName}`, plantRangesSchema, () =>
    fetchPlantRanges(context, scientificName, signal),
  );
}
