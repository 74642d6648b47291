import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import {
  buildPolygon,
  buildShorelineOffsets,
  buildSquareOffsets,
  type Offset,
} from '@dev/samples/samplePolygons';
import { buildSquare, getOutcome, requireBoundary, TEST_CENTER } from '@test/support/boundaryFiles';

import { computeBounds, createPolygon, createRectangle, getOuterRing } from '../../geo/polygon';
import { decodePolygon, encodePolygon } from '../../geo/polygonEncoding';
import { validateBoundary } from '../validateBoundary';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

/** Star-shaped, and so valid, polygons of up to 10 km across, anywhere outside the polar regions. */
const polygonArbitrary = fc
  .tuple(
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: -80, max: 80 }),
    fc.array(fc.integer({ min: 100, max: 5000 }), { minLength: 3, maxLength: 30 }),
  )
  .map(([longitude, latitude, radii]) =>
    buildPolygon(
      [longitude, latitude],
      radii.map((radius, index) => {
        const angle = (2 * Math.PI * index) / radii.length;
        return [radius * Math.cos(angle), radius * Math.sin(angle)];
      }),
    ),
  );

function validateRings(...rings: Offset[][]) {
  return validateBoundary(buildPolygon(TEST_CENTER, ...rings));
}

/** Builds rings from "x y, x y" text in thousandths of a degree, so collinear points are exact. */
function buildGridPolygon(...rings: string[]) {
  return createPolygon(
    rings.map(ring =>
      ring.split(', ').map(pair => {
        const [x = 0, y = 0] = pair.split(' ').map(Number);
        return [x / 1000, y / 1000];
      }),
    ),
  );
}

test('measures a 200 m square as 4 ha', () => {
  expect(requireBoundary(validateBoundary(buildSquare(200))).areaHa).toBeCloseTo(4, 3);
});

test('area is within 0.001% of GeographicLib', () => {
  fc.assert(
    fc.property(polygonArbitrary, input => {
      const { polygon, areaHa } = requireBoundary(validateBoundary(input));
      const geodesicPolygon = Geodesic.WGS84.Polygon();
      for (const [x, y] of getOuterRing(polygon)) geodesicPolygon.AddPoint(y, x);
      const expectedHa = (geodesicPolygon.Compute(false, true).area ?? NaN) / 10_000;

      expect(Math.abs(areaHa / expectedHa - 1)).toBeLessThan(1e-5);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an encoded boundary validates again with the same area', () => {
  fc.assert(
    fc.property(polygonArbitrary, input => {
      const { polygon, areaHa } = requireBoundary(validateBoundary(input));
      const result = validateBoundary(decodePolygon(encodePolygon(polygon)));

      expect(requireBoundary(result).areaHa).toBe(areaHa);
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds a self-intersection exactly when a pairwise search does', () => {
  const meters = fc.noBias(fc.integer({ min: -3000, max: 3000 }));
  const offsetsArbitrary = fc.array(fc.tuple(meters, meters), { minLength: 4, maxLength: 7 });
  fc.assert(
    fc.property(offsetsArbitrary, offsets => {
      const isExpected = kinks(buildPolygon(TEST_CENTER, offsets)).features.length > 0;

      expect(getOutcome(validateRings(offsets)) === 'self_intersection').toBe(isExpected);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [9.9, 'area_too_small'],
  [10.1, 'ok'],
  [9_990, 'ok'],
  [10_010, 'area_too_large'],
])('a square of %d m is %s', (sideMeters, expected) => {
  expect(getOutcome(validateBoundary(buildSquare(sideMeters)))).toBe(expected);
});

test.each([
  ['two vertices', '0 0, 1 1', 'area_too_small'],
  ['collinear vertices', '0 0, 1 1, 2 2, 3 3', 'area_too_small'],
  ['a repeated vertex', '0 0, 0 0, 2 0, 2 2, 0 0', 'ok'],
  ['a vertex within a straight edge', '0 0, 1 0, 2 0, 2 2', 'ok'],
  ['a crossing closing edge', '0 0, 2 0, 0 2, 2 2', 'self_intersection'],
  ['a crossing at a shared vertex', '0 0, 1 1, 2 2, 2 0, 1 1, 0 2', 'self_intersection'],
  ['an edge that doubles back', '0 0, 4 0, 2 0, 2 2', 'self_intersection'],
])('a ring with %s (%s) is %s', (_description, ring, expected) => {
  expect(getOutcome(validateBoundary(buildGridPolygon(ring)))).toBe(expected);
});

test.each([
  ['touches the outer ring at a point', '0 2, 1 1, 1 3', 'ok'],
  ['crosses the outer ring', '3 1, 5 2, 3 3', 'self_intersection'],
  ['shares an edge with the outer ring', '0 1, 0 3, 1 2', 'self_intersection'],
])('a hole that %s (%s) is %s', (_description, hole, expected) => {
  expect(getOutcome(validateBoundary(buildGridPolygon('0 0, 4 0, 4 4, 0 4', hole)))).toBe(expected);
});

test('subtracts a hole from the area', () => {
  const result = validateRings(buildSquareOffsets(200), buildSquareOffsets(100));

  expect(requireBoundary(result).areaHa).toBeCloseTo(3, 3);
});

test('drops an inner ring that lies outside the outer ring', () => {
  const result = validateRings(buildSquareOffsets(200), buildSquareOffsets(100, [-500, 0]));

  expect(requireBoundary(result).polygon.coordinates).toHaveLength(1);
});

test('keeps longitudes continuous across the antimeridian', () => {
  const result = validateBoundary(createRectangle([-179.99, -16.01, 179.99, -16]));

  const bounds = computeBounds(getOuterRing(requireBoundary(result).polygon));

  expect(bounds).toEqual([179.99, -16.01, 180.01, -16]);
});

test('refuses a rectangle from -180 to 180 degrees as area_too_large', () => {
  expect(getOutcome(validateBoundary(createRectangle([-180, -90, 180, 90])))).toBe(
    'area_too_large',
  );
});

test('refuses UTM coordinates', () => {
  const polygon = createRectangle([457_000, 4_661_000, 457_400, 4_661_400]);

  expect(getOutcome(validateBoundary(polygon))).toBe('projected_coordinates');
});

test('refuses 100,001 vertices', () => {
  expect(getOutcome(validateRings(buildShorelineOffsets(100_001, 1000)))).toBe('too_many_vertices');
});

test('refuses a polygon that exceeds the chain pair limit', () => {
  const nestedRings = Array.from({ length: 1000 }, (_, index) =>
    buildSquareOffsets(5000 - 4 * index),
  );

  expect(getOutcome(validateRings(...nestedRings))).toBe('too_many_vertices');
});
