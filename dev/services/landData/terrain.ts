import type { Router } from 'express';
import { PNG } from 'pngjs';

import { applyViewOffset } from '@domain/geo/webMercator';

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

/** Returns a smooth periodic height between about -1.5 and 1.5, at Web Mercator meters `x` and `y`. */
function computeRelativeHeight(x: number, y: number): number {
  return Math.sin(x / 260) * Math.cos(y / 220) + 0.5 * Math.sin((x + 2 * y) / 260) ** 5;
}

function renderTile(zoom: number, column: number, row: number): Buffer {
  const tileCount = 2 ** zoom;
  const offset = { x: (column - tileCount / 2) * TILE_SIZE, y: (row - tileCount / 2) * TILE_SIZE };
  const { elevationMeters, reliefMeters } = findLandscape(
    applyViewOffset([0, 0], offset, zoom - 1),
  );
  const toMeters = (tileIndex: number, pixel: number) =>
    ((tileIndex + pixel / TILE_SIZE) * EQUATOR_LENGTH_METERS) / tileCount;
  return encodeTerrainTile(
    (x, y) =>
      elevationMeters + reliefMeters * computeRelativeHeight(toMeters(column, x), toMeters(row, y)),
  );
}

export function addTerrainRoutes(router: Router): void {
  const tileByPath = new Map<string, Buffer>();
  router.get(
    '/terrain/:zoom/:column/:row.png',
    ({ path, params: { zoom, column, row } }, response) => {
      const tile = tileByPath.get(path) ?? renderTile(Number(zoom), Number(column), Number(row));
      tileByPath.set(path, tile);
      response.type('png').send(tile);
    },
  );
}
