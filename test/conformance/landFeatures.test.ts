import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sum } from 'd3-array';
import type { RequestHandler } from 'express';
import { z } from 'zod';

import { buildCollection } from '@dev/services/landData/arcgis';
import { createRectangle } from '@domain/geo/polygon';
import { positionSchema, type Position } from '@domain/geo/position';
import { DETECTION_FEEDS, fetchDetections } from '@functions/providers/firms/fetchDetections';
import { clusterDetections } from '@functions/providers/firms/heatClusters';
import { fetchNhdWater } from '@functions/providers/nhd/fetchNhdWater';
import { fetchOsmWater } from '@functions/providers/overpass/fetchOsmWater';
import { findEcoregion } from '@functions/providers/resolve/findEcoregion';
import { fetchDroughtLevel } from '@functions/providers/usdm/fetchDroughtLevel';
import { fetchNationalIncidents } from '@functions/providers/wfigs/nationalIncidents';
import { listNearbyIncidents } from '@functions/providers/wfigs/nearbyIncidents';
import {
  buildParcel,
  NJORO_PARCEL,
  respondByPath,
  respondWith,
  runAdapter,
} from '@test/support/landProviders';

import { readJsonSample, readSample, SITE_PARCELS } from './landSamples';

// Expected distances and lengths were computed separately on a sphere, so they
// differ by up to 0.3%.

function buildParcelAround([longitude, latitude]: Position) {
  return buildParcel(
    createRectangle([longitude - 0.001, latitude - 0.001, longitude + 0.001, latitude + 0.001]),
  );
}

const LOS_ANGELES_PARCEL = buildParcelAround([-118.25, 34.25]);

describe('USDM', () => {
  const geometrySchema = z.looseObject({ coordinates: z.array(z.array(z.array(positionSchema))) });
  const { features } = z
    .object({ features: z.array(z.looseObject({ geometry: geometrySchema })) })
    .parse(readJsonSample('usdm/central_plains_rings.geojson'));

  /**
   * Performs the service's intersection on the recorded map, in which a hole is its own
   * polygon.
   */
  function serveMapAt(position: Position): RequestHandler {
    const matches = features.filter(({ geometry }) => {
      const containingRings = geometry.coordinates
        .flat()
        .filter(ring => booleanPointInPolygon(position, { type: 'Polygon', coordinates: [ring] }));
      return containingRings.length % 2 === 1;
    });
    return (request, response) =>
      response.json({ features: 'geometry' in request.body ? matches : features });
  }

  test.each([
    ['cper', 'severe'],
    ['konza', 'none'],
  ] as const)('%s has the level %s on the map of 2026-12-29', async (site, level) => {
    const parcel = SITE_PARCELS[site];

    expect(
      await runAdapter(fetchDroughtLevel, parcel, 'USDM_LAYER_URL', serveMapAt(parcel.centroid)),
    ).toEqual({
      observedAtMs: Date.parse('2026-12-29T07:30Z'),
      payload: { method: 'drought_monitor', level },
    });
  });
});

describe('WFIGS', () => {
  const RECORDED_AT_MS = Date.UTC(2026, 10, 9);
  const serveCalifornia = respondByPath({
    Locations: readSample('wfigs/incidents_california.geojson'),
    Perimeters: readSample('wfigs/perimeters_california.geojson'),
  });
  const fetchList = (handler = serveCalifornia) =>
    runAdapter(
      (context, _, signal) => fetchNationalIncidents(context, signal),
      null,
      'WFIGS_BASE_URL',
      handler,
    );
  const listIncidentsAt = async (position: Position) =>
    listNearbyIncidents(buildParcelAround(position), (await fetchList()).records, RECORDED_AT_MS);

  test('reads 82 incidents, of which 30 are prescribed burns', async () => {
    const { records } = await fetchList();

    expect(records).toHaveLength(82);
    expect(records.filter(record => record.incidenttypecategory === 'RX')).toHaveLength(30);
  });

  test('finds 23 incidents within 50 km of Los Angeles', async () => {
    expect(await listIncidentsAt(LOS_ANGELES_PARCEL.centroid)).toHaveLength(23);
  });

  test('measures 12.2 km to the perimeter of a contained fire that started 16.5 km away', async () => {
    const [incident] = await listIncidentsAt([-121.6, 36.1]);

    expect(incident).toMatchObject({ name: 'Timber', isActive: false, containedPercent: 100 });
    expect(incident?.distanceMeters).toBeCloseTo(12_227, -2);
  });

  test('does not report months-old records without a size as active', async () => {
    const incidents = await listIncidentsAt([-119.04, 35.49]);

    expect(incidents.map(({ isActive }) => isActive)).toEqual([false, false, false, false]);
  });

  test('reads the quota error as rate_limited', async () => {
    const handler = respondWith(readSample('arcgis/error_429.json'));

    await expect(fetchList(handler)).rejects.toMatchObject({ failureCause: 'rate_limited' });
  });
});

