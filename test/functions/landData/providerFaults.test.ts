import type { RequestHandler } from 'express';

import { encodeGeoTiff } from '@dev/services/landData/encodeGeoTiff';
import { sendByteRange } from '@dev/services/landData/sendByteRange';
import { encodeTerrainTile } from '@dev/services/landData/terrain';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import type { Parcel } from '@functions/providers/parcel';
import { MONTHS } from '@functions/providers/power/climatology';
import { soilRowSchema } from '@functions/providers/soilDataAccess/soilAverages';
import { fetchLandData } from '@functions/snapshots/fetchLandData';
import {
  createProviderContext,
  KONZA_PARCEL,
  NJORO_PARCEL,
  respondWith,
} from '@test/support/landProviders';
import { runWithLocalServer } from '@test/support/localServer';

/** The card that each adapter feeds, a parcel that selects it, and its address settings. */
const ADAPTERS = {
  RAP: ['vegetation', KONZA_PARCEL, 'RAP_BASE_URL'],
  USDM: ['drought', KONZA_PARCEL, 'USDM_LAYER_URL'],
  'POWER rainfall': ['drought', NJORO_PARCEL, 'POWER_BASE_URL'],
  'POWER solar': ['solar', KONZA_PARCEL, 'POWER_BASE_URL'],
  'POWER climate': ['ecoregion', KONZA_PARCEL, 'POWER_BASE_URL'],
  WFIGS: ['fire', KONZA_PARCEL, 'WFIGS_BASE_URL'],
  FIRMS: ['fire', NJORO_PARCEL, 'FIRMS_BASE_URL'],
  GBIF: ['occurrences', KONZA_PARCEL, 'GBIF_BASE_URL'],
  NLCD: ['landcover', KONZA_PARCEL, 'NLCD_WCS_URL', 'WORLDCOVER_BASE_URL'],
  WorldCover: ['landcover', NJORO_PARCEL, 'WORLDCOVER_BASE_URL'],
  'Open-Meteo': ['air', KONZA_PARCEL, 'OPEN_METEO_URL'],
  'Soil Data Access': ['soil', KONZA_PARCEL, 'SOIL_DATA_ACCESS_URL'],
  NHD: ['water', KONZA_PARCEL, 'NHD_BASE_URL'],
  Overpass: ['water', NJORO_PARCEL, 'OVERPASS_URL'],
  'Terrain Tiles': ['terrain', KONZA_PARCEL, 'TERRAIN_TILES_BASE_URL'],
  RESOLVE: ['ecoregion', KONZA_PARCEL, 'RESOLVE_LAYER_URL'],
} satisfies Record<string, [SnapshotKind, Parcel, ...string[]]>;
type AdapterName = keyof typeof ADAPTERS;

function fetchCard(name: AdapterName, handler: RequestHandler, controller = new AbortController()) {
  const [kind, parcel, ...settingNames] = ADAPTERS[name];
  return runWithLocalServer(handler, baseUrl => {
    const settings = Object.fromEntries(settingNames.map(settingName => [settingName, baseUrl]));
    return fetchLandData(createProviderContext(settings), kind, parcel, controller.signal);
  });
}

describe.each(Object.keys(ADAPTERS) as AdapterName[])('%s', name => {
  test('fails with timeout when the signal aborts before the response', async () => {
    const controller = new AbortController();

    const result = await fetchCard(name, () => controller.abort(), controller);

    expect(result).toMatchObject({ status: 'failed', error: { failureCause: 'timeout' } });
  });

  test.each<[string, string, RequestHandler]>([
    ['rate_limited', 'HTTP 429', respondWith('', 429)],
    ['provider_error', 'HTTP 500', respondWith('', 500)],
    ['invalid_response', 'an HTML body', respondWith('<html>\n<h1>Maintenance</h1>\n</html>')],
    ['invalid_response', 'an empty body', respondWith('')],
    ['unreachable', 'a dropped connection', request => request.socket.destroy()],
  ])('fails with %s on %s', async (failureCause, _fault, handler) => {
    const result = await fetchCard(name, handler);

    expect(result).toMatchObject({ status: 'failed', error: { failureCause } });
  });

  test('fails on an error inside HTTP 200', async () => {
    const result = await fetchCard(name, respondWith({ error: { code: 400, message: 'Invalid' } }));

    expect(result.status).toBe('failed');
  });
});

function respondWithRapRows(coverRows: unknown[][]) {
  const cover = [['year', 'AFG', 'PFG', 'SHR', 'TRE', 'LTR', 'BGR'], ...coverRows];
  return respondWith({ properties: { cover, production: [['year', 'HER']] } });
}

