import type { GeoTIFF } from 'geotiff';

import { getBoundsCenter, wrapPosition } from '@domain/geo/polygon';
import { boundsSchema, type Bounds, type Position } from '@domain/geo/position';
import { clamp } from '@domain/math';

import { fetchBytes, ProviderError, type ProviderRequest } from '../http';
import type { ProviderContext } from '../providerContext';
import { decodeImage } from './decodeImage';
import type { Raster } from './pixelMask';

interface ByteRange {
  offset: number;
  length: number;
}

/** A cloud-optimized GeoTIFF starts with its directories, so one request reads all of them. */
const HEADER_BYTE_COUNT = 64 * 1024;
const MAX_WINDOW_PIXEL_COUNT = 4_000_000;

/** Selects the finest level at which `bounds` fit the window limit. A level halves each side. */
async function selectLevel(tiff: GeoTIFF, [west, south, east, north]: Bounds): Promise<number> {
  const [degreesPerPixel = 1] = (await tiff.getImage()).getResolution();
  const pixelCount = ((east - west) * (north - south)) / degreesPerPixel ** 2;
  const level = Math.ceil(Math.log2(pixelCount / MAX_WINDOW_PIXEL_COUNT) / 2);
  return level > 0 ? Math.min(level, (await tiff.getImageCount()) - 1) : 0;
}

/** Reads the part of the first band of an EPSG:4326 `tiff` that `bounds` cover. */
async function readWindow(tiff: GeoTIFF, bounds: Bounds): Promise<Raster> {
  // An overview has no georeference of its own.
  const imageBounds = boundsSchema.parse((await tiff.getImage()).getBoundingBox());
  const image = await tiff.getImage(await selectLevel(tiff, bounds));
  const [width, height] = [image.getWidth(), image.getHeight()];
  const [west, south, east, north] = imageBounds;
  const [centerLongitude] = getBoundsCenter(imageBounds);

  function toImagePixel(position: Position): [number, number] {
    const [longitude, latitude] = wrapPosition(position, centerLongitude);
    return [
      ((longitude - west) / (east - west)) * width,
      ((north - latitude) / (north - south)) * height,
    ];
  }

  const [minX, minY] = toImagePixel([bounds[0], bounds[3]]);
  const [maxX, maxY] = toImagePixel([bounds[2], bounds[1]]);
  const left = clamp(Math.floor(minX), 0, width);
  const top = clamp(Math.floor(minY), 0, height);
  const right = clamp(Math.floor(maxX) + 1, 0, width);
  const bottom = clamp(Math.floor(maxY) + 1, 0, height);
  return {
    width: right - left,
    height: bottom - top,
    values: await image.readRasters({
      window: [left, top, right, bottom],
      samples: [0],
      interleave: true,
    }),
    toPixel: position => {
      const [x, y] = toImagePixel(position);
      return [x - left, y - top];
    },
  };
}

/** Downloads the GeoTIFF of `request` and reads the part that `bounds` cover. */
export async function fetchGeoTiff(
  context: ProviderContext,
  request: ProviderRequest,
  bounds: Bounds,
): Promise<Raster> {
  const { fromArrayBuffer } = await import('geotiff');
  const { buffer } = new Uint8Array(await fetchBytes(context, request));
  return decodeImage(request.provider, async () =>
    readWindow(await fromArrayBuffer(buffer), bounds),
  );
}

/** Reads the part of a cloud-optimized GeoTIFF that `bounds` cover, with HTTP range requests. */
export async function fetchGeoTiffRanges(
  context: ProviderContext,
  request: ProviderRequest,
  bounds: Bounds,
): Promise<Raster> {
  async function fetchRange({ offset, length }: ByteRange): Promise<ArrayBuffer> {
    const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
    const body = await fetchBytes(context, { ...request, headers });
    if (body.length > length) {
      throw new ProviderError('invalid_response', `${request.provider} ignored the Range header`);
    }
    return new Uint8Array(body).buffer;
  }

  const { GeoTIFF } = await import('geotiff');
  const header = await fetchRange({ offset: 0, length: HEADER_BYTE_COUNT });
  const readRange = async ({ offset, length }: ByteRange) =>
    offset + length <= HEADER_BYTE_COUNT
      ? header.slice(offset, offset + length)
      : fetchRange({ offset, length });

  // The library's own HTTP source discards the status code, which the failure cause needs.
  const source = {
    fetch: (ranges: ByteRange[]) => Promise.all(ranges.map(readRange)),
    fetchSlice: async (range: ByteRange) => ({ ...range, data: await readRange(range) }),
    fileSize: null,
    close: () => Promise.resolve(),
  };
  return decodeImage(request.provider, async () =>
    readWindow(await GeoTIFF.fromSource(source), bounds),
  );
}
