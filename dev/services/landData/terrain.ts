import type { Router } from 'express';
import { PNG } from 'pngjs';

import { findLandscape } from './landscapes';

const TILE_SIZE = 256;
const EQUATOR_LENGTH_METERS = 40_075_017;

/** Encodes a Terrarium tile from the elevation, in meters, of each of its pixels. */
export function encodeTerrainTile(getElevation: (x: number, y: number) => number): Buffer {
  const png = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  png.data.fill(255);
  for (let index = 0; index < TILE_SIZE ** 2; index++) {
    const elevation = getElevation(index % TILE_SIZE, Math.floor(index / TILE_SIZE));
    png.data.writeUIntBE(Math.round((elevation + 32_768) * 256), 4 * index, 3);
  }
  return PNG.sync.write(png, { filterType: 0, deflateLevel: 1 });
}

/** Returns rolling hills between about -1.5 and 1.5, at Web Mercator meters `x` and `y`. */
function computeHillHeight(x: number, y: number): number {
  return Math.sin(x / 260) * Math.cos(y / 220) + 0.5 * Math.sin((x + 2 * y) / 260) ** 5;
}

export function addTerrainRoutes(router: Router): void {
  router.get('/terrain/:zoom/:column/:row.png', ({ params }, response) => {
    const [column, row] = [Number(params.column), Number(params.row)];
    const tileCount = 2 ** Number(params.zoom);
    const { elevationMeters, reliefMeters } = findLandscape([
      (360 * column) / tileCount - 180,
      (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / tileCount))) * 180) / Math.PI,
    ]);
    const toMeters = (tileIndex: number, pixel: number) =>
      ((tileIndex + pixel / TILE_SIZE) * EQUATOR_LENGTH_METERS) / tileCount;
    const tile = encodeTerrainTile(
      (x, y) =>
        elevationMeters + reliefMeters * computeHillHeight(toMeters(column, x), toMeters(row, y)),
    );
    response.type('png').send(tile);
  });
}
