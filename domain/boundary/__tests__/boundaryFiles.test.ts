import fc from 'fast-check';
import { zipSync } from 'fflate';

import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import {
  buildSquare,
  formatKmlDocument,
  formatPlacemark,
  getOutcome,
  POINT_PLACEMARK,
  requireBoundary,
} from '@test/support/boundaryFiles';

import { exportBoundary, MAX_BOUNDARY_FILE_BYTES, parseBoundaryFile, validateBoundary } from '..';

const SQUARE = buildSquare(200);
const FEATURE = { type: 'Feature', properties: null, geometry: SQUARE };
const PLACEMARK = formatPlacemark(SQUARE);
const KML = formatKmlDocument([PLACEMARK]);

function parseContent(content: string | Uint8Array, polygonIndex?: number) {
  return parseBoundaryFile(Buffer.from(content), polygonIndex);
}

function formatCollection(...geometries: unknown[]): string {
  const features = geometries.map(geometry => ({ ...FEATURE, geometry }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('parseBoundaryFile', () => {
  test.each([
    ['a bare GeoJSON polygon', JSON.stringify(SQUARE)],
    ['an array of features', JSON.stringify([FEATURE])],
    [
      'a MultiPolygon',
      formatCollection({ type: 'MultiPolygon', coordinates: [SQUARE.coordinates] }),
    ],
    [
      'a GeometryCollection',
      formatCollection({ type: 'GeometryCollection', geometries: [SQUARE] }),
    ],
    [
      'empty geometries first',
      formatCollection(null, { type: 'Polygon', coordinates: [] }, SQUARE),
    ],
    ['a UTF-8 byte order mark', `\uFEFF${formatCollection(SQUARE)}`],
    ['coordinates as text', formatCollection(SQUARE).replace(/-?\d+\.\d+/g, '"$&"')],
    ['a damaged second polygon', formatKmlDocument([PLACEMARK, PLACEMARK.replace(',42.', ',x.')])],
    ['UTF-16 KML', Buffer.from(`\uFEFF${KML}`, 'utf16le')],
    ['a blank line before the XML declaration', `\r\n${KML}`],
    ['namespace prefixes', KML.replace(/<(\/?)(\w)/g, '<$1kml:$2')],
    ['spaces after commas', KML.replaceAll(',', ', ')],
    ['an empty KML polygon first', formatKmlDocument(['<Polygon/>', POINT_PLACEMARK, PLACEMARK])],
    [
      'a KMZ from macOS',
      zipSync({ '__MACOSX/._a.kml': Buffer.alloc(9), 'a.kml': Buffer.from(KML) }),
    ],
  ])('reads 4 ha from a file with %s', (_description, content) => {
    expect(requireBoundary(parseContent(content)).areaHa).toBeCloseTo(4, 3);
  });

  test.each([
    ['only a point', 'no_boundary', formatKmlDocument([POINT_PLACEMARK])],
    ['only a line', 'no_boundary', formatCollection({ ...SQUARE, type: 'MultiLineString' })],
    ['an archive without KML', 'no_boundary', zipSync({ 'a.shp': Buffer.alloc(9) })],
    ['no content', 'malformed_file', ''],
    ['truncated JSON', 'malformed_file', JSON.stringify(FEATURE).slice(0, -5)],
    ['a coordinate that is not a number', 'malformed_file', KML.replace(',42.', ',x.')],
    ['a blank coordinate', 'malformed_file', formatCollection(SQUARE).replace(/-93\.\d+/, '" "')],
    [
      'KML truncated long after its first polygon',
      'malformed_file',
      formatKmlDocument(Array<string>(500).fill(PLACEMARK)).slice(0, -50),
    ],
    ['more than 5 MB', 'file_too_large', KML.padEnd(MAX_BOUNDARY_FILE_BYTES + 1)],
    [
      'more than 5 MB of KML in an archive',
      'file_too_large',
      zipSync({ 'doc.kml': Buffer.from(KML.padEnd(MAX_BOUNDARY_FILE_BYTES + 1)) }),
    ],
  ])('a file with %s is refused as %s', (_description, errorCode, content) => {
    expect(parseContent(content)).toEqual({ ok: false, errorCode });
  });

  test('returns the first of two polygons with hasMorePolygons', () => {
    const content = formatKmlDocument([formatPlacemark(SQUARE, 'North'), PLACEMARK]);

    expect(parseContent(content)).toMatchObject({ name: 'North', hasMorePolygons: true });
  });

  test('reads a later polygon by its index', () => {
    const content = formatKmlDocument([PLACEMARK, formatPlacemark(SQUARE, 'South')]);

    expect(parseContent(content, 1)).toMatchObject({ name: 'South', hasMorePolygons: false });
  });

  test('sets hasMorePolygons when the first of two polygons is refused', () => {
    expect(parseContent(formatCollection(buildSquare(5), SQUARE))).toEqual({
      ok: false,
      errorCode: 'area_too_small',
      hasMorePolygons: true,
    });
  });

  test('refuses every truncation of a KML file as malformed', () => {
    fc.assert(
      fc.property(fc.nat(KML.length - 1), length => {
        expect(getOutcome(parseContent(KML.slice(0, length)))).toBe('malformed_file');
      }),
      { seed: 1 },
    );
  });
});

describe.each(['geojson', 'kml'] as const)('exportBoundary as %s', format => {
  test.each([-93.52, 180])('imports again with the same area at longitude %d', longitude => {
    const rings = [buildSquareOffsets(300), buildSquareOffsets(100)];
    const boundary = requireBoundary(validateBoundary(buildPolygon([longitude, 42], ...rings)));

    const { content } = exportBoundary('Meadow', boundary.polygon, format);

    expect(requireBoundary(parseContent(content)).areaHa).toBe(boundary.areaHa);
  });

  test('keeps a name that contains markup as text', () => {
    const name = 'Núñez & "Sons" </name> 🌻';

    expect(parseContent(exportBoundary(name, SQUARE, format).content)).toMatchObject({ name });
  });

  test('removes path characters from the file name', () => {
    expect(exportBoundary('../Río / 2', SQUARE, format).fileName).toBe(`Río-2.${format}`);
  });
});
