import { rollups, sort, sum } from 'd3-array';

import type { Polygon } from '@domain/geo/polygon';
import type { CoverClass, PayloadByKind } from '@domain/snapshots/payloads';

import { ProviderError } from '../http';
import { selectPixelSpans, type Raster } from './pixelMask';

export interface CoverLegend {
  provider: string;
  nodataCode: number;
  classByCode: Record<number, CoverClass>;
}

/** Counts the pixels of 8-bit `rasters` in `polygon`, by class code. */
export function countClassCodes(rasters: Raster[], polygon: Polygon): Map<number, number> {
  const counts = new Uint32Array(256);
  for (const { raster, startIndex, endIndex } of selectPixelSpans(rasters, polygon)) {
    for (let index = startIndex; index < endIndex; index++) {
      const code = raster.values[index] ?? 0;
      counts[code] = (counts[code] ?? 0) + 1;
    }
  }
  return new Map([...counts.entries()].filter(([, count]) => count > 0));
}

/** Returns each class's share of the pixels that have data, or null when none has. */
export function computeCoverShares(
  rasters: Raster[],
  polygon: Polygon,
  { provider, nodataCode, classByCode }: CoverLegend,
): PayloadByKind['landcover']['classes'] | null {
  const countByCode = countClassCodes(rasters, polygon);
  if (countByCode.size === 0) {
    throw new ProviderError('invalid_response', `${provider} sent a raster of another area`);
  }
  countByCode.delete(nodataCode);
  if (countByCode.size === 0) return null;

  function getCoverClass(code: number): CoverClass {
    const coverClass = classByCode[code];
    if (coverClass) return coverClass;
    throw new ProviderError('invalid_response', `${provider} sent unknown class code ${code}`);
  }

  const totalCount = sum(countByCode.values());
  const shares = rollups(
    countByCode,
    entries => sum(entries, ([, count]) => count) / totalCount,
    ([code]) => getCoverClass(code),
  );
  return sort(shares, ([, share]) => -share).map(([coverClass, share]) => ({ coverClass, share }));
}
