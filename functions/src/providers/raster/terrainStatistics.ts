import { max, mean, min, range } from 'd3-array';

import type { Polygon } from '@domain/geo/polygon';
import { roundToDecimals } from '@domain/math';
import type { PayloadByKind } from '@domain/snapshots/payloads';

import { selectPixelSpans, type Raster } from './pixelMask';

const MAX_LEVEL_SLOPE_PERCENT = 3;
const MAX_GENTLE_SLOPE_PERCENT = 15;

/** Horn's method on the 3 x 3 pixels around `index`. NaN when one of them has no data. */
function computeSlopePercent(raster: Raster, index: number, resolutionMeters: number): number {
  const getElevation = (columnOffset: number, rowOffset: number) =>
    raster.values[index + rowOffset * raster.width + columnOffset] ?? NaN;
  const sumColumn = (offset: number) =>
    getElevation(offset, -1) + 2 * getElevation(offset, 0) + getElevation(offset, 1);
  const sumRow = (offset: number) =>
    getElevation(-1, offset) + 2 * getElevation(0, offset) + getElevation(1, offset);
  const rise = Math.hypot(sumColumn(1) - sumColumn(-1), sumRow(1) - sumRow(-1));
  return (100 * rise) / (8 * resolutionMeters);
}

/**
 * Describes the elevations in `polygon`, or returns null when all are NaN (nodata). `raster` must
 * extend one pixel beyond `polygon`.
 */
export function computeTerrainStatistics(
  raster: Raster,
  polygon: Polygon,
  resolutionMeters: number,
): PayloadByKind['terrain'] | null {
  const indexes = selectPixelSpans([raster], polygon).flatMap(span =>
    range(span.startIndex, span.endIndex),
  );
  const elevations = indexes.map(index => raster.values[index] ?? NaN);
  const slopes = indexes
    .map(index => computeSlopePercent(raster, index, resolutionMeters))
    .filter(Number.isFinite);
  if (slopes.length === 0) return null;

  const levelCount = slopes.filter(slope => slope < MAX_LEVEL_SLOPE_PERCENT).length;
  const steepCount = slopes.filter(slope => slope > MAX_GENTLE_SLOPE_PERCENT).length;
  const roundStatistic = (value = NaN) => roundToDecimals(value, 1);
  return {
    minElevationMeters: roundStatistic(min(elevations)),
    meanElevationMeters: roundStatistic(mean(elevations)),
    maxElevationMeters: roundStatistic(max(elevations)),
    meanSlopePercent: roundStatistic(mean(slopes)),
    maxSlopePercent: roundStatistic(max(slopes)),
    slopeShares: {
      level: levelCount / slopes.length,
      gentle: (slopes.length - levelCount - steepCount) / slopes.length,
      steep: steepCount / slopes.length,
    },
    resolutionMeters: Math.round(resolutionMeters),
  };
}
