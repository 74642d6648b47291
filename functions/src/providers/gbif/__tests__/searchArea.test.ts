import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { createLocalProjection } from '@domain/geo/localProjection';
import { createPolygon, createRectangle, mapEdges } from '@domain/geo/polygon';
import { computeDistanceMeters, positionSchema, type Position } from '@domain/geo/position';
import { sumValues } from '@domain/math';

import { createBufferArea } from '../searchArea';

const GARDEN = createRectangle([-93.5201, 42.1, -93.52, 42.1001]);

function parseRing({ geometry }: { geometry: string }): Position[] {
  const vertices = geometry.slice('POLYGON(('.length, -'))'.length).split(',');
  return vertices.map(vertex => positionSchema.parse(vertex.split(' ').map(Number)));
}

test('surrounds a 0.01 ha field at 5 km, within the rounding of a vertex', () => {
  const errorsMeters = parseRing(createBufferArea(GARDEN, 5000)).map(vertex =>
    Math.abs(computeDistanceMeters(vertex, [-93.52, 42.1]) - 5000),
  );

  expect(Math.max(...errorsMeters)).toBeLessThan(90);
});

test('winds counter-clockwise', () => {
  const ring = parseRing(createBufferArea(GARDEN, 5000));

  const crossProducts = mapEdges(ring, ([x1, y1], [x2, y2]) => x1 * y2 - x2 * y1);

  expect(sumValues(crossProducts)).toBeGreaterThan(0);
});

test('wraps longitudes across the antimeridian', () => {
  const ring = parseRing(createBufferArea(createRectangle([179.99, -16.8, 180.01, -16.79]), 5000));

  expect(ring[0]?.[0]).toBe(-179.943);
});

test('contains every point within 4.8 km of a vertex of any field', () => {
  const offset = fc.integer({ min: -5000, max: 5000 });
  const points = fc.array(fc.record({ x: offset, y: offset }), { minLength: 3, maxLength: 12 });
  const latitudes = fc.integer({ min: -70, max: 70 });
  const angles = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });

  const property = fc.property(points, latitudes, angles, (vertices, latitude, angle) => {
    const { toPosition } = createLocalProjection([20, latitude]);
    const area = createBufferArea(createPolygon([vertices.map(toPosition)]), 5000);
    const buffer = createPolygon([parseRing(area).slice(0, -1)]);
    for (const { x, y } of vertices) {
      const probe = toPosition({ x: x + 4800 * Math.cos(angle), y: y + 4800 * Math.sin(angle) });
      expect(booleanPointInPolygon(probe, buffer)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
