import type { MediaLocator } from '@/hooks/useMediaUrl';
import type { OutboxItem, Rejection } from '@/offline/outboxStore';
import type { FileStore } from '@/platform/files';
import type { JournalRecord } from '@domain/journal/record';
import { compareNewestFirst, matchesFilter, type RecordFilter } from '@domain/journal/recordFilter';
import {
  buildRecord,
  getPendingEditBase,
  getStoredEditBase,
  INITIAL_VERSION,
} from '@domain/journal/revisions';
import type { EditBase } from '@domain/journal/sync';

import type { PendingMutation } from './pendingMutation';

/** A record as the user sees it: the unsynced version if there is one, or else the server's. */
export interface JournalItem {
  record: JournalRecord;
  status: 'synced' | 'pending' | 'rejected';
  rejection: Rejection | null;
  editBase: EditBase;
  /** A `uri` while the media may not be uploaded yet. */
  mediaLocator: MediaLocator | null;
}

/** Unsynced items by record id. Null stands for a deletion. */
export type UnsyncedItems = ReadonlyMap<string, JournalItem | null>;

export function buildSyncedItem(record: JournalRecord): JournalItem {
  return {
    record,
    status: 'synced',
    rejection: null,
    editBase: getStoredEditBase(record),
    mediaLocator: record.media && { mediaId: record.media.id },
  };
}

export function buildUnsyncedItems(
  outboxItems: readonly OutboxItem<PendingMutation>[],
  userId: string,
  files: FileStore,
): UnsyncedItems {
  function buildItem({ id, payload, rejection }: OutboxItem<PendingMutation>): JournalItem | null {
    const { content, mediaPath } = payload;
    if (!content) return null;
    return {
      record: buildRecord({ id, userId }, content, INITIAL_VERSION),
      status: rejection ? 'rejected' : 'pending',
      rejection,
      editBase: getPendingEditBase(payload),
      mediaLocator: mediaPath
        ? { uri: files.getDocumentUri(mediaPath) }
        : content.media && { mediaId: content.media.id },
    };
  }
  return new Map(outboxItems.map(item => [item.id, buildItem(item)]));
}

/** Returns the items that match `filter`, newest first, with `unsyncedItems` applied to `records`. */
export function mergeItems(
  records: readonly JournalRecord[],
  unsyncedItems: UnsyncedItems,
  filter: RecordFilter,
): JournalItem[] {
  const itemById = new Map<string, JournalItem | null>([
    ...records.map(record => [record.id, buildSyncedItem(record)] as const),
    ...unsyncedItems,
  ]);
  return [...itemById.values()]
    .filter(item => item !== null)
    .filter(({ record }) => matchesFilter(record, filter))
    .sort((first, second) => compareNewestFirst(first.record, second.record));
}
