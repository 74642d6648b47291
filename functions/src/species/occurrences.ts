import { z } from 'zod';

import type { Polygon } from '@domain/geo/polygon';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { NEARBY_SPECIES_RADIUS_METERS, summarizeOccurrences } from '@domain/species/nearbySpecies';
import { nearbySpeciesSchema, type NearbySpecies } from '@domain/species/species';
import { HOUR_MS, SECOND_MS } from '@domain/time';

import { getGbifCacheKey } from '../providers/gbif/gbifClient';
import { matchTaxa } from '../providers/gbif/nameMatch';
import { countRecordsBySpecies } from '../providers/gbif/occurrenceSearch';
import { createBufferArea, type SearchArea } from '../providers/gbif/searchArea';
import { ProviderError } from '../providers/http';
import { readThroughCache } from '../providers/providerCache';
import type { ProviderContext } from '../providers/providerContext';
import { limitSignal } from '../providers/timeouts';
import { loadSpeciesSummary } from './resolveSpecies';

const SPECIES_LIST_MAX_AGE_MS = 6 * HOUR_MS;
const COMMON_NAMES_TIMEOUT_MS = 3 * SECOND_MS;

async function fetchSpeciesInArea(context: ProviderContext, area: SearchArea, signal: AbortSignal) {
  const recordCounts = await countRecordsBySpecies(context, area, signal);
  const queries = recordCounts.map(({ speciesId }) => ({ usageKey: speciesId }));
  const taxa = await matchTaxa(context, queries, signal);

  // Two keys lead to one species when the taxonomy has merged them since GBIF indexed the records.
  const speciesById = new Map<string, NearbySpecies>();
  for (const [index, { recordCount }] of recordCounts.entries()) {
    const taxon = taxa[index];
    if (!taxon) continue;
    const { id, scientificName, group, conservationStatus } = taxon;
    speciesById.set(id, {
      id,
      scientificName,
      commonName: null,
      group,
      // Recent records contradict "extinct".
      conservationStatus: conservationStatus === 'EX' ? null : conservationStatus,
      recordCount: recordCount + (speciesById.get(id)?.recordCount ?? 0),
    });
  }
  if (speciesById.size === 0 && queries.length > 0) {
    throw new ProviderError('invalid_response', `GBIF matched 0 of ${queries.length} species keys`);
  }
  return [...speciesById.values()].sort((first, second) => second.recordCount - first.recordCount);
}

/** Returns every species recorded in `area`, most recorded first, without common names. */
export function listSpeciesInArea(
  context: ProviderContext,
  area: SearchArea,
  signal: AbortSignal,
): Promise<NearbySpecies[]> {
  const policy = {
    key: getGbifCacheKey(context, `speciesList/${JSON.stringify(area)}`),
    schema: z.array(nearbySpeciesSchema),
    maxAgeMs: SPECIES_LIST_MAX_AGE_MS,
  };
  return readThroughCache(context, policy, () => fetchSpeciesInArea(context, area, signal));
}

/** Returns the payload of the `occurrences` snapshot for the field that `polygon` outlines. */
export async function fetchOccurrences(
  context: ProviderContext,
  polygon: Polygon,
  signal: AbortSignal,
): Promise<PayloadByKind['occurrences']> {
  const area = createBufferArea(polygon, NEARBY_SPECIES_RADIUS_METERS);
  const payload = summarizeOccurrences(await listSpeciesInArea(context, area, signal));

  const namesSignal = limitSignal(signal, COMMON_NAMES_TIMEOUT_MS);
  const addCommonName = async (species: NearbySpecies) => ({
    ...species,
    ...(await loadSpeciesSummary(context, species, namesSignal)),
  });
  const [atRiskSpecies, commonSpecies] = await Promise.all([
    Promise.all(payload.atRiskSpecies.map(addCommonName)),
    Promise.all(payload.commonSpecies.map(addCommonName)),
  ]);
  return { ...payload, atRiskSpecies, commonSpecies };
}