describe('FIRMS', () => {
  const serveLosAngeles = respondByPath({
    J1_VIIRS: readSample('firms/noaa20_7d_los_angeles.csv'),
    J2_VIIRS: readSample('firms/noaa21_7d_los_angeles.csv'),
  });
  const fetchFeed = (handler = serveLosAngeles) =>
    runAdapter(
      (context, feed, signal) => fetchDetections(context, feed, [-119, 33, -117, 35], signal),
      DETECTION_FEEDS.unitedStates,
      'FIRMS_BASE_URL',
      handler,
    );

  test('reads the 219 detections of both satellites', async () => {
    expect((await fetchFeed()).detections).toHaveLength(219);
  });

  test('clusters the 176 detections within 50 km', async () => {
    const clusters = clusterDetections(LOS_ANGELES_PARCEL, (await fetchFeed()).detections);

    expect(sum(clusters, cluster => cluster.detectionCount)).toBe(176);
  });

  test('marks more than 80% of the detections as recurring industrial heat', async () => {
    const clusters = clusterDetections(LOS_ANGELES_PARCEL, (await fetchFeed()).detections);

    const recurringClusters = clusters.filter(cluster => cluster.isRecurring);
    expect(sum(recurringClusters, cluster => cluster.detectionCount)).toBeGreaterThan(0.8 * 176);
  });

  test('rejects the header-only file of a retired satellite', async () => {
    const handler = respondWith(readSample('firms/snpp_header_only.csv'));

    await expect(fetchFeed(handler)).rejects.toThrow('without detections');
  });
});

describe('NHDPlus HR', () => {
  async function fetchWater(site: 'cper' | 'konza') {
    const nonNetworkName = site === 'cper' ? 'cper_nonnetwork_flowlines' : 'empty';
    const handler = respondByPath({
      '/3/': readSample(`nhd/${site}_flowlines.geojson`),
      '/4/': readSample(`nhd/${nonNetworkName}.geojson`),
      '/8/': readSample('nhd/empty.geojson'),
      '/9/': readSample(`nhd/${site}_waterbodies.geojson`),
    });
    return (await runAdapter(fetchNhdWater, SITE_PARCELS[site], 'NHD_BASE_URL', handler)).payload;
  }

  test('cper contains an intermittent and an ephemeral stream', async () => {
    expect((await fetchWater('cper')).streams).toEqual([
      { flowType: 'intermittent', name: 'Little Owl Creek', distanceMeters: 0 },
      { flowType: 'ephemeral', name: null, distanceMeters: 0 },
    ]);
  });

  test('konza contains an intermittent stream', async () => {
    expect((await fetchWater('konza')).streams).toEqual([
      { flowType: 'intermittent', name: 'North Branch Kings Creek', distanceMeters: 0 },
    ]);
  });

  test.each([
    ['cper', 2437],
    ['konza', 3057],
  ] as const)('%s contains %d m of streams', async (site, expectedMeters) => {
    expect((await fetchWater(site)).streamLengthInFieldMeters).toBeCloseTo(expectedMeters, -1);
  });

  test('cper contains a pond', async () => {
    const { nearestWaterBody } = await fetchWater('cper');

    expect(nearestWaterBody).toEqual({ type: 'lake', name: null, distanceMeters: 0 });
  });

  test('konza is 347 m from a pond', async () => {
    expect((await fetchWater('konza')).nearestWaterBody?.distanceMeters).toBeCloseTo(347, -1);
  });
});

describe('Overpass', () => {
  const fetchWater = (fileName: string) =>
    runAdapter(
      fetchOsmWater,
      NJORO_PARCEL,
      'OVERPASS_URL',
      respondWith(readSample(`overpass/${fileName}`)),
    );

  test('dates a response by its base timestamp', async () => {
    const { observedAtMs } = await fetchWater('way_center.json');

    expect(observedAtMs).toBe(Date.parse('2016-11-22T22:33:02Z'));
  });

  test.each([
    ['remark_timeout.json', 'timeout'],
    ['bad_request.html', 'invalid_response'],
  ])('reads %s as %s', async (fileName, failureCause) => {
    await expect(fetchWater(fileName)).rejects.toMatchObject({ failureCause });
  });
});

describe('RESOLVE', () => {
  const ecoregions = z
    .array(z.object({ id: z.number(), name: z.string(), biome: z.string() }))
    .parse(readJsonSample('resolve/ecoregion_table.json'));

  /** The table has biome names only, so the response adds the published number. */
  function findByBiome(biomeName: string, BIOME_NUM: number) {
    const row = ecoregions.find(({ biome }) => biome.includes(biomeName));
    const body = buildCollection([
      { properties: { ECO_ID: row?.id, ECO_NAME: row?.name, BIOME_NUM } },
    ]);
    return runAdapter(findEcoregion, [0, 0], 'RESOLVE_LAYER_URL', respondWith(body));
  }

  test.each([
    ['Moist Broadleaf', 1, 'tropical_moist_forest'],
    ['Temperate Broadleaf', 4, 'temperate_broadleaf_forest'],
    ['Temperate Grasslands', 8, 'temperate_grassland'],
    ['Deserts', 13, 'desert'],
  ])('an ecoregion of %s (%d) has the biome %s', async (biomeName, biomeNumber, biome) => {
    expect(await findByBiome(biomeName, biomeNumber)).toMatchObject({ biome });
  });

  test('rock and ice has no biome', async () => {
    expect(await findByBiome('N/A', 11)).toBeNull();
  });
});
