import { cross, range } from 'd3-array';
import { z } from 'zod';

import type { Bounds, Position } from '@domain/geo/position';
import { toWorldPoint } from '@domain/geo/webMercator';

import { parseSettings } from '../../core/settings';
import { fetchBytes, ProviderError } from '../http';
import type { Observation, Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import { decodeImage } from '../raster/decodeImage';
import type { Raster } from '../raster/pixelMask';
import { computeTerrainStatistics } from '../raster/terrainStatistics';
import { findTerritory } from '../region/territory';

const settingsSchema = z.object({
  TERRAIN_TILES_BASE_URL: z
    .url()
    .default('https://s3.amazonaws.com/elevation-tiles-prod/terrarium'),
});

const PROVIDER = 'Terrain Tiles';
const TILE_SIZE = 256;
const MAX_TILE_COUNT = 9;
/** The zooms that match the source data: 10 m in the contiguous US, 30 m elsewhere. */
const US_ZOOM = 14;
const WORLD_ZOOM = 12;
/** The slope of a pixel needs its neighbors. */
const PADDING_PIXELS = 2;
const MAX_MERCATOR_LATITUDE = 85;
const EQUATOR_LENGTH_METERS = 40_075_016.686;
const TERRARIUM_OFFSET_METERS = 32_768;

interface TileGrid {
  zoom: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

function toWorldPixel(position: Position, zoom: number): [number, number] {
  const { x, y } = toWorldPoint(position);
  const worldSize = TILE_SIZE * 2 ** zoom;
  return [x * worldSize, y * worldSize];
}

/** Returns the tiles that cover `bounds`, at `zoom` or the highest one within the tile limit. */
function selectTileGrid(bounds: Bounds, zoom: number): TileGrid {
  const [west, south, east, north] = bounds;
  const [left, top] = toWorldPixel([west, north], zoom);
  const [right, bottom] = toWorldPixel([east, south], zoom);
  const firstColumn = Math.floor((left - PADDING_PIXELS) / TILE_SIZE);
  const firstRow = Math.floor((top - PADDING_PIXELS) / TILE_SIZE);
  const columnCount = Math.ceil((right + PADDING_PIXELS) / TILE_SIZE) - firstColumn;
  const rowCount = Math.ceil((bottom + PADDING_PIXELS) / TILE_SIZE) - firstRow;
  return columnCount * rowCount > MAX_TILE_COUNT
    ? selectTileGrid(bounds, zoom - 1)
    : { zoom, firstColumn, firstRow, columnCount, rowCount };
}

/** Returns the RGBA pixels of the tile at `tilePath`, which is `{zoom}/{column}/{row}`. */
async function fetchTile(context: ProviderContext, tilePath: string, signal: AbortSignal) {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).TERRAIN_TILES_BASE_URL;
  const { PNG } = await import('pngjs');
  const url = `${baseUrl}/${tilePath}.png`;
  const body = await fetchBytes(context, { provider: PROVIDER, url, signal });
  const { width, height, data } = await decodeImage(PROVIDER, () => PNG.sync.read(body));
  if (width !== TILE_SIZE || height !== TILE_SIZE) {
    throw new ProviderError('invalid_response', `${PROVIDER} sent a ${width} x ${height} tile`);
  }
  return data;
}

async function fetchMosaic(
  context: ProviderContext,
  { zoom, firstColumn, firstRow, columnCount, rowCount }: TileGrid,
  signal: AbortSignal,
): Promise<Raster> {
  const [width, height] = [columnCount * TILE_SIZE, rowCount * TILE_SIZE];
  const values = new Float32Array(width * height);

  async function addTile(columnIndex: number, rowIndex: number): Promise<void> {
    // Columns wrap at the antimeridian.
    const column = (firstColumn + columnIndex + 2 ** zoom) % 2 ** zoom;
    const rgba = await fetchTile(context, `${zoom}/${column}/${firstRow + rowIndex}`, signal);
    const originIndex = (rowIndex * width + columnIndex) * TILE_SIZE;
    for (let y = 0; y < TILE_SIZE; y++) {
      for (let x = 0; x < TILE_SIZE; x++) {
        // Terrarium stores 1/256 m in the three color bytes. Black is nodata.
        const color = rgba.readUIntBE(4 * (y * TILE_SIZE + x), 3);
        const elevationMeters = color === 0 ? NaN : color / 256 - TERRARIUM_OFFSET_METERS;
        values[originIndex + y * width + x] = elevationMeters;
      }
    }
  }

  await Promise.all(cross(range(columnCount), range(rowCount), addTile));
  return {
    width,
    height,
    values,
    toPixel: position => {
      const [x, y] = toWorldPixel(position, zoom);
      return [x - firstColumn * TILE_SIZE, y - firstRow * TILE_SIZE];
    },
  };
}

export async function fetchTerrain(
  context: ProviderContext,
  { polygon, bounds, centroid }: Parcel,
  signal: AbortSignal,
): Promise<Observation<'terrain'> | null> {
  const [, latitude] = centroid;
  if (Math.abs(latitude) > MAX_MERCATOR_LATITUDE) return null;

  const isInUs = (await findTerritory(centroid)) === 'contiguous_us';
  const grid = selectTileGrid(bounds, isInUs ? US_ZOOM : WORLD_ZOOM);
  const resolutionMeters =
    (EQUATOR_LENGTH_METERS * Math.cos((latitude * Math.PI) / 180)) / (TILE_SIZE * 2 ** grid.zoom);
  const mosaic = await fetchMosaic(context, grid, signal);
  const payload = computeTerrainStatistics(mosaic, polygon, resolutionMeters);
  return payload && { payload, observedAtMs: null };
}
