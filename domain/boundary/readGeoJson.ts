import { z } from 'zod';

import type { Position } from '../geo/position';
import { BoundaryFileError, parseDegrees, type FilePolygon } from './fileFormat';

const NAME_PROPERTY_PATTERN = /^(field[_ ]?)?(name|title)$/i;

/** Members stay unparsed until the traversal reaches them, so unused features are skipped. */
const nodeSchema = z.looseObject({ properties: z.record(z.string(), z.unknown()).catch({}) });

// A schema for each position would dominate the time that a large boundary takes to read.
function requireArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new BoundaryFileError('malformed_file', `Expected a coordinate array, got ${typeof value}`);
}

function parsePosition(value: unknown): Position {
  const values = requireArray(value);
  return [parseDegrees(values[0]), parseDegrees(values[1])];
}

function findName(properties: Record<string, unknown>): string | undefined {
  return Object.keys(properties)
    .filter(key => NAME_PROPERTY_PATTERN.test(key))
    .map(key => properties[key])
    .find(value => typeof value === 'string');
}

function* traverseNode(value: unknown, parentName: string | null): Generator<FilePolygon> {
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) {
    for (const member of value) yield* traverseNode(member, parentName);
    return;
  }

  const node = nodeSchema.parse(value);
  const name = findName(node.properties) ?? parentName;
  if (node.type !== 'Polygon' && node.type !== 'MultiPolygon') {
    yield* traverseNode(node.features ?? node.geometries ?? node.geometry, name);
    return;
  }

  const coordinates = requireArray(node.coordinates ?? []);
  for (const part of node.type === 'Polygon' ? [coordinates] : coordinates) {
    const rings = requireArray(part).map(requireArray);
    if (!rings[0]?.length) continue;
    yield { name, parseRings: () => rings.map(ring => ring.map(parsePosition)) };
  }
}

/** Yields the polygons of a GeoJSON text in document order. */
export function readGeoJsonPolygons(text: string): Iterable<FilePolygon> {
  return traverseNode(JSON.parse(text), null);
}
