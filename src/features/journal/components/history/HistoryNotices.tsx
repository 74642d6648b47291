import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyError } from '@/api/errors';
import { Card, IconTile, ListRow, Notice } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNowMs } from '@/hooks/useNowMs';
import { spacing } from '@/theme';
import { formatAge } from '@domain/format/dates';
import { formatCount } from '@domain/format/numbers';
import { RECORD_TYPE_LABELS } from '@domain/journal/labels';

import { useDrafts } from '../../hooks/useDrafts';
import type { JournalItems } from '../../hooks/useJournalItems';
import { useUnsyncedItems } from '../../hooks/useJournalOutbox';

const DRAFT_PREVIEW_LENGTH = 32;

function formatDraftPreview(text: string): string {
  const characters = [...(text.trim().split('\n')[0] || 'not saved yet')];
  const ellipsis = characters.length > DRAFT_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, DRAFT_PREVIEW_LENGTH).join('') + ellipsis;
}

function PromptCard(props: ComponentProps<typeof ListRow>) {
  return (
    <Card padding="rows" style={styles.notice}>
      <ListRow {...props} />
    </Card>
  );
}

/** The notices above the history: no connection, rejected changes and unsaved drafts. */
export function HistoryNotices({
  history: { items, query, updatedAtMs },
}: {
  history: JournalItems;
}) {
  const navigation = useAppNavigation();
  // On a weak signal the device reports a connection while every request fails.
  const isOffline = !useIsOnline() || classifyError(query.error) === 'connection';
  // Without any history, a panel below already reports the connection.
  const hasHistory = query.data !== undefined || items.length > 0;
  const nowMs = useNowMs();
  const drafts = useDrafts().data ?? [];
  const rejectedItems = [...useUnsyncedItems().values()].filter(
    item => item?.status === 'rejected',
  );
  const [firstRejectedItem] = rejectedItems;

  return (
    <View>
      {isOffline && hasHistory && (
        <View style={styles.notice}>
          <Notice
            tone="amber"
            icon={CloudOff}
            title={
              updatedAtMs > 0 ? `Offline · updated ${formatAge(updatedAtMs, nowMs)}` : 'Offline'
            }
            message="New entries sync when you reconnect."
          />
        </View>
      )}
      {firstRejectedItem && (
        <PromptCard
          title={`${formatCount(rejectedItems.length, 'entry', 'entries')} couldn’t sync`}
          subtitle="Nothing is lost. Choose what to keep."
          leading={<IconTile icon={CircleAlert} tone="red" />}
          onPress={() =>
            navigation.push('JournalRecord', { recordId: firstRejectedItem.record.id })
          }
        />
      )}
      {drafts.map(({ recordId, type, speciesName, text }) => (
        <PromptCard
          key={recordId}
          title="Continue your draft"
          subtitle={`${RECORD_TYPE_LABELS[type]} · ${formatDraftPreview(speciesName || text)}`}
          leading={<IconTile icon={PencilLine} tone="blue" />}
          onPress={() => navigation.navigate('JournalRecordEditor', { recordId })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
