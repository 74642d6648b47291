import { inspect } from 'node:util';

import { cross, range } from 'd3-array';
import type { RequestHandler } from 'express';

import { buildCollection } from '@dev/services/landData/arcgis';
import { fetchNhdWater } from '@functions/providers/nhd/fetchNhdWater';
import { fetchAirQuality } from '@functions/providers/openMeteo/fetchAirQuality';
import { fetchOsmWater } from '@functions/providers/overpass/fetchOsmWater';
import { fetchVegetation } from '@functions/providers/rap/fetchVegetation';
import { resolveRegion } from '@functions/providers/region/resolveRegion';
import { findEcoregion } from '@functions/providers/resolve/findEcoregion';
import { createSourceSignal } from '@functions/providers/timeouts';
import { fetchDroughtLevel } from '@functions/providers/usdm/fetchDroughtLevel';
import { fetchFire } from '@functions/snapshots/sources/fetchFire';
import {
  createProviderContext,
  KONZA_PARCEL,
  NJORO_PARCEL,
  respondByPath,
  respondWith,
  runAdapter,
} from '@test/support/landProviders';
import { runWithLocalServer } from '@test/support/localServer';

/** Responds with `matchBody` when the request body contains `text`, or else with `otherBody`. */
function respondByBody(text: string, matchBody: object, otherBody: object): RequestHandler {
  return (request, response) =>
    response.json(JSON.stringify(request.body).includes(text) ? matchBody : otherBody);
}

describe('USDM', () => {
  const buildMap = (...classes: number[]) =>
    buildCollection(classes.map(DM => ({ properties: { DM, MapDate: 1_798_529_400_000 } })));
  const fetchLevel = (handler: RequestHandler) =>
    runAdapter(fetchDroughtLevel, KONZA_PARCEL, 'USDM_LAYER_URL', handler);

  test.each([
    [[], 'none'],
    [[0], 'abnormally_dry'],
    [[1, 3, 2], 'extreme'],
  ])('classes %j give the level %s with the date of the map', async (classes, level) => {
    const observation = await fetchLevel(respondByBody('rings', buildMap(...classes), buildMap(4)));

    expect(observation).toMatchObject({ observedAtMs: 1_798_529_400_000, payload: { level } });
  });

  test.each([
    ['the collection', { exceededTransferLimit: true }],
    ['its properties', { properties: { exceededTransferLimit: true } }],
  ])('reads the next page when the transfer limit is flagged on %s', async (_location, flag) => {
    const handler = respondByBody('"resultOffset":"1"', buildMap(4), { ...buildMap(0), ...flag });

    expect((await fetchLevel(handler)).payload).toMatchObject({ level: 'exceptional' });
  });

  test('rejects a result of more than 10 pages', async () => {
    const handler = respondWith({ ...buildMap(0), exceededTransferLimit: true });

    await expect(fetchLevel(handler)).rejects.toThrow('more than 10 pages');
  });
});

test('RAP gives the newest published year when the history request times out', async () => {
  jest.spyOn(AbortSignal, 'any').mockReturnValueOnce(AbortSignal.abort());
  const year = new Date().getUTCFullYear() - 2;
  const cover = [
    ['year', 'AFG', 'PFG', 'SHR', 'TRE', 'LTR', 'BGR'],
    [year, 20, 70, 5, 10, 2, 1],
  ];
  const production = [
    ['year', 'HER'],
    [year, 1000],
  ];

  const observation = await runAdapter(
    fetchVegetation,
    KONZA_PARCEL,
    'RAP_BASE_URL',
    (request, response) => {
      const body = JSON.stringify(request.body);
      if (body.includes(`"year":${year}`)) response.json({ properties: { cover, production } });
      else response.sendStatus(500);
    },
  );

  expect(observation?.payload.history).toEqual([
    { year, totalCoverPercent: 100, forageKgPerHa: 1121 },
  ]);
});

test('RESOLVE searches around a point that lies off the mapped shoreline', async () => {
  const mangroves = buildCollection([
    { properties: { ECO_ID: 612, ECO_NAME: 'Keys', BIOME_NUM: 14 } },
  ]);
  const handler = respondByBody('"distance"', mangroves, buildCollection([]));

  const ecoregion = await runAdapter(findEcoregion, [-81.78, 24.55], 'RESOLVE_LAYER_URL', handler);

  expect(ecoregion).toEqual({ ecoregionId: 612, ecoregionName: 'Keys', biome: 'mangrove' });
});

test('RESOLVE rejects an unknown biome number instead of reporting no coverage', async () => {
  const body = buildCollection([{ properties: { ECO_ID: 612, ECO_NAME: 'Keys', BIOME_NUM: 99 } }]);

  const lookup = runAdapter(findEcoregion, [-81.78, 24.55], 'RESOLVE_LAYER_URL', respondWith(body));

  await expect(lookup).rejects.toMatchObject({ failureCause: 'invalid_response' });
});

