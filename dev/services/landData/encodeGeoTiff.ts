import { deflateSync } from 'node:zlib';

import type { Bounds } from '@domain/geo/position';

interface RepeatingImage {
  bounds: Bounds;
  width: number;
  height: number;
  /** A square of 8-bit pixels whose side is a multiple of 16. */
  tile: Uint8Array;
}

type FieldValues = Uint16Array | Uint32Array | Float64Array;

const HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const FIELD_TYPE_BY_BYTE_COUNT: Record<number, number> = { 2: 3, 4: 4, 8: 12 };

function listFields({ bounds, width, height, tile }: RepeatingImage, tileByteCount: number) {
  const [west, south, east, north] = bounds;
  const tileSize = Math.sqrt(tile.length);
  const tileCount = Math.ceil(width / tileSize) * Math.ceil(height / tileSize);
  return new Map<number, FieldValues>([
    [256, Uint32Array.of(width)], // ImageWidth
    [257, Uint32Array.of(height)], // ImageLength
    [258, Uint16Array.of(8)], // BitsPerSample
    [259, Uint16Array.of(8)], // Compression: deflate
    [262, Uint16Array.of(1)], // PhotometricInterpretation
    [277, Uint16Array.of(1)], // SamplesPerPixel
    [322, Uint16Array.of(tileSize)], // TileWidth
    [323, Uint16Array.of(tileSize)], // TileLength
    [324, new Uint32Array(tileCount).fill(HEADER_BYTE_COUNT)], // TileOffsets
    [325, new Uint32Array(tileCount).fill(tileByteCount)], // TileByteCounts
    [33550, Float64Array.of((east - west) / width, (north - south) / height, 0)], // ModelPixelScale
    [33922, Float64Array.of(0, 0, 0, west, north, 0)], // ModelTiepoint
    [34735, Uint16Array.of(1, 1, 0, 2, 1024, 0, 1, 2, 2048, 0, 1, 4326)], // GeoKeyDirectory: WGS84
  ]);
}

/**
 * Encodes a GeoTIFF whose tiles all point to the same bytes, so an image of WorldCover's 1.3
 * billion pixels takes a few kilobytes. The `geotiff` package cannot write that.
 */
export function encodeGeoTiff(image: RepeatingImage): Buffer {
  const tileBytes = deflateSync(image.tile);
  const fields = listFields(image, tileBytes.length);
  const directoryOffset = HEADER_BYTE_COUNT + tileBytes.length;
  const header = Buffer.from('II*\0\0\0\0\0');
  header.writeUInt32LE(directoryOffset, 4);
  const directory = Buffer.alloc(2 + fields.size * ENTRY_BYTE_COUNT + 4);
  directory.writeUInt16LE(fields.size);

  let longValues = Buffer.alloc(0);
  for (const [index, [tag, values]] of [...fields].entries()) {
    const entry = directory.subarray(2 + index * ENTRY_BYTE_COUNT);
    entry.writeUInt16LE(tag, 0);
    entry.writeUInt16LE(FIELD_TYPE_BY_BYTE_COUNT[values.BYTES_PER_ELEMENT] ?? 0, 2);
    entry.writeUInt32LE(values.length, 4);
    const bytes = Buffer.from(values.buffer);
    // A value of up to four bytes is stored in its entry, a longer one after the directory.
    if (bytes.length <= 4) {
      bytes.copy(entry, 8);
    } else {
      entry.writeUInt32LE(directoryOffset + directory.length + longValues.length, 8);
      longValues = Buffer.concat([longValues, bytes]);
    }
  }
  return Buffer.concat([header, tileBytes, directory, longValues]);
}
