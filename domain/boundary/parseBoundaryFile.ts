import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_BOUNDARY_FILE_BYTES, type Boundary, type BoundaryErrorCode } from './boundary';
import { BoundaryFileError, type FilePolygon } from './fileFormat';
import { readGeoJsonPolygons } from './readGeoJson';
import { readKmlPolygons } from './readKml';
import { extractKmlEntries, isZipArchive } from './readKmz';
import { validateBoundary } from './validateBoundary';

export type BoundaryFileResult =
  | { ok: true; boundary: Boundary; name: string | null; hasMorePolygons: boolean }
  | { ok: false; errorCode: BoundaryErrorCode; hasMorePolygons?: true };

/** The content decides the format, because pickers and mail apps often change a file's extension. */
function* readPolygons(bytes: Uint8Array): Generator<FilePolygon> {
  for (const documentBytes of isZipArchive(bytes) ? extractKmlEntries(bytes) : [bytes]) {
    const text = legacyHookDecode(documentBytes).trim();
    yield* text.startsWith('<') ? readKmlPolygons(text) : readGeoJsonPolygons(text);
  }
}

function readFirstPolygons(bytes: Uint8Array, maxCount: number): FilePolygon[] {
  const polygons: FilePolygon[] = [];
  for (const polygon of readPolygons(bytes)) {
    polygons.push(polygon);
    if (polygons.length === maxCount) break;
  }
  return polygons;
}

/** The JSON, XML and ZIP parsers report a damaged file with errors of their own. */
function catchFileError<Value>(read: () => Value) {
  try {
    return { ok: true, value: read() } as const;
  } catch (error) {
    const errorCode = error instanceof BoundaryFileError ? error.errorCode : 'malformed_file';
    return { ok: false, errorCode } as const;
  }
}

/** Reads and validates one polygon of a GeoJSON, KML or KMZ file, by default the first. */
export function parseBoundaryFile(bytes: Uint8Array, polygonIndex = 0): BoundaryFileResult {
  if (bytes.length > MAX_BOUNDARY_FILE_BYTES) return { ok: false, errorCode: 'file_too_large' };

  const polygons = catchFileError(() => readFirstPolygons(bytes, polygonIndex + 2));
  if (!polygons.ok) return polygons;
  const [polygon, nextPolygon] = polygons.value.slice(polygonIndex);
  if (!polygon) return { ok: false, errorCode: 'no_boundary' };

  const rings = catchFileError(polygon.parseRings);
  const result = rings.ok ? validateBoundary({ type: 'Polygon', coordinates: rings.value }) : rings;
  const hasMorePolygons = nextPolygon !== undefined;
  if (result.ok) return { ...result, name: polygon.name, hasMorePolygons };
  return hasMorePolygons ? { ...result, hasMorePolygons } : result;
}
