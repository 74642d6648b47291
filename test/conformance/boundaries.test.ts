import { z } from 'zod';

import { exportBoundary, parseBoundaryFile, validateBoundary } from '@domain/boundary';
import { MAX_OUTLINE_VERTEX_COUNT } from '@domain/fields/field';
import { measurePolygon } from '@domain/geo/measurePolygon';
import { countVertices, getOuterRing, type Polygon } from '@domain/geo/polygon';
import { decodePolygon, encodePolygon } from '@domain/geo/polygonEncoding';
import { computeDistanceMeters, positionSchema } from '@domain/geo/position';
import { simplifyPolygon } from '@domain/geo/simplifyPolygon';

import { getOutcome, requireBoundary } from '../support/boundaryFiles';
import { readReferenceFile } from './referenceFiles';

const expectationSchema = z.object({
  file: z.string(),
  outcomes: z.array(z.string()),
  polygonCount: z.number().nullable(),
  areaHa: z.number().nullable(),
  centroid: positionSchema.nullable(),
});

const cases = z
  .array(expectationSchema)
  .parse(JSON.parse(readReferenceFile('boundaries/expected.json').toString()))
  .map(expected => ({
    expected,
    result: parseBoundaryFile(readReferenceFile(`boundaries/${expected.file}`)),
  }));
const acceptedCases = cases.flatMap(({ expected, result }) =>
  result.ok ? [{ expected, ...result }] : [],
);

function measureOuterRingHa(polygon: Polygon): number {
  return measurePolygon({ ...polygon, coordinates: [getOuterRing(polygon)] }).areaHa;
}

test.each(cases)('$expected.file has an accepted outcome', ({ expected, result }) => {
  expect(expected.outcomes).toContain(getOutcome(result));
});

describe.each(acceptedCases)('$expected.file', ({ expected, boundary, hasMorePolygons }) => {
  test('has an area within 0.05%', () => {
    expect(Math.abs(boundary.areaHa / (expected.areaHa ?? NaN) - 1)).toBeLessThan(0.0005);
  });

  test('has a centroid within 0.5 m', () => {
    expect(computeDistanceMeters(boundary.centroid, expected.centroid ?? [0, 0])).toBeLessThan(0.5);
  });

  test('reports whether more polygons follow', () => {
    expect(hasMorePolygons).toBe((expected.polygonCount ?? 0) > 1);
  });

  test('reaches the function unchanged', () => {
    const result = validateBoundary(decodePolygon(encodePolygon(boundary.polygon)));

    expect(requireBoundary(result).areaHa).toBe(boundary.areaHa);
  });

  test('has a valid outline whose outer ring is within 2% of the original area', () => {
    const outline = simplifyPolygon(boundary.polygon, MAX_OUTLINE_VERTEX_COUNT);
    const areaRatio = measureOuterRingHa(outline) / measureOuterRingHa(boundary.polygon);

    expect(countVertices(outline)).toBeLessThanOrEqual(MAX_OUTLINE_VERTEX_COUNT);
    expect(validateBoundary(outline).ok).toBe(true);
    expect(Math.abs(areaRatio - 1)).toBeLessThan(0.02);
  });

  test.each(['geojson', 'kml'] as const)('keeps its area through a %s export', format => {
    const { content } = exportBoundary('Field', boundary.polygon, format);

    expect(requireBoundary(parseBoundaryFile(Buffer.from(content))).areaHa).toBe(boundary.areaHa);
  });
});
