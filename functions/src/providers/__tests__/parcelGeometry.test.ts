import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'd3-array';
import fc from 'fast-check';

import { buildPolygon, buildSquareOffsets, type Offset } from '@dev/samples/samplePolygons';
import { createPolygon, createRectangle, getOuterRing, type Polygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { buildParcel } from '@test/support/landProviders';

import { selectPixelSpans, type Raster } from '../raster/pixelMask';
import { createParcelIndex } from '../vector/parcelIndex';
import type { Shape } from '../vector/shape';

describe('selectPixelSpans', () => {
  const SIZE = 20;
  const RASTER: Raster = { width: SIZE, height: SIZE, values: [], toPixel: position => position };
  const listIndexes = (polygon: Polygon) =>
    selectPixelSpans([RASTER], polygon).flatMap(span => range(span.startIndex, span.endIndex));
  const buildStar = (radii: number[]) =>
    radii.map((radius, index): Position => {
      const angle = 0.1 + (2 * Math.PI * index) / radii.length;
      return [9.3 + radius * Math.cos(angle), 10.1 + radius * Math.sin(angle)];
    });
  const generateRadii = (min: number, max: number) =>
    fc.array(fc.integer({ min, max }), { minLength: 8, maxLength: 30 });

  test('selects the pixels whose centers are in a concave polygon with a hole', () => {
    const property = fc.property(generateRadii(5, 14), generateRadii(1, 4), (outer, hole) => {
      const polygon = createPolygon([buildStar(outer), buildStar(hole)]);
      const expectedIndexes = range(SIZE * SIZE).filter(index =>
        booleanPointInPolygon([(index % SIZE) + 0.5, Math.floor(index / SIZE) + 0.5], polygon),
      );

      expect(listIndexes(polygon)).toEqual(expectedIndexes);
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('selects the pixel under a polygon that contains no center', () => {
    expect(new Set(listIndexes(createRectangle([3.1, 2.1, 3.3, 2.3])))).toEqual(new Set([43]));
  });
});

describe('a square parcel of 1,000 m with a hole of 200 m', () => {
  const CENTER: Position = [-93.52, 42.1];
  const polygon = buildPolygon(CENTER, buildSquareOffsets(1000), buildSquareOffsets(200));
  const index = createParcelIndex(buildParcel(polygon));
  const buildLine = (start: Offset, end: Offset): Shape => ({
    paths: [getOuterRing(buildPolygon(CENTER, [start, end])).slice(0, 2)],
    isArea: false,
  });
  const buildArea = (sideMeters: number, center?: Offset): Shape => ({
    paths: buildPolygon(CENTER, buildSquareOffsets(sideMeters, center)).coordinates,
    isArea: true,
  });

  test.each([
    [120, 'a line along its edge, without a vertex nearby', buildLine([-5000, 620], [5000, 620])],
    [0, 'a line that crosses it', buildLine([-900, 300], [900, 300])],
    [0, 'a line within it', buildLine([300, 300], [310, 310])],
    [90, 'a line within the hole', buildLine([-10, 0], [10, 0])],
    [0, 'an area that contains it', buildArea(9000)],
    [50, 'an area beside it', buildArea(100, [600, 0])],
    [null, 'a line beyond the limit', buildLine([900, 900], [1200, 900])],
  ])('has the distance %s to %s', (expectedMeters, _description, shape) => {
    const distanceMeters = index.measureDistance(shape, 500);

    expect(distanceMeters && Math.round(distanceMeters)).toBe(expectedMeters);
  });

  test('contains 800 m of a line through the hole', () => {
    expect(index.measureLengthInside(buildLine([-900, 0], [900, 0]))).toBeCloseTo(800, 1);
  });
});
