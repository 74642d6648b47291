import { showErrorToast, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import type { JournalRecord } from '@domain/journal/record';

import { useJournalOutbox } from './useJournalOutbox';

export function useRecordActions({ id: recordId, type }: JournalRecord) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const outbox = useJournalOutbox();

  function handleDeleteConfirmed() {
    navigation.goBack();
    outbox
      .deleteRecord(recordId)
      .then(() => showToast('Deleted from your journal'), showErrorToast);
  }

  function deleteRecord() {
    const isSighting = type === 'sighting';
    confirm({
      title: isSighting ? 'Delete this sighting?' : 'Delete this entry?',
      message: isSighting
        ? 'If it’s your only sighting of this species, the species leaves your Field Dex. You keep your points.'
        : 'This can’t be undone. You keep your points.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: handleDeleteConfirmed,
    });
  }

  return {
    deleteRecord,
    editRecord: () => navigation.navigate('JournalRecordEditor', { recordId }),
    identifyRecord: () => navigation.navigate('IdentifyRecord', { recordId }),
    repeatPhoto: () => navigation.navigate('RepeatPhoto', { recordId }),
  };
}
