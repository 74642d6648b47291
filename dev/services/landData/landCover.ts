import type { Router } from 'express';
import { z } from 'zod';

import { getBoundsCenter } from '@domain/geo/polygon';
import { boundsSchema, type Bounds } from '@domain/geo/position';

import { encodeGeoTiff } from './encodeGeoTiff';
import { sendByteRange } from './sendByteRange';
import { findSite } from './sites';

// prettier-ignore
const WORLDCOVER_CODE_BY_NLCD_CODE: Record<number, number> = {
  21: 30, 22: 50, 23: 50, 31: 60, 41: 10, 52: 20, 71: 30, 81: 30, 82: 40, 90: 90, 95: 90,
};
const WORLDCOVER_SOUTH_LIMIT = -60;

const coverageQuerySchema = z.object({
  bbox: z.string().transform(text => boundsSchema.parse(text.split(',').map(Number))),
  width: z.coerce.number(),
  height: z.coerce.number(),
});

/** Returns 100 NLCD codes, in the proportions of the site at the center of `bounds`. */
function listSiteCodes(bounds: Bounds): number[] {
  return Object.entries(findSite(getBoundsCenter(bounds)).coverPercentByCode).flatMap(
    ([code, percent]) => Array<number>(percent).fill(Number(code)),
  );
}

/** Distributes 100 `codes` uniformly, so that any polygon has approximately their proportions. */
function buildTile(size: number, codes: number[]): Uint8Array {
  return new Uint8Array(size * size).map(
    (_, index) => codes[(61 * (index % size) + 27 * Math.floor(index / size)) % 100] ?? 0,
  );
}

function parseTileBounds(fileName: string): Bounds {
  const [, latitude = '', longitude = ''] = /_([NS]\d+)([EW]\d+)_/.exec(fileName) ?? [];
  const parseDegrees = (text: string) => Number(text.slice(1)) * (/^[SW]/.test(text) ? -1 : 1);
  const [west, south] = [parseDegrees(longitude), parseDegrees(latitude)];
  return [west, south, west + 3, south + 3];
}

export function addLandCoverRoutes(router: Router): void {
  router.get('/nlcd', (request, response) => {
    const { bbox: bounds, width, height } = coverageQuerySchema.parse(request.query);
    const tile = buildTile(128, listSiteCodes(bounds));
    response.type('tiff').send(encodeGeoTiff({ bounds, width, height, tile }));
  });

  const fileByName = new Map<string, Buffer>();
  router.get('/worldcover/:fileName', (request, response) => {
    const { fileName } = request.params;
    const bounds = parseTileBounds(fileName);
    if (bounds[1] < WORLDCOVER_SOUTH_LIMIT) return response.sendStatus(404);

    const codes = listSiteCodes(bounds).map(code => WORLDCOVER_CODE_BY_NLCD_CODE[code] ?? 0);
    const file =
      fileByName.get(fileName) ??
      encodeGeoTiff({ bounds, width: 36_000, height: 36_000, tile: buildTile(1024, codes) });
    fileByName.set(fileName, file);
    return sendByteRange(request, response, file);
  });
}
