import type { SnapshotKind } from '@domain/snapshots/payloads';

import { fetchNhdWater } from '../../providers/nhd/fetchNhdWater';
import { fetchNlcdCover } from '../../providers/nlcd/fetchNlcdCover';
import { fetchAirQuality } from '../../providers/openMeteo/fetchAirQuality';
import { fetchOsmWater } from '../../providers/overpass/fetchOsmWater';
import type { Observation, Parcel } from '../../providers/parcel';
import { fetchSolar } from '../../providers/power/climatology';
import { fetchRainfall } from '../../providers/power/rainfall';
import type { ProviderContext } from '../../providers/providerContext';
import { fetchVegetation } from '../../providers/rap/fetchVegetation';
import type { Territory } from '../../providers/region/territory';
import { fetchSoil } from '../../providers/soilDataAccess/fetchSoil';
import { fetchTerrain } from '../../providers/terrainTiles/fetchTerrain';
import { fetchDroughtLevel } from '../../providers/usdm/fetchDroughtLevel';
import { fetchWorldCover } from '../../providers/worldCover/fetchWorldCover';
import { fetchOccurrences } from '../../species/occurrences';
import { fetchEcoregion } from './fetchEcoregion';
import { fetchFire } from './fetchFire';

export interface DataSource<Kind extends SnapshotKind = SnapshotKind> {
  /** Displayed on the card. */
  name: string;
  territories: Territory[];
  /** Returns null when the source has no data for `parcel`. Throws `ProviderError` on failure. */
  fetchObservation: (
    context: ProviderContext,
    parcel: Parcel,
    signal: AbortSignal,
  ) => Promise<Observation<Kind> | null>;
  /** Used when this source fails, is slow or has no data. */
  fallback?: DataSource<Kind>;
}

const UNITED_STATES: Territory[] = ['contiguous_us', 'alaska', 'hawaii', 'puerto_rico'];
const WORLDWIDE: Territory[] = [...UNITED_STATES, 'other'];

const WORLDCOVER: DataSource<'landcover'> = {
  name: 'ESA WorldCover',
  territories: WORLDWIDE,
  fetchObservation: fetchWorldCover,
};

/** A field uses the first source of each kind that covers its territory. */
export const DATA_SOURCES: { [Kind in SnapshotKind]: [DataSource<Kind>, ...DataSource<Kind>[]] } = {
  vegetation: [
    {
      name: 'Rangeland Analysis Platform',
      territories: ['contiguous_us'],
      fetchObservation: fetchVegetation,
    },
  ],
  drought: [
    {
      name: 'U.S. Drought Monitor',
      territories: UNITED_STATES,
      fetchObservation: fetchDroughtLevel,
    },
    { name: 'NASA POWER', territories: WORLDWIDE, fetchObservation: fetchRainfall },
  ],
  fire: [
    { name: 'NIFC, NASA FIRMS', territories: UNITED_STATES, fetchObservation: fetchFire },
    { name: 'NASA FIRMS', territories: WORLDWIDE, fetchObservation: fetchFire },
  ],
  occurrences: [
    {
      name: 'GBIF',
      territories: WORLDWIDE,
      fetchObservation: async (context, { polygon }, signal) => ({
        payload: await fetchOccurrences(context, polygon, signal),
        observedAtMs: context.getNowMs(),
      }),
    },
  ],
  landcover: [
    {
      name: 'USGS National Land Cover',
      territories: ['contiguous_us'],
      fetchObservation: fetchNlcdCover,
      fallback: WORLDCOVER,
    },
    WORLDCOVER,
  ],
  solar: [{ name: 'NASA POWER', territories: WORLDWIDE, fetchObservation: fetchSolar }],
  air: [{ name: 'Open-Meteo, CAMS', territories: WORLDWIDE, fetchObservation: fetchAirQuality }],
  soil: [{ name: 'USDA soil survey', territories: UNITED_STATES, fetchObservation: fetchSoil }],
  water: [
    // NHDPlus HR covers only parts of Alaska.
    {
      name: 'USGS hydrography',
      territories: ['contiguous_us', 'hawaii', 'puerto_rico'],
      fetchObservation: fetchNhdWater,
    },
    { name: 'OpenStreetMap', territories: WORLDWIDE, fetchObservation: fetchOsmWater },
  ],
  terrain: [{ name: 'Terrain Tiles', territories: WORLDWIDE, fetchObservation: fetchTerrain }],
  ecoregion: [
    { name: 'RESOLVE Ecoregions', territories: WORLDWIDE, fetchObservation: fetchEcoregion },
  ],
};
