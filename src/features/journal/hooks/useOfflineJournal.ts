import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useFields } from '@/hooks/useFields';
import type { JournalRecord } from '@domain/journal/record';

import { OFFLINE_RECORDS_QUERY, updateOfflineRecords } from '../services/recordCache';
import { useRecordPages } from './useRecordPages';

/** Keeps the offline copy current whichever screen is open, and free of records no longer shared. */
export function useOfflineJournal(): void {
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const fields = useFields();
  const offlineRecords = useQuery(OFFLINE_RECORDS_QUERY).data;
  useRecordPages({ userId });

  useEffect(() => {
    const isReadable = (record: JournalRecord) =>
      record.userId === userId || fields.some(field => field.id === record.fieldId);
    if (offlineRecords && !offlineRecords.every(isReadable)) {
      updateOfflineRecords(queryClient, records => records.filter(isReadable));
    }
  }, [offlineRecords, fields, userId, queryClient]);
}
