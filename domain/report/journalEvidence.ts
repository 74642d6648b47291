import { formatCoordinates, getSpeciesName } from '../journal/labels';
import { getSeriesId } from '../journal/photoPoint';
import { isSighting, type JournalRecord, type Sighting } from '../journal/record';
import { isAtRisk, type SpeciesSummary } from '../species/species';
import { getDisplayName } from '../species/speciesNames';
import { normalizeSearchText } from '../text';

/** A photo entry, or a sighting that was one before it was identified. */
export type PhotoRecord = Extract<JournalRecord, { type: 'photo' | 'sighting' }> & {
  seriesId: string;
};

export interface RecordGroup<Item> {
  first: Item;
  last: Item;
  count: number;
}

/** `records` must be oldest first. */
function groupRecords<Item>(
  records: Item[],
  getKey: (record: Item) => string,
): RecordGroup<Item>[] {
  const groupsByKey = new Map<string, RecordGroup<Item>>();
  for (const record of records) {
    const { first = record, count = 0 } = groupsByKey.get(getKey(record)) ?? {};
    groupsByKey.set(getKey(record), { first, last: record, count: count + 1 });
  }
  return [...groupsByKey.values()];
}

/** Groups the sightings of `records` (oldest first) by species: at-risk first, then by name. */
export function listSpeciesSeen(records: JournalRecord[]): RecordGroup<Sighting>[] {
  return groupRecords(records.filter(isSighting), ({ species }) => species.scientificName).sort(
    ({ last: { species: first } }, { last: { species: second } }) =>
      Number(isAtRisk(second.conservationStatus)) - Number(isAtRisk(first.conservationStatus)) ||
      getDisplayName(first).localeCompare(getDisplayName(second)),
  );
}

function isPhotoRecord(record: JournalRecord): record is PhotoRecord {
  return getSeriesId(record) !== null;
}

/** Returns each photo point with at least two photos in `records` (oldest first). */
export function listPhotoPairs(records: JournalRecord[]): RecordGroup<PhotoRecord>[] {
  const photos = records.filter(isPhotoRecord);
  return groupRecords(photos, photo => photo.seriesId).filter(({ count }) => count > 1);
}

function normalizeName(text: string): string {
  return normalizeSearchText(text).replace(/[\s'’-]/g, '');
}

/**
 * Returns a function that formats the coordinates of a record. It withholds them when the record,
 * or another of its series, names an at-risk species of `nearbySpecies` or of a sighting in `records`.
 */
export function createLocationFormatter(
  records: JournalRecord[],
  nearbySpecies: SpeciesSummary[],
): (record: JournalRecord) => string {
  const atRiskNames = [
    ...records.filter(isSighting).map(({ species }) => species),
    ...nearbySpecies,
  ]
    .filter(species => isAtRisk(species.conservationStatus))
    .flatMap(species => [species.scientificName, getDisplayName(species)]);
  const searchNames = [...new Set(atRiskNames)].map(normalizeName);

  function hasAtRiskName(record: JournalRecord): boolean {
    const searchText = normalizeName(`${getSpeciesName(record) ?? ''} ${record.text}`);
    return searchNames.some(name => searchText.includes(name));
  }
  const withheldSeriesIds = new Set(
    records.filter(isPhotoRecord).filter(hasAtRiskName).map(getSeriesId),
  );

  return record => {
    if (!record.location) return 'No location';
    return hasAtRiskName(record) || withheldSeriesIds.has(getSeriesId(record))
      ? 'Location withheld'
      : formatCoordinates(record.location.position);
  };
}
