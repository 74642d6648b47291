import { SaxesParser } from 'saxes';

import type { Position } from '../geo/position';
import { BoundaryFileError, parseDegrees, type FilePolygon } from './fileFormat';

const CHUNK_LENGTH = 16_384;

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Parses `longitude,latitude[,altitude]` tuples. Google Earth also accepts spaces around commas. */
function parseTuples(text: string): Position[] {
  const tuples = text
    .replace(/\s+/g, ' ')
    .replace(/ , ?|, /g, ',')
    .split(' ')
    .filter(Boolean);
  return tuples.map(tuple => {
    const values = tuple.split(',');
    if (values.length > 3) {
      throw new BoundaryFileError('malformed_file', `KML tuple has ${values.length} values`);
    }
    return [parseDegrees(values[0]), parseDegrees(values[1])];
  });
}

/** Reading stops at the polygon that is needed, so truncation is detected from the file's end. */
function requireClosingTag(document: string, rootName: string): void {
  if (document.lastIndexOf(`</${rootName}`) === -1) {
    throw new BoundaryFileError('malformed_file', `Root element ${rootName} is not closed`);
  }
}

// Namespaces are not resolved, because some exporters use prefixes that they never declare.
function createPolygonParser(document: string, onPolygon: (polygon: FilePolygon) => void) {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const ancestors: string[] = [];
  let text = '';
  let name: string | null = null;
  let outerRingText = '';
  let holeTexts: string[] = [];

  function closePolygon() {
    const ringTexts = [outerRingText, ...holeTexts];
    if (outerRingText) onPolygon({ name, parseRings: () => ringTexts.map(parseTuples) });
    outerRingText = '';
    holeTexts = [];
  }

  parser.on('text', value => (text += value));
  parser.on('cdata', value => (text += value));
  parser.on('opentag', tag => {
    if (ancestors.length === 0 && !tag.isSelfClosing) requireClosingTag(document, tag.name);
    ancestors.push(getLocalName(tag.name));
    text = '';
  });
  parser.on('closetag', () => {
    switch (ancestors.pop()) {
      case 'name':
        if (ancestors.at(-1) === 'Placemark') name = text;
        break;
      case 'coordinates':
        if (ancestors.at(-2) === 'outerBoundaryIs') outerRingText = text.trim();
        if (ancestors.at(-2) === 'innerBoundaryIs') holeTexts.push(text);
        break;
      case 'Polygon':
        closePolygon();
        break;
      case 'Placemark':
        name = null;
    }
  });
  return parser;
}

/** Yields the polygons of a KML text in document order, parsing only as far as it is iterated. */
export function* readKmlPolygons(document: string): Generator<FilePolygon> {
  const polygons: FilePolygon[] = [];
  const parser = createPolygonParser(document, polygon => polygons.push(polygon));
  for (let offset = 0; offset < document.length; offset += CHUNK_LENGTH) {
    parser.write(document.slice(offset, offset + CHUNK_LENGTH));
    yield* polygons.splice(0);
  }
  parser.close();
}
