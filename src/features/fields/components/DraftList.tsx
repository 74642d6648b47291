import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  showErrorToast,
  Tag,
  Touchable,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import type { OutboxItem, Rejection } from '@/offline/outboxStore';
import { spacing } from '@/theme';
import type { FieldDraft } from '@domain/fields/fieldDraft';

import { useDraftOutbox, useFieldDrafts } from '../hooks/useFieldDrafts';
import { removeDraft, UNFINISHED_DRAFT_REJECTION } from '../services/fieldDrafts';

function getAppearance(rejection: Rejection | null) {
  if (!rejection) return { label: 'Pending', tone: 'amber', icon: CloudUpload } as const;
  return rejection.reason === UNFINISHED_DRAFT_REJECTION.reason
    ? ({ label: 'Draft', tone: 'neutral', icon: PenTool } as const)
    : ({ label: 'Not saved', tone: 'red', icon: CircleAlert } as const);
}

function DraftCard({ id: fieldId, payload, rejection }: OutboxItem<FieldDraft>) {
  const navigation = useAppNavigation();
  const outbox = useDraftOutbox();
  const confirm = useConfirm();
  const { label, tone, icon } = getAppearance(rejection);
  const name = payload.name || 'New field';

  function handleDiscard() {
    confirm({
      title: 'Discard this boundary?',
      message: 'It is only on this phone, so it can’t be recovered.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => void removeDraft(outbox, fieldId).catch(showErrorToast),
    });
  }

  return (
    <Card padding="none">
      <Row>
        <Touchable
          onPress={() => navigation.navigate('MapEditor', { fieldId })}
          style={styles.body}
        >
          <IconTile icon={icon} tone={tone} />
          <Column flex={1} gap="xxs">
            <Row wrap style={styles.titleRow}>
              <AppText variant="smallStrong" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <Tag label={label} tone={tone} style={styles.status} />
            </Row>
            <AppText variant="caption" color="textSecondary">
              {rejection?.userMessage ?? 'It will be saved when you’re back online.'}
            </AppText>
          </Column>
        </Touchable>
        <IconButton icon={Trash} label={`Discard ${name}`} onPress={handleDiscard} />
      </Row>
    </Card>
  );
}

export function DraftList() {
  return useFieldDrafts().map(item => <DraftCard key={item.id} {...item} />);
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  titleRow: { columnGap: spacing.sm, rowGap: spacing.xs },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
