import { formatCount, formatNumber } from '../format/numbers';
import type { Position } from '../geo/position';
import type { Quantity, QuantityUnit, RecordContent, RecordType } from './record';

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  note: 'Note',
  photo: 'Photo',
  audio: 'Audio',
  planting: 'Planting',
  cover_crop: 'Cover crop',
  sighting: 'Sighting',
};

export const QUANTITY_UNIT_LABELS: Record<QuantityUnit, string> = {
  plants: 'plants',
  kg: 'kg',
  lb: 'lb',
  kg_per_ha: 'kg/ha',
  lb_per_acre: 'lb/ac',
};

export function formatQuantity({ amount, unit }: Quantity): string {
  if (unit === 'plants') return formatCount(amount, 'plant');
  return `${formatNumber(amount, 3).replace(/\.?0+$/, '')} ${QUANTITY_UNIT_LABELS[unit]}`;
}

/** Formats `position` latitude first, to about a meter: "42.10000, -93.52000". */
export function formatCoordinates([longitude, latitude]: Position): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Returns the species of a sighting, planting or cover crop; null for other types. */
export function getSpeciesName(content: RecordContent): string | null {
  if (content.type === 'sighting') {
    return content.species.commonName ?? content.species.scientificName;
  }
  return 'speciesName' in content ? content.speciesName : null;
}

/** The title is the species or else the first line of the note; the excerpt is the other text. */
export function summarizeRecord(content: RecordContent): { title: string; excerpt: string } {
  const lines = content.text.split('\n').filter(line => line.trim() !== '');
  const title = getSpeciesName(content) ?? lines.shift() ?? RECORD_TYPE_LABELS[content.type];
  return { title, excerpt: lines.join(' ') };
}
