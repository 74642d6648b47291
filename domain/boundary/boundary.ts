import { formatNumber } from '../format/numbers';
import type { Polygon } from '../geo/polygon';
import type { Position } from '../geo/position';

export const MIN_AREA_HA = 0.01;
export const MAX_AREA_HA = 10_000;
export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 100_000;
export const MAX_BOUNDARY_FILE_BYTES = 5 * 1024 * 1024;

export interface Boundary {
  polygon: Polygon;
  areaHa: number;
  centroid: Position;
}

export const BOUNDARY_ERROR_MESSAGES = {
  no_boundary: 'No boundary found in file',
  malformed_file: 'This file is empty or damaged, or it isn’t GeoJSON, KML or KMZ.',
  file_too_large: 'This file holds more than 5 MB. Export only the boundary that you need.',
  projected_coordinates:
    'These coordinates aren’t longitude and latitude. Export the file again as WGS 84 (EPSG:4326).',
  too_many_vertices: `This boundary has too many points. Simplify it, to ${formatNumber(MAX_VERTEX_COUNT)} at the very most, and try again.`,
  self_intersection: 'The edges of this boundary cross or touch each other.',
  area_too_small: `This area is too small. A field needs at least ${MIN_AREA_HA} ha.`,
  area_too_large: `This area is too large. A field can be at most ${formatNumber(MAX_AREA_HA)} ha.`,
};
export type BoundaryErrorCode = keyof typeof BOUNDARY_ERROR_MESSAGES;

export type BoundaryResult =
  { ok: true; boundary: Boundary } | { ok: false; errorCode: BoundaryErrorCode };
