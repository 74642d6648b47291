import { useMutation } from '@tanstack/react-query';
import { v7 as createUuid } from 'uuid';

import { showErrorToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import { buildRecoveredEntry } from '@domain/journal/recovery';

import type { JournalItem } from '../services/journalItems';
import { useJournalOutbox } from './useJournalOutbox';

/** Keeps or discards a rejected change. `conflictingItem` is the server's version in a conflict. */
export function useRejectionRecovery(
  { record, mediaLocator }: JournalItem,
  conflictingItem: JournalItem | null,
) {
  const outbox = useJournalOutbox();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  async function saveAsNewEntry() {
    const recordId = createUuid();
    const mediaUri = mediaLocator && 'uri' in mediaLocator ? mediaLocator.uri : undefined;
    const media = record.media && mediaUri ? { ...record.media, id: createUuid() } : null;
    await outbox.saveRecord({
      recordId,
      content: buildRecoveredEntry(recordId, record, media),
      mediaUri,
    });
    navigation.setParams({ recordId });
    await outbox.discardChange(record.id);
  }

  const keep = useMutation({
    mutationFn: () =>
      conflictingItem ? outbox.rebaseChange(record.id, conflictingItem.editBase) : saveAsNewEntry(),
    onError: showErrorToast,
  });

  function handleDiscardConfirmed() {
    // Without another version, the screen has no record left to show.
    if (!conflictingItem) navigation.goBack();
    outbox.discardChange(record.id).catch(showErrorToast);
  }

  function discardChange() {
    confirm({
      title: 'Discard this version?',
      message: 'It exists only on this phone, so it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: handleDiscardConfirmed,
    });
  }

  return { keepChange: () => keep.mutate(), isKeeping: keep.isPending, discardChange };
}
