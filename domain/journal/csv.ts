import Papa from 'papaparse';

import type { Field } from '../fields/field';
import { roundToDecimals } from '../math';
import { formatQuantity, getSpeciesName, RECORD_TYPE_LABELS } from './labels';
import type { RecordContent } from './record';

const COLUMNS = ['type', 'date', 'latitude', 'longitude', 'field name', 'species', 'note'];
const COORDINATE_DECIMAL_COUNT = 6;

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's default pattern does not match a value that has a line break. */
const FORMULA_PATTERN = /^(?:\s*[=+\-@]|[\t\r])/;

function formatCoordinate(degrees: number | undefined): number | string {
  return degrees === undefined ? 'no location' : roundToDecimals(degrees, COORDINATE_DECIMAL_COUNT);
}

function formatSpecies(record: RecordContent): string | null {
  if (record.type !== 'sighting' || !record.species.commonName) return getSpeciesName(record);
  return `${record.species.commonName} (${record.species.scientificName})`;
}

function formatNote(record: RecordContent): string {
  const quantity = 'quantity' in record && record.quantity ? formatQuantity(record.quantity) : '';
  return [quantity, record.text].filter(part => part !== '').join('. ');
}

export function buildJournalCsv(
  records: readonly RecordContent[],
  fields: readonly Pick<Field, 'id' | 'name'>[],
): string {
  const fieldNameById = new Map<string | null, string>(fields.map(({ id, name }) => [id, name]));
  const rows = records.map(record => [
    RECORD_TYPE_LABELS[record.type],
    record.takenAt,
    formatCoordinate(record.location?.position[1]),
    formatCoordinate(record.location?.position[0]),
    fieldNameById.get(record.fieldId),
    formatSpecies(record),
    formatNote(record),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
