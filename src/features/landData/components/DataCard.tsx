import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { SNAPSHOT_ICONS } from '@/components/snapshotIcons';
import { AppText, Card, IconTile, Row, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { SNAPSHOT_KIND_TITLES } from '@domain/snapshots/kinds';
import type { LandData } from '@domain/snapshots/snapshot';

import type { SnapshotState } from '../hooks/useSnapshotRefresh';
import { SnapshotAgeTag } from './SnapshotAgeTag';
import { SnapshotContent } from './SnapshotContent';

interface DataCardProps {
  field: Field;
  state: SnapshotState;
  landData: LandData;
}

export function DataCard({ field, state, landData }: DataCardProps) {
  const navigation = useAppNavigation();
  const { kind, snapshot, isRefreshing } = state;
  const title = SNAPSHOT_KIND_TITLES[kind];
  const hasValue = Boolean(snapshot?.payload);
  const handlePress = () => navigation.navigate('SnapshotDetail', { fieldId: field.id, kind });

  const header = (
    <Row gap="sm">
      <IconTile
        icon={SNAPSHOT_ICONS[kind]}
        size={32}
        tone={snapshot?.status === 'unavailable' ? 'neutral' : 'green'}
      />
      <Row flex={1} wrap justify="space-between" gap="xs">
        <AppText variant="subheading">{title}</AppText>
        <SnapshotAgeTag state={state} />
      </Row>
      {isRefreshing && (
        <AppText variant="caption" color="textMuted">
          {hasValue ? 'Updating…' : 'Loading…'}
        </AppText>
      )}
      {hasValue && <ChevronRight size={20} color={colors.textMuted} />}
    </Row>
  );
  const content = (
    <SnapshotContent field={field} state={state} landData={landData} graphic="CardGraphic" />
  );

  if (!hasValue) {
    return (
      <Card gap="md">
        {header}
        {content}
      </Card>
    );
  }
  // The whole card is pressable, but only the header has the button role: the content has buttons.
  return (
    <Touchable role="none" accessible={false} focusable={false} onPress={handlePress}>
      <Card gap="md">
        <Touchable aria-label={`${title} details`} hitSlop={spacing.sm} onPress={handlePress}>
          {header}
        </Touchable>
        {content}
      </Card>
    </Touchable>
  );
}
