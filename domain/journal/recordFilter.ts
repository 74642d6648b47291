import { getSeriesId } from './photoPoint';
import type { JournalRecord, RecordType } from './record';
import { getLocalDate } from './zonedTime';

/** An omitted property matches every record. The rules require `userId` or a `fieldId`. */
export interface RecordFilter {
  userId?: string;
  /** Null matches the records without a field. */
  fieldId?: string | null;
  type?: RecordType;
  /** Inclusive date at the place of capture, as YYYY-MM-DD. */
  fromDate?: string;
  toDate?: string;
  scientificName?: string;
  seriesId?: string;
}

export type RecordCursor = Pick<JournalRecord, 'takenAt' | 'id'>;

export interface RecordPage {
  records: JournalRecord[];
  /** Null on the last page. */
  nextCursor: RecordCursor | null;
}

export function matchesFilter(record: JournalRecord, filter: RecordFilter): boolean {
  const localDate = getLocalDate(record.takenAt);
  const comparisons = [
    [filter.userId, record.userId],
    [filter.fieldId, record.fieldId],
    [filter.type, record.type],
    [filter.scientificName, record.type === 'sighting' ? record.species.scientificName : null],
    [filter.seriesId, getSeriesId(record)],
  ];
  return (
    comparisons.every(([expected, actual]) => expected === undefined || expected === actual) &&
    localDate >= (filter.fromDate ?? localDate) &&
    localDate <= (filter.toDate ?? localDate)
  );
}

/** The order of the history query: by local time and then by id, both descending. */
export function compareNewestFirst(first: RecordCursor, second: RecordCursor): number {
  const key = first.takenAt === second.takenAt ? 'id' : 'takenAt';
  return Number(first[key] < second[key]) - Number(first[key] > second[key]);
}
