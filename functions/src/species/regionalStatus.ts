import { z } from 'zod';

import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { canPresumeNative, decideNativeStatus } from '@domain/species/nativeStatus';
import type { RegionalStatus, SpeciesSummary } from '@domain/species/species';
import { DAY_MS } from '@domain/time';

import { getGbifCacheKey } from '../providers/gbif/gbifClient';
import { listRegisterEntries } from '../providers/gbif/invasiveRegisters';
import { countRecordsBySpecies } from '../providers/gbif/occurrenceSearch';
import { getPlantRanges } from '../providers/gbif/plantRanges';
import { createCircleArea } from '../providers/gbif/searchArea';
import { readThroughCache } from '../providers/providerCache';
import type { ProviderContext } from '../providers/providerContext';
import { resolveRegion, type Region } from '../providers/region/resolveRegion';
import { hasRegister, selectListings } from './registerListings';

type SpeciesIdentity = Pick<SpeciesSummary, 'id' | 'scientificName' | 'group'>;
type StatusResolver = (species: SpeciesIdentity) => Promise<RegionalStatus>;

/** Wider than the nearby list, because rural areas have few records. */
const PRESENCE_RADIUS_METERS = 25_000;
const PRESENCE_MAX_AGE_MS = 30 * DAY_MS;

export const STATUS_WITHOUT_REGION: RegionalStatus = { nativeStatus: 'unknown', regionName: null };

function listRecordedSpeciesIds(context: ProviderContext, position: Position, signal: AbortSignal) {
  const area = createCircleArea(roundPosition(position, 1), PRESENCE_RADIUS_METERS);
  const policy = {
    key: getGbifCacheKey(context, `speciesIds/${JSON.stringify(area)}`),
    schema: z.array(z.string()),
    maxAgeMs: PRESENCE_MAX_AGE_MS,
  };
  return readThroughCache(context, policy, async () => {
    const recordCounts = await countRecordsBySpecies(context, area, signal);
    return recordCounts.map(({ speciesId }) => speciesId);
  });
}

/** Returns a resolver of native status at `position`. Its calls share the region and record lookups. */
export function createStatusResolver(
  context: ProviderContext,
  position: Position,
  signal: AbortSignal,
): StatusResolver {
  let regionLookup: Promise<Region> | undefined;
  let speciesIdsLookup: Promise<string[]> | undefined;

  async function isRecordedNearby(speciesId: string): Promise<boolean> {
    speciesIdsLookup ??= listRecordedSpeciesIds(context, position, signal);
    return (await speciesIdsLookup).includes(speciesId);
  }

  return async species => {
    regionLookup ??= resolveRegion(context, position, signal);
    const [region, entries, plantRanges] = await Promise.all([
      regionLookup,
      listRegisterEntries(context, species, signal),
      species.group === 'plants' ? getPlantRanges(context, species.scientificName, signal) : null,
    ]);
    const { countryCode, countryName, botanicalRegion } = region;
    if (countryCode === null) return STATUS_WITHOUT_REGION;

    const listings = selectListings(entries, region);
    const plantRange = plantRanges?.[botanicalRegion?.code ?? ''] ?? null;
    const isLikelyNative =
      canPresumeNative(species.group) &&
      hasRegister(region) &&
      listings.length === 0 &&
      (await isRecordedNearby(species.id));
    return {
      nativeStatus: isLikelyNative ? 'likely_native' : decideNativeStatus({ plantRange, listings }),
      regionName: botanicalRegion?.name ?? countryName,
    };
  };
}
