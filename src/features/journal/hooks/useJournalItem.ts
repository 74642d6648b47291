import { useQuery } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import { classifyError } from '@/api/errors';
import { createDocumentSource } from '@/api/firestoreReads';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { journalRecordSchema } from '@domain/journal/record';

import { buildSyncedItem } from '../services/journalItems';
import { getRecordQueryKey, OFFLINE_RECORDS_QUERY } from '../services/recordCache';
import { useUnsyncedItems } from './useJournalOutbox';

/** The query of one item. Its `data` is null when the record is deleted or no longer shared. */
export function useJournalItem(recordId: string) {
  const { firestore } = useBackend();
  const unsyncedItems = useUnsyncedItems();
  const offlineRecord = useQuery(OFFLINE_RECORDS_QUERY).data?.find(({ id }) => id === recordId);
  const {
    data = offlineRecord,
    error,
    refetch,
  } = useLiveQuery({
    queryKey: getRecordQueryKey(recordId),
    source: createDocumentSource(doc(firestore, 'journalRecords', recordId), journalRecordSchema),
    isPersisted: false,
  });
  // The rules also deny the read of a record that does not exist.
  const serverRecord = classifyError(error) === 'access_denied' ? null : data;
  const syncedItem = serverRecord && buildSyncedItem(serverRecord);

  return {
    data: unsyncedItems.has(recordId) ? unsyncedItems.get(recordId) : syncedItem,
    /** The server's version, which differs from `data` while a change is unsynced. */
    syncedItem,
    error,
    refetch,
  };
}
