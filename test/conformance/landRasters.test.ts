import type { RequestHandler } from 'express';
import { fromArrayBuffer } from 'geotiff';
import proj4 from 'proj4';

import { sendByteRange } from '@dev/services/landData/sendByteRange';
import { encodeTerrainTile } from '@dev/services/landData/terrain';
import { createPolygon, createRectangle, type Polygon } from '@domain/geo/polygon';
import { boundsSchema } from '@domain/geo/position';
import { NLCD_LEGEND } from '@functions/providers/nlcd/fetchNlcdCover';
import { computeCoverShares, countClassCodes } from '@functions/providers/raster/coverShares';
import { fetchGeoTiffRanges } from '@functions/providers/raster/geoTiff';
import type { Raster } from '@functions/providers/raster/pixelMask';
import { computeTerrainStatistics } from '@functions/providers/raster/terrainStatistics';
import { fetchTerrain } from '@functions/providers/terrainTiles/fetchTerrain';
import { fetchWorldCover } from '@functions/providers/worldCover/fetchWorldCover';
import { buildParcel, respondByPath, runAdapter } from '@test/support/landProviders';

import { readSample, SITE_PARCELS } from './landSamples';

/**
 * Reads a recording in a projected system. The adapters request EPSG:4326 and need no
 * projection.
 */
async function readProjectedRaster(relativePath: string, projection: string): Promise<Raster> {
  const tiff = await fromArrayBuffer(new Uint8Array(readSample(relativePath)).buffer);
  const image = await tiff.getImage();
  const [west, south, east, north] = boundsSchema.parse(image.getBoundingBox());
  const values = await image.readRasters({ interleave: true });
  const { width, height } = values;
  return {
    width,
    height,
    values,
    toPixel: position => {
      const [x, y] = proj4(projection, position);
      return [((x - west) / (east - west)) * width, ((north - y) / (north - south)) * height];
    },
  };
}

function countCodes(raster: Raster, polygon: Polygon) {
  return Object.fromEntries(countClassCodes([raster], polygon));
}

describe('WorldCover', () => {
  const FILE_NAME = 'ESA_WorldCover_10m_2021_v200_N00E006_Map.tif';
  const TRIANGLE = createPolygon([
    [
      [6.66001, 0.37002],
      [6.70003, 0.37501],
      [6.68502, 0.41003],
    ],
  ]);
  const file = readSample(`worldcover/${FILE_NAME}`);
  const serveTile: RequestHandler = (request, response) =>
    request.path.endsWith(FILE_NAME)
      ? sendByteRange(request, response, file)
      : response.sendStatus(500);
  const fetchCover = (polygon: Polygon) =>
    runAdapter(fetchWorldCover, buildParcel(polygon), 'WORLDCOVER_BASE_URL', serveTile);
  const fetchWindow = (polygon: Polygon) =>
    runAdapter(
      (context, { bounds }, signal) => {
        const url = `${context.getEnvironment().WORLDCOVER_BASE_URL}/${FILE_NAME}`;
        return fetchGeoTiffRanges(context, { provider: 'WorldCover', url, signal }, bounds);
      },
      buildParcel(polygon),
      'WORLDCOVER_BASE_URL',
      serveTile,
    );

  test('counts the same pixels in a triangle as GDAL', async () => {
    // prettier-ignore
    expect(countCodes(await fetchWindow(TRIANGLE), TRIANGLE)).toEqual({
      10: 51770, 20: 3, 30: 49649, 40: 356, 50: 2143, 60: 33, 80: 2233, 90: 88,
    });
  });

  test('computes the class shares of the triangle', async () => {
    expect((await fetchCover(TRIANGLE))?.payload.classes.slice(0, 2)).toEqual([
      { coverClass: 'tree', share: 51_770 / 106_275 },
      { coverClass: 'grassland', share: 49_649 / 106_275 },
    ]);
  });

  test('has no data in the 500 x 500 pixels at the north-west corner', async () => {
    expect(
      await fetchCover(createRectangle([6, 3 - 500 / 12_000, 6 + 500 / 12_000, 3])),
    ).toBeNull();
  });

  test('reads a sliver with bounds of 16 million pixels from an overview', async () => {
    const sliver = createPolygon([
      [
        [6.45, 0.05],
        [6.455, 0.05],
        [6.77, 0.39],
      ],
    ]);

    const raster = await fetchWindow(sliver);

    expect(raster.values.length).toBeLessThan(4_000_000);
    expect((await fetchCover(sliver))?.payload.classes[0]?.coverClass).toBe('tree');
  });
});

describe('NLCD', () => {
  const CONUS_ALBERS = '+proj=aea +lat_0=23 +lon_0=-96 +lat_1=29.5 +lat_2=45.5 +datum=NAD83';
  const BEYOND_RASTER = createRectangle([-121.1, 48.1, -120.9, 48.3]);
  const readRaster = () => readProjectedRaster('nlcd/washington_2024.tif', CONUS_ALBERS);

  test('counts the same pixels in the whole raster as GDAL', async () => {
    // prettier-ignore
    expect(countCodes(await readRaster(), BEYOND_RASTER)).toEqual({
      11: 1, 22: 1, 23: 41, 31: 139, 42: 9684, 52: 44, 90: 56, 95: 34,
    });
  });

  test('counts the pixels in a rectangle to within 5 of GDAL', async () => {
    const counts = countCodes(
      await readRaster(),
      createRectangle([-121.012, 48.167, -120.992, 48.181]),
    );

    expect(counts[42]).toBeCloseTo(2564, -1);
    expect(counts).toMatchObject({ 52: 1, 90: 6, 95: 2 });
  });

  test('merges the codes of one class', async () => {
    expect(
      computeCoverShares([await readRaster()], BEYOND_RASTER, NLCD_LEGEND)?.slice(0, 3),
    ).toEqual([
      { coverClass: 'tree', share: 0.9684 },
      { coverClass: 'bare', share: 0.0139 },
      { coverClass: 'wetland', share: 0.009 },
    ]);
  });
});

describe('terrain', () => {
  test('decodes the elevations of a Terrarium tile', async () => {
    const parcel = buildParcel(createRectangle([-79.716797, 44.402392, -79.628906, 44.465151]));
    const handler = respondByPath({
      '/12/1141/1482.png': readSample('terrain-tiles/12_1141_1482.png'),
      '/12/': encodeTerrainTile(() => 0),
    });

    const observation = await runAdapter(fetchTerrain, parcel, 'TERRAIN_TILES_BASE_URL', handler);

    expect(observation?.payload).toMatchObject({
      minElevationMeters: 228,
      meanElevationMeters: 258.2,
      maxElevationMeters: 300,
    });
  });

  // GDAL's mean slopes of 7.30 and 2.34 degrees are 12.8% and 4.1%. A mean of
  // percentages is higher.
  test.each([
    ['konza', 14, 375.3, 407.2, 438.9, 12.9],
    ['kbs', 16, 264.5, 284.5, 290.5, 4.1],
  ] as const)(
    'matches GDAL on the elevation model of %s',
    async (site, utmZone, min, mean, max, slope) => {
      const raster = await readProjectedRaster(
        `3dep/${site}_dem_10m.tif`,
        `+proj=utm +zone=${utmZone} +datum=WGS84`,
      );

      expect(computeTerrainStatistics(raster, SITE_PARCELS[site].polygon, 10)).toMatchObject({
        minElevationMeters: min,
        meanElevationMeters: mean,
        maxElevationMeters: max,
        meanSlopePercent: slope,
      });
    },
  );
});
