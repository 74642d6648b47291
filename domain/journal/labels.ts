import { formatCount, formatNumber, formatShare } from '../format/numbers';
import { formatLength, type UnitSystem } from '../format/units';
import type { Position } from '../geo/position';
import { isUncertain } from '../identification/identification';
import { getDisplayName } from '../species/speciesNames';
import type {
  Quantity,
  QuantityUnit,
  RecordContent,
  RecordLocation,
  RecordType,
  SightingDetails,
} from './record';
import { formatLocalDate, getLocalTime } from './zonedTime';

export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  note: 'Note',
  photo: 'Photo',
  audio: 'Audio',
  planting: 'Planting',
  cover_crop: 'Cover crop',
  sighting: 'Sighting',
};

const DEFAULT_TITLES: Partial<Record<RecordType, string>> = {
  photo: 'Field photo',
  audio: 'Field recording',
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

export function describeAccuracy(
  { accuracyMeters }: RecordLocation,
  unitSystem: UnitSystem,
): string {
  if (accuracyMeters === null) return 'From a photo or chosen on the map';
  return `GPS, within ${formatLength(Math.ceil(accuracyMeters), unitSystem)}`;
}

/** Returns the species of a sighting, planting or cover crop; null for other types. */
export function getSpeciesName(content: RecordContent): string | null {
  if (content.type === 'sighting') return getDisplayName(content.species);
  return 'speciesName' in content ? content.speciesName : null;
}

/** The title is the species or else the first line of the note; the excerpt is the other text. */
export function summarizeRecord(content: RecordContent): { title: string; excerpt: string } {
  const lines = content.text.split('\n').filter(line => line.trim() !== '');
  const title =
    getSpeciesName(content) ?? lines.shift() ?? DEFAULT_TITLES[content.type] ?? 'Untitled';
  return { title, excerpt: lines.join(' ') };
}

const HEALTH_PHRASES = { healthy: 'Looked healthy', stressed: 'Looked stressed', unknown: null };

export function describeIdentification({
  confidence,
  health,
  correctedFrom,
}: SightingDetails): string {
  const phrases = [
    `${formatShare(confidence)} confidence`,
    isUncertain(confidence) && 'Uncertain',
    health && HEALTH_PHRASES[health],
    correctedFrom && `Corrected from ${correctedFrom}`,
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Lists what can differ between two versions of a record, one item a line. */
export function describeVersion(content: RecordContent): string {
  const { text, takenAt, location } = content;
  const lines = [
    getSpeciesName(content),
    'quantity' in content && content.quantity && formatQuantity(content.quantity),
    text,
    `${formatLocalDate(takenAt)}, ${getLocalTime(takenAt)}`,
    location && formatCoordinates(location.position),
  ];
  return lines.filter(Boolean).join('\n');
}
