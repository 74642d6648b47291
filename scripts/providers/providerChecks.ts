import { formatCount } from '@domain/format/numbers';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { formatHeadline, summarizePayload } from '@domain/snapshots/summary';
import type { Environment } from '@functions/core/settings';
import { DETECTION_FEEDS, fetchDetections } from '@functions/providers/firms/fetchDetections';
import { fetchNhdWater } from '@functions/providers/nhd/fetchNhdWater';
import { fetchNlcdCover } from '@functions/providers/nlcd/fetchNlcdCover';
import { fetchAirQuality } from '@functions/providers/openMeteo/fetchAirQuality';
import { fetchOsmWater } from '@functions/providers/overpass/fetchOsmWater';
import { fetchClimate, fetchSolar } from '@functions/providers/power/climatology';
import { fetchRainfall } from '@functions/providers/power/rainfall';
import type { ProviderContext } from '@functions/providers/providerContext';
import { fetchVegetation } from '@functions/providers/rap/fetchVegetation';
import { resolveRegion } from '@functions/providers/region/resolveRegion';
import { findEcoregion } from '@functions/providers/resolve/findEcoregion';
import { fetchSoil } from '@functions/providers/soilDataAccess/fetchSoil';
import { fetchTerrain } from '@functions/providers/terrainTiles/fetchTerrain';
import { createSourceSignal } from '@functions/providers/timeouts';
import { fetchDroughtLevel } from '@functions/providers/usdm/fetchDroughtLevel';
import { fetchNationalIncidents } from '@functions/providers/wfigs/nationalIncidents';
import { fetchWorldCover } from '@functions/providers/worldCover/fetchWorldCover';
import { DATA_SOURCES, type DataSource } from '@functions/snapshots/sources/dataSources';

import { KONZA_PARCEL, NJORO_PARCEL } from './knownParcels';
import { createUncachedContext } from './uncachedContext';

/** Describes the value that one provider returned, or returns null when it had none. */
type ProviderCheck = (context: ProviderContext, signal: AbortSignal) => Promise<string | null>;

interface CheckResult {
  provider: string;
  isOk: boolean;
  /** The value that was read, or the cause of the failure. */
  detail: string;
  durationMs: number;
}

function createCardCheck<Kind extends SnapshotKind>(
  kind: Kind,
  fetchObservation: DataSource<Kind>['fetchObservation'],
  parcel = KONZA_PARCEL,
): ProviderCheck {
  return async (context, signal) => {
    const observation = await fetchObservation(context, parcel, signal);
    return observation && formatHeadline(summarizePayload(kind, observation.payload, 'metric'));
  };
}

function createFeedCheck(feedName: keyof typeof DETECTION_FEEDS): ProviderCheck {
  return async (context, signal) => {
    const feed = DETECTION_FEEDS[feedName];
    const { detections } = await fetchDetections(context, feed, [-180, -90, 180, 90], signal);
    return formatCount(detections.length, 'detection');
  };
}

const CHECK_BY_PROVIDER: Record<string, ProviderCheck> = {
  RAP: createCardCheck('vegetation', fetchVegetation),
  'US Drought Monitor': createCardCheck('drought', fetchDroughtLevel),
  'NASA POWER rainfall': createCardCheck('drought', fetchRainfall, NJORO_PARCEL),
  'NASA POWER solar': createCardCheck('solar', fetchSolar),
  'NASA POWER climate': async (context, signal) => {
    const climate = await fetchClimate(context, KONZA_PARCEL, signal);
    return climate && `${climate.annualPrecipitationMm} mm a year`;
  },
  WFIGS: async (context, signal) =>
    formatCount((await fetchNationalIncidents(context, signal)).records.length, 'incident'),
  'FIRMS United States': createFeedCheck('unitedStates'),
  'FIRMS global': createFeedCheck('global'),
  'GBIF occurrences': createCardCheck('occurrences', DATA_SOURCES.occurrences[0].fetchObservation),
  'GBIF geocoder': async (context, signal) =>
    (await resolveRegion(context, KONZA_PARCEL.centroid, signal)).stateName,
  NLCD: createCardCheck('landcover', fetchNlcdCover),
  WorldCover: createCardCheck('landcover', fetchWorldCover, NJORO_PARCEL),
  'Open-Meteo': createCardCheck('air', fetchAirQuality),
  'Soil Data Access': createCardCheck('soil', fetchSoil),
  'NHDPlus HR': createCardCheck('water', fetchNhdWater),
  Overpass: createCardCheck('water', fetchOsmWater, NJORO_PARCEL),
  'Terrain Tiles': createCardCheck('terrain', fetchTerrain),
  RESOLVE: async (context, signal) =>
    (await findEcoregion(context, KONZA_PARCEL.centroid, signal))?.ecoregionName ?? null,
};

async function runCheck(check: ProviderCheck, context: ProviderContext) {
  try {
    const detail = await check(context, createSourceSignal());
    return { isOk: detail !== null, detail: detail ?? 'No data for a parcel within its coverage' };
  } catch (error) {
    return { isOk: false, detail: error instanceof Error ? error.message : String(error) };
  }
}

/** Calls each land data provider in turn, through its production adapter and without the cache. */
export async function* runProviderChecks(environment: Environment): AsyncGenerator<CheckResult> {
  const context = createUncachedContext(environment);
  for (const [provider, check] of Object.entries(CHECK_BY_PROVIDER)) {
    const startMs = Date.now();
    const outcome = await runCheck(check, context);
    yield { provider, ...outcome, durationMs: Date.now() - startMs };
  }
}