function respondWithPowerValues(values: Record<string, number>) {
  return respondWith({
    header: { range: '(January 2001 - December 2025)' },
    parameters: {
      ALLSKY_SFC_SW_DWN: { units: 'kW-hr/m^2/day' },
      PRECTOTCORR: { units: 'mm/day' },
      T2M: { units: 'C' },
    },
    properties: { parameter: { ALLSKY_SFC_SW_DWN: values, PRECTOTCORR: values, T2M: values } },
  });
}

function respondWithNodataRaster({ bounds }: Parcel): RequestHandler {
  const encodeNodata = (code: number) =>
    encodeGeoTiff({ bounds, width: 16, height: 16, tile: new Uint8Array(256).fill(code) });
  return (request, response) =>
    request.path.includes('WorldCover')
      ? sendByteRange(request, response, encodeNodata(0))
      : response.send(encodeNodata(250));
}

function respondWithOverpassBody(fields: object) {
  const osm3s = { timestamp_osm_base: '2027-01-01T00:00:00Z' };
  return respondWith({ osm3s, elements: [], ...fields });
}

const FILL_MEANS = Object.fromEntries([...MONTHS, 'ANN'].map(month => [month, -999]));
const NULL_AIR_QUALITY = {
  utc_offset_seconds: 0,
  current: { time: '2027-01-01T00:00', us_aqi: null },
};
const NO_FEATURES = respondWith({ type: 'FeatureCollection', features: [] });
const OPEN_WATER_TABLE = [
  soilRowSchema.keyof().options,
  ['1', 'Water', '5', '2', '100', ...Array<null>(7).fill(null)],
];

test.each<[AdapterName, string, RequestHandler]>([
  ['RAP', 'unavailable', respondWithRapRows([[2025, -99, -99, -99, null, -99, -99]])],
  ['POWER rainfall', 'unavailable', respondWithPowerValues({ 20261231: -999 })],
  ['POWER solar', 'unavailable', respondWithPowerValues(FILL_MEANS)],
  ['POWER climate', 'failed', respondWithPowerValues(FILL_MEANS)],
  ['NLCD', 'unavailable', respondWithNodataRaster(KONZA_PARCEL)],
  ['WorldCover', 'unavailable', respondWithNodataRaster(NJORO_PARCEL)],
  ['Open-Meteo', 'failed', respondWith(NULL_AIR_QUALITY)],
  ['Soil Data Access', 'unavailable', respondWith({ Table: OPEN_WATER_TABLE })],
  ['Terrain Tiles', 'unavailable', respondWith(encodeTerrainTile(() => -32_768))],
  ['USDM', 'failed', respondWith({ features: [{ properties: { DM: null, MapDate: 1 } }] })],
])('nodata from %s is %s', async (name, expectedStatus, handler) => {
  expect((await fetchCard(name, handler)).status).toBe(expectedStatus);
});

test.each<[AdapterName, string, RequestHandler]>([
  ['RAP', 'unavailable', respondWithRapRows([])],
  ['USDM', 'failed', NO_FEATURES],
  ['POWER rainfall', 'failed', respondWithPowerValues({})],
  ['POWER solar', 'failed', respondWithPowerValues({})],
  ['POWER climate', 'failed', respondWithPowerValues({})],
  ['WFIGS', 'failed', NO_FEATURES],
  ['FIRMS', 'failed', respondWith('latitude,longitude,acq_date,acq_time,frp\n')],
  ['NLCD', 'failed', respondWith('', 404)],
  ['WorldCover', 'unavailable', respondWith('', 404)],
  ['Open-Meteo', 'failed', respondWith({ utc_offset_seconds: 0 })],
  ['Soil Data Access', 'unavailable', respondWith({})],
  ['NHD', 'ok', NO_FEATURES],
  ['Overpass', 'ok', respondWithOverpassBody({})],
  ['Terrain Tiles', 'failed', respondWith('', 404)],
  ['RESOLVE', 'unavailable', NO_FEATURES],
])('an empty result from %s is %s', async (name, expectedStatus, handler) => {
  expect((await fetchCard(name, handler)).status).toBe(expectedStatus);
});

test('an ArcGIS quota error inside HTTP 200 is rate_limited', async () => {
  const result = await fetchCard('USDM', respondWith({ error: { code: 429, message: 'Quota' } }));

  expect(result).toMatchObject({ error: { failureCause: 'rate_limited' } });
});

test('an Overpass runtime error inside HTTP 200 is a failure, not an absence of streams', async () => {
  const handler = respondWithOverpassBody({ remark: 'runtime error: Query ran out of memory' });

  expect((await fetchCard('Overpass', handler)).status).toBe('failed');
});