test('the fire payload lists 100 of 121 heat clusters', async () => {
  const [longitude, latitude] = NJORO_PARCEL.centroid;
  const rows = cross(range(11), range(11), (rowIndex, columnIndex) => [
    latitude + 0.02 * rowIndex,
    longitude + 0.02 * columnIndex,
    '2027-01-07,1200,5',
  ]);
  const handler = respondWith(['latitude,longitude,acq_date,acq_time,frp', ...rows].join('\n'));

  const { payload } = await runAdapter(fetchFire, NJORO_PARCEL, 'FIRMS_BASE_URL', handler);

  expect([payload.heatClusters.length, payload.heatClusterCount]).toEqual([100, 121]);
});

test('the geocoder selects the nearest region of each type', async () => {
  const handler = respondWith([
    { type: 'GADM1', id: 'USA.24_1', title: 'Minnesota', distance: 0.02 },
    { type: 'WGSRPD', id: 'WGSRPD:MIN-OO', title: 'Minnesota', distance: 0.02 },
    { type: 'GADM1', id: 'USA.16_1', title: 'Iowa', distance: 0 },
    { type: 'WGSRPD', id: 'WGSRPD:IOW-OO', title: 'Iowa', distance: 0 },
  ]);

  const region = await runAdapter(resolveRegion, [-93.5, 43.48], 'GBIF_GEOCODER_URL', handler);

  expect(region).toMatchObject({ stateName: 'Iowa', botanicalRegion: { code: 'IOW' } });
});

test.each([
  ['a pipeline', 42807],
  ['a ditch', 33600],
  ['an artificial path', 55800],
])('NHD does not count %s as a stream', async (_name, FCode) => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-96.6, 39.095, 0],
      [-96.5, 39.095, 0],
    ],
  };
  const handler = respondByPath({
    '/3/': buildCollection([{ properties: { FCode }, geometry }]),
    '/query': buildCollection([]),
  });

  const { payload } = await runAdapter(fetchNhdWater, KONZA_PARCEL, 'NHD_BASE_URL', handler);

  expect(payload).toMatchObject({ streams: [], streamLengthInFieldMeters: 0 });
});

describe('OpenStreetMap water', () => {
  const [WEST, EAST] = [35.94, 35.96].map(lon => ({ lon, lat: -0.33 }));
  async function fetchWater(element: object) {
    const body = { osm3s: { timestamp_osm_base: '2027-01-01T00:00:00Z' }, elements: [element] };
    return (await runAdapter(fetchOsmWater, NJORO_PARCEL, 'OVERPASS_URL', respondWith(body)))
      .payload;
  }

  test('reads an intermittent stream through the parcel', async () => {
    const tags = { waterway: 'stream', intermittent: 'yes', name: 'Ndarugu' };

    expect(await fetchWater({ tags, geometry: [WEST, EAST] })).toMatchObject({
      streams: [{ flowType: 'intermittent', name: 'Ndarugu', distanceMeters: 0 }],
      streamLengthInFieldMeters: 445,
    });
  });

  test('does not join the parts of a way that leaves the output box', async () => {
    const water = await fetchWater({ tags: { waterway: 'river' }, geometry: [WEST, null, EAST] });

    expect(water.streams).toEqual([]);
  });

  test('finds the shore of a lake that is a relation', async () => {
    const members = [{ type: 'node' }, { geometry: [null, WEST, EAST] }];

    const water = await fetchWater({ tags: { natural: 'water' }, members });

    expect(water.nearestWaterBody).toEqual({ type: 'lake', name: null, distanceMeters: 0 });
  });
});

describe('the Open-Meteo key', () => {
  function fetchWithKey(handler: RequestHandler) {
    return runWithLocalServer(handler, url => {
      const context = createProviderContext({ OPEN_METEO_URL: url, OPEN_METEO_API_KEY: 'key-123' });
      return fetchAirQuality(context, KONZA_PARCEL, createSourceSignal());
    });
  }

  test('is sent as the apikey parameter', async () => {
    const current = { time: '2027-01-01T00:00', us_aqi: 20, us_aqi_ozone: 20 };
    const handler = jest.fn(respondWith({ utc_offset_seconds: 0, current }));

    await fetchWithKey(handler);

    expect(handler.mock.lastCall?.[0].query.apikey).toBe('key-123');
  });

  test('is absent from the error of a failed request', async () => {
    const error = await fetchWithKey((request, response) =>
      response.status(400).json({ error: true, reason: `Invalid key in ${request.url}` }),
    ).catch((reason: unknown) => reason);

    expect(error).toMatchObject({ httpStatus: 400 });
    expect(inspect(error, { depth: null })).not.toContain('key-123');
  });
});
