import type { RequestHandler } from 'express';

import { encodeGeoTiff } from '@dev/services/landData/encodeGeoTiff';
import { sendByteRange } from '@dev/services/landData/sendByteRange';
import { encodeTerrainTile } from '@dev/services/landData/terrain';
import { createRectangle } from '@domain/geo/polygon';
import type { Bounds } from '@domain/geo/position';
import { fetchNlcdCover } from '@functions/providers/nlcd/fetchNlcdCover';
import { fetchTerrain } from '@functions/providers/terrainTiles/fetchTerrain';
import { fetchWorldCover } from '@functions/providers/worldCover/fetchWorldCover';
import { fetchLandData } from '@functions/snapshots/fetchLandData';
import {
  buildParcel,
  buildSquareParcel,
  KONZA_PARCEL,
  respondWith,
  runAdapter,
} from '@test/support/landProviders';

function encodeUniformRaster(bounds: Bounds, code: number): Buffer {
  const tile = new Uint8Array(64 * 64).fill(code);
  return encodeGeoTiff({ bounds, width: 300, height: 300, tile });
}

describe('NLCD', () => {
  const GRASSLAND_RASTER = encodeUniformRaster(KONZA_PARCEL.bounds, 71);
  const fetchCover = (handler: RequestHandler, parcel = KONZA_PARCEL) =>
    runAdapter(fetchNlcdCover, parcel, 'NLCD_WCS_URL', handler);

  test('retries a request after HTTP 404', async () => {
    const handler = jest
      .fn(respondWith(GRASSLAND_RASTER))
      .mockImplementationOnce(respondWith('', 404));

    const observation = await fetchCover(handler);

    expect(observation?.payload.classes).toEqual([{ coverClass: 'grassland', share: 1 }]);
  });

  test.each([
    [90, true],
    [100, false],
  ])('a square of %d m has isNeighborhoodEstimate %s', async (sideMeters, expected) => {
    const parcel = buildSquareParcel(KONZA_PARCEL.centroid, sideMeters);

    const observation = await fetchCover(respondWith(GRASSLAND_RASTER), parcel);

    expect(observation?.payload.isNeighborhoodEstimate).toBe(expected);
  });

  test('rejects a code outside the legend, as interpolated resampling produces', async () => {
    const handler = respondWith(encodeUniformRaster(KONZA_PARCEL.bounds, 76));

    await expect(fetchCover(handler)).rejects.toThrow('unknown class code 76');
  });

  test('rejects a raster of another area', async () => {
    const handler = respondWith(encodeUniformRaster([-90, 30, -89, 31], 71));

    await expect(fetchCover(handler)).rejects.toMatchObject({ failureCause: 'invalid_response' });
  });

  test('is replaced by WorldCover when it fails', async () => {
    const result = await runAdapter(
      (context, parcel, signal) => fetchLandData(context, 'landcover', parcel, signal),
      KONZA_PARCEL,
      'NLCD_WCS_URL',
      respondWith('', 500),
    );

    expect(result).toMatchObject({ source: 'ESA WorldCover', payload: { dataset: 'worldcover' } });
  });
});

describe('WorldCover', () => {
  test.each<[string, number, string, number]>([
    ['a tile edge', 36, 'S03E033', 36],
    ['the antimeridian', 180, 'S03E177', -180],
  ])('merges the tiles on both sides of %s', async (_name, edge, westTileName, eastTileEdge) => {
    const parcel = buildParcel(createRectangle([edge - 0.03, -1.02, edge + 0.01, -1]));
    const treeTile = encodeUniformRaster([edge - 3, -3, edge, 0], 10);
    const cropTile = encodeUniformRaster([eastTileEdge, -3, eastTileEdge + 3, 0], 40);

    const observation = await runAdapter(
      fetchWorldCover,
      parcel,
      'WORLDCOVER_BASE_URL',
      (request, response) =>
        sendByteRange(request, response, request.path.includes(westTileName) ? treeTile : cropTile),
    );

    expect(observation?.payload.classes).toEqual([
      { coverClass: 'tree', share: 0.75 },
      { coverClass: 'crop', share: 0.25 },
    ]);
  });

  test('rejects a response that ignores the Range header', async () => {
    const handler = respondWith(Buffer.alloc(100_000));

    const request = runAdapter(fetchWorldCover, KONZA_PARCEL, 'WORLDCOVER_BASE_URL', handler);

    await expect(request).rejects.toThrow('ignored the Range header');
  });
});

test('terrain has one slope on a plane across four tiles at 60 degrees north', async () => {
  // A pixel of zoom 12 is 19.1 m wide here, so a rise of 1.91 m per pixel is 10%.
  const parcel = buildSquareParcel([11.25, 60.020952], 600);
  const sendPlane: RequestHandler = (request, response) => {
    const columnOffset = Number(request.path.split('/')[2]) - 2175;
    response.send(encodeTerrainTile(x => 1.91 * (256 * columnOffset + x)));
  };
  const handler = jest.fn(sendPlane);

  const observation = await runAdapter(fetchTerrain, parcel, 'TERRAIN_TILES_BASE_URL', handler);

  expect(handler).toHaveBeenCalledTimes(4);
  expect(observation?.payload).toMatchObject({
    meanSlopePercent: 10,
    maxSlopePercent: 10,
    slopeShares: { level: 0, gentle: 1, steep: 0 },
  });
});
