import type { Position } from '../geo/position';
import type { BoundaryErrorCode } from './boundary';

/** A polygon that is not empty. Its coordinates are parsed only if it is the one that is needed. */
export interface FilePolygon {
  name: string | null;
  parseRings: () => Position[][];
}

export class BoundaryFileError extends Error {
  constructor(
    readonly errorCode: BoundaryErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Parses one coordinate, which KML and some GeoJSON exporters write as text. */
export function parseDegrees(value: unknown): number {
  const degrees = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  if (typeof degrees === 'number' && Number.isFinite(degrees)) return degrees;
  throw new BoundaryFileError('malformed_file', `Coordinate ${String(value)} is not a number`);
}
