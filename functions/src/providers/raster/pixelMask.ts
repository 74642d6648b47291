import { pairs } from 'd3-array';

import { getOuterRing, type Polygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { clamp } from '@domain/math';

export interface Raster {
  width: number;
  height: number;
  /** Row by row from the north-west corner. */
  values: ArrayLike<number>;
  /** Returns the fractional column and row of `position`. The first pixel's center is 0.5, 0.5. */
  toPixel: (position: Position) => [number, number];
}

/** The pixels of `raster.values` from `startIndex` up to, and without, `endIndex`. */
interface PixelSpan {
  raster: Raster;
  startIndex: number;
  endIndex: number;
}

/** Returns the index of the first pixel whose center is at or after `coordinate`. */
function findNextCenter(coordinate: number, pixelCount: number): number {
  return clamp(Math.ceil(coordinate - 0.5), 0, pixelCount);
}

/** Scanline fill with the even-odd rule, which excludes holes. */
function listInteriorSpans(raster: Raster, polygon: Polygon): PixelSpan[] {
  const { width, height } = raster;
  const crossingsByRow = Array.from({ length: height }, (): number[] => []);
  for (const ring of polygon.coordinates) {
    for (const [[startX, startY], [endX, endY]] of pairs(ring.map(raster.toPixel))) {
      const endRow = findNextCenter(Math.max(startY, endY), height);
      for (let row = findNextCenter(Math.min(startY, endY), height); row < endRow; row++) {
        const x = startX + ((row + 0.5 - startY) / (endY - startY)) * (endX - startX);
        crossingsByRow[row]?.push(row * width + findNextCenter(x, width));
      }
    }
  }
  return crossingsByRow.flatMap(crossings =>
    pairs(crossings.sort((first, second) => first - second))
      .filter(([startIndex, endIndex], pairIndex) => pairIndex % 2 === 0 && startIndex < endIndex)
      .map(([startIndex, endIndex]) => ({ raster, startIndex, endIndex })),
  );
}

function listVertexSpans(raster: Raster, polygon: Polygon): PixelSpan[] {
  return getOuterRing(polygon)
    .slice(1)
    .map(raster.toPixel)
    .filter(([x, y]) => x >= 0 && x < raster.width && y >= 0 && y < raster.height)
    .map(([x, y]) => Math.floor(y) * raster.width + Math.floor(x))
    .map(index => ({ raster, startIndex: index, endIndex: index + 1 }));
}

/**
 * Selects the pixels of `rasters` whose centers lie inside `polygon`. A polygon that is too small
 * or narrow to contain a center gets the pixels under its vertices.
 */
export function selectPixelSpans(rasters: Raster[], polygon: Polygon): PixelSpan[] {
  const spans = rasters.flatMap(raster => listInteriorSpans(raster, polygon));
  return spans.length > 0 ? spans : rasters.flatMap(raster => listVertexSpans(raster, polygon));
}
