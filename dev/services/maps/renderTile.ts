import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import sharp from 'sharp';

import { paintLandscape, WORLD_SIZE_METERS } from './landscape/landscape';
import { Pixel } from './landscape/pixel';
import { buildOceanMask, MAX_OCEAN_ZOOM } from './oceanMask';

const TILE_PIXELS = 256;
const ROWS_PER_YIELD = 64;

/** Renders an XYZ tile of the generated landscape as a JPEG. */
export async function renderTile(zoom: number, column: number, row: number): Promise<Buffer> {
  const pixel = new Pixel(WORLD_SIZE_METERS / 2 ** zoom / TILE_PIXELS);
  const channels = new Uint8ClampedArray(3 * TILE_PIXELS ** 2);

  function paintRow(y: number) {
    pixel.y = WORLD_SIZE_METERS / 2 - (row * TILE_PIXELS + y + 0.5) * pixel.sizeMeters;
    for (let x = 0; x < TILE_PIXELS; x += 1) {
      pixel.x = (column * TILE_PIXELS + x + 0.5) * pixel.sizeMeters - WORLD_SIZE_METERS / 2;
      paintLandscape(pixel);
      const offset = 3 * (y * TILE_PIXELS + x);
      channels[offset] = pixel.red;
      channels[offset + 1] = pixel.green;
      channels[offset + 2] = pixel.blue;
    }
  }

  for (let y = 0; y < TILE_PIXELS; y += 1) {
    // The other fake services share this process.
    if (y % ROWS_PER_YIELD === 0) await yieldToEventLoop();
    paintRow(y);
  }
  const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 } as const;
  const overlays =
    zoom > MAX_OCEAN_ZOOM ? [] : [{ input: buildOceanMask(zoom, column, row, TILE_PIXELS) }];
  return sharp(channels, { raw }).composite(overlays).jpeg({ quality: 88 }).toBuffer();
}
