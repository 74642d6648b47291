import { isPhotoPoint } from './photoPoint';
import { isPhoto, type JournalRecord, type RecordMedia } from './record';
import {
  compareNewestFirst,
  matchesFilter,
  type RecordCursor,
  type RecordFilter,
  type RecordPage,
} from './recordFilter';

// Both groups together stay under Android's 2 MB storage value limit at 3 bytes a character.
const MAX_GROUP_JSON_LENGTH = 250_000;
const MAX_CACHED_PHOTO_BYTES = 100 * 1024 * 1024;

function takeWithinSize<Item>(
  items: Item[],
  getSize: (item: Item) => number,
  maxSize: number,
): Item[] {
  let totalSize = 0;
  return items.filter(item => (totalSize += getSize(item)) <= maxSize);
}

function groupPhotoPointsFirst(records: readonly JournalRecord[]): JournalRecord[][] {
  const newestFirst = [...records].sort(compareNewestFirst);
  return [newestFirst.filter(isPhotoPoint), newestFirst.filter(record => !isPhotoPoint(record))];
}

/** Returns the newest `records` that fit. Photo points have their own limit, so notes evict none. */
export function selectOfflineRecords(records: readonly JournalRecord[]): JournalRecord[] {
  return groupPhotoPointsFirst(records).flatMap(group =>
    takeWithinSize(group, record => JSON.stringify(record).length, MAX_GROUP_JSON_LENGTH),
  );
}

/** Returns the photos of `records` that may stay on the device: photo points first, then newest. */
export function selectOfflinePhotos(records: readonly JournalRecord[]): RecordMedia[] {
  const photos = groupPhotoPointsFirst(records)
    .flat()
    .flatMap(({ media }) => (media && isPhoto(media) ? [media] : []));
  return takeWithinSize(photos, photo => photo.sizeBytes, MAX_CACHED_PHOTO_BYTES);
}

/** Replaces the part of `records` that `page` covers, which drops those deleted on the server. */
export function mergeRecordPage(
  records: readonly JournalRecord[],
  request: { filter: RecordFilter; cursor: RecordCursor | null },
  page: RecordPage,
): JournalRecord[] {
  const pageIds = new Set(page.records.map(record => record.id));
  const isCovered = (record: JournalRecord) =>
    matchesFilter(record, request.filter) &&
    (!request.cursor || compareNewestFirst(request.cursor, record) < 0) &&
    (!page.nextCursor || compareNewestFirst(record, page.nextCursor) <= 0);
  return [
    ...page.records,
    ...records.filter(record => !pageIds.has(record.id) && !isCovered(record)),
  ];
}
