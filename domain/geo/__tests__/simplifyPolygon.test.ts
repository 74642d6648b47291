import { buildPolygon, buildShorelineOffsets } from '@dev/samples/samplePolygons';
import { buildSquare, TEST_CENTER } from '@test/support/boundaryFiles';

import { measurePolygon } from '../measurePolygon';
import { countVertices } from '../polygon';
import { simplifyPolygon } from '../simplifyPolygon';

const SHORELINE = buildPolygon(TEST_CENTER, buildShorelineOffsets(5000, 1000));

test('returns a polygon that is within the limit unchanged', () => {
  expect(simplifyPolygon(buildSquare(200), 4)).toEqual(buildSquare(200));
});

test.each([30, 200])('keeps at most %d vertices', maxVertexCount => {
  expect(countVertices(simplifyPolygon(SHORELINE, maxVertexCount))).toBeLessThanOrEqual(
    maxVertexCount,
  );
});

test('keeps the area within 1% at 200 vertices', () => {
  const { areaHa } = measurePolygon(simplifyPolygon(SHORELINE, 200));

  expect(Math.abs(areaHa / measurePolygon(SHORELINE).areaHa - 1)).toBeLessThan(0.01);
});
