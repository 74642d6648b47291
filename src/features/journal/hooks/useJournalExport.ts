import { useMutation } from '@tanstack/react-query';

import { requireConnection } from '@/api/callFunction';
import { classifyError } from '@/api/errors';
import { showErrorToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { useFields } from '@/hooks/useFields';

import { exportJournal } from '../services/exportJournal';
import { useUnsyncedItems } from './useJournalOutbox';

export function useJournalExport() {
  const { backend, device } = useDependencies();
  const { userId } = useAccount();
  const fields = useFields();
  const unsyncedItems = useUnsyncedItems();

  return useMutation({
    async mutationFn() {
      requireConnection('exportJournal');
      const file = await exportJournal(backend.firestore, { userId, fields, unsyncedItems });
      await device.shareSheet.shareFile(file);
    },
    onError(error) {
      if (classifyError(error) !== 'connection') return showErrorToast(error);
      showToast('Reconnect to export. The spreadsheet needs your whole journal.', 'error');
    },
  });
}
