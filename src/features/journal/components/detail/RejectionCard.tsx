import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { ActionButton, Card, Notice } from '@/components/ui';
import { describeVersion } from '@domain/journal/labels';
import { JOURNAL_REFUSALS } from '@domain/journal/sync';

import { useJournalItem } from '../../hooks/useJournalItem';
import { useRejectionRecovery } from '../../hooks/useRejectionRecovery';
import type { JournalItem } from '../../services/journalItems';

export function RejectionCard({ item }: { item: JournalItem }) {
  const { syncedItem = null } = useJournalItem(item.record.id);
  const conflictingItem =
    item.rejection?.reason === JOURNAL_REFUSALS.conflict.reason ? syncedItem : null;
  const { keepChange, isKeeping, discardChange } = useRejectionRecovery(item, conflictingItem);

  return (
    <Card gap="sm">
      <Notice
        tone="red"
        icon={CircleAlert}
        title="Your version below isn’t synced"
        message={item.rejection?.userMessage ?? ''}
      />
      {conflictingItem && (
        <Notice
          tone="neutral"
          icon={Smartphone}
          title="The other version"
          message={describeVersion(conflictingItem.record)}
        />
      )}
      <ActionButton
        label={conflictingItem ? 'Keep my version' : 'Save as a new entry'}
        isLoading={isKeeping}
        onPress={keepChange}
      />
      <ActionButton
        label="Discard my version"
        variant="destructiveText"
        size="compact"
        onPress={discardChange}
      />
    </Card>
  );
}
