import { toFileBaseName } from '../format/fileNames';
import { wrapPosition, type Polygon, type Ring } from '../geo/polygon';

export type BoundaryFormat = 'geojson' | 'kml';

const COORDINATE_DECIMAL_COUNT = 8;

function formatGeoJson(name: string, polygon: Polygon): string {
  const feature = { type: 'Feature', properties: { name }, geometry: polygon };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

/** Escapes markup, and drops the control characters that XML 1.0 cannot represent. */
function escapeXml(text: string): string {
  return text
    .replace(/[^ -\uFFFD]/g, '')
    .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatKmlRing(ring: Ring, ringIndex: number): string {
  const tagName = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  const tuples = ring.map(position =>
    wrapPosition(position)
      .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(','),
  );
  return `<${tagName}><LinearRing><coordinates>${tuples.join(' ')}</coordinates></LinearRing></${tagName}>`;
}

function formatKml(name: string, polygon: Polygon): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
  <Document>
    <Placemark>
      <name>${escapeXml(name)}</name>
      <Style><PolyStyle><color>33ffffff</color></PolyStyle></Style>
      <Polygon>${polygon.coordinates.map(formatKmlRing).join('')}</Polygon>
    </Placemark>
  </Document>
</kml>
`;
}

const FORMATS = {
  geojson: { mimeType: 'application/geo+json', formatContent: formatGeoJson },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', formatContent: formatKml },
};

/** Returns the boundary of the field called `name` as a UTF-8 text file. */
export function exportBoundary(name: string, polygon: Polygon, format: BoundaryFormat) {
  const { mimeType, formatContent } = FORMATS[format];
  return {
    fileName: `${toFileBaseName(name)}.${format}`,
    mimeType,
    content: formatContent(name, polygon),
  };
}
