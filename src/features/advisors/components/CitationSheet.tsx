import { SNAPSHOT_ICONS } from '@/components/snapshotIcons';
import { ActionButton, AppText, Column, Divider, IconTile, Sheet } from '@/components/ui';
import { FactRow } from '@/features/landData/components/DetailSection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Citation } from '@domain/advisors/chat';
import { SNAPSHOT_KIND_TITLES } from '@domain/snapshots/kinds';

interface CitationSheetProps {
  fieldId: string;
  citation: Citation;
  onClose: () => void;
}

export function CitationSheet({ fieldId, citation, onClose }: CitationSheetProps) {
  const navigation = useAppNavigation();
  const { kind, value, meaning, facts, source, date } = citation;
  const rows = [...facts, { label: 'Source', value: source }, { label: 'Date', value: date }];

  function handleOpenLatest() {
    onClose();
    navigation.navigate('SnapshotDetail', { fieldId, kind });
  }

  return (
    <Sheet
      title={SNAPSHOT_KIND_TITLES[kind]}
      subtitle="As it was when you asked"
      leading={<IconTile icon={SNAPSHOT_ICONS[kind]} size={48} />}
      onClose={onClose}
    >
      <Column>
        <AppText variant="title" color="primary">
          {value}
        </AppText>
        <AppText color="textSecondary">{meaning}</AppText>
      </Column>
      <Column>
        {rows.map(row => (
          <Column key={row.label}>
            <Divider />
            <FactRow {...row} />
          </Column>
        ))}
      </Column>
      <ActionButton label="See the latest data" variant="outline" onPress={handleOpenLatest} />
    </Sheet>
  );
}
