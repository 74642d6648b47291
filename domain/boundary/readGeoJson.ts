import { z } from 'zod';

import type { Position } from '../geo/position';
import { BoundaryFileError, type FilePolygon } from './fileFormat';

const NAME_PROPERTY_PATTERN = /^(field[_ ]?)?(name|title)$/i;

/** Members stay unparsed until the walk reaches them, so the rest of a large file costs nothing. */
const nodeSchema = z.object({
  type: z.string().optional(),
  features: z.custom<unknown[]>(Array.isArray).nullish(),
  geometries: z.custom<unknown[]>(Array.isArray).nullish(),
  coordinates: z.custom<unknown[]>(Array.isArray).nullish(),
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

const arraySchema = z.custom<unknown[]>(Array.isArray);

// A schema for each position would dominate the time that a large boundary takes to read.
function parsePosition(value: unknown): Position {
  if (Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number') {
    return [value[0], value[1]];
  }
  throw new BoundaryFileError('malformed_file', 'A GeoJSON position must start with two numbers');
}

function parseRings(coordinates: unknown): Position[][] {
  return arraySchema
    .parse(coordinates ?? [])
    .map(ring => arraySchema.parse(ring).map(parsePosition));
}

function findName(properties: Record<string, unknown>): string | undefined {
  return Object.keys(properties)
    .filter(key => NAME_PROPERTY_PATTERN.test(key))
    .map(key => properties[key])
    .find(value => typeof value === 'string');
}

function* walkNode(value: unknown, parentName: string | null): Generator<FilePolygon> {
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) {
    for (const member of value) yield* walkNode(member, parentName);
    return;
  }

  const node = nodeSchema.parse(value);
  const name = findName(node.properties) ?? parentName;
  if (node.type === 'Polygon') {
    yield { rings: parseRings(node.coordinates), name };
  } else if (node.type === 'MultiPolygon') {
    for (const part of node.coordinates ?? []) yield { rings: parseRings(part), name };
  } else {
    yield* walkNode(node.features ?? node.geometries ?? node.geometry, name);
  }
}

/** Yields the polygons of a GeoJSON text in document order. */
export function readGeoJsonPolygons(text: string): Iterable<FilePolygon> {
  return walkNode(JSON.parse(text), null);
}
