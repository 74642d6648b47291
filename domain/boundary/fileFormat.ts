import type { Position } from '../geo/position';
import type { BoundaryErrorCode } from './boundary';

/** A polygon as a file states it, before validation. */
export interface FilePolygon {
  rings: Position[][];
  name: string | null;
}

/** A fault of the whole file, as opposed to one of its polygons. */
export class BoundaryFileError extends Error {
  constructor(
    readonly errorCode: BoundaryErrorCode,
    message: string,
  ) {
    super(message);
  }
}
