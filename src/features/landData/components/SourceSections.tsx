import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';

import { AppText, Column, Divider, ListRow, showErrorToast } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors } from '@/theme';
import { listSnapshotCredits } from '@domain/snapshots/credits';
import { describeResolution, SNAPSHOT_MEANINGS } from '@domain/snapshots/explanations';
import type { Snapshot } from '@domain/snapshots/snapshot';

import { DetailSection, RowSection } from './DetailSection';

/** The meaning, resolution and provider credits of `snapshot`. */
export function SourceSections({ snapshot }: { snapshot: Snapshot }) {
  const unitSystem = useUnitSystem();
  return (
    <>
      <DetailSection title="What this means">
        <AppText color="textSecondary">{SNAPSHOT_MEANINGS[snapshot.kind]}</AppText>
        <Divider />
        <Column gap="xxs">
          <AppText variant="smallStrong">How precise is it?</AppText>
          <AppText color="textSecondary">{describeResolution(snapshot, unitSystem)}</AppText>
        </Column>
      </DetailSection>
      <RowSection title="Where it comes from">
        {listSnapshotCredits(snapshot).map(({ name, attribution, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={attribution}
            trailing={<ExternalLink size={18} color={colors.textMuted} />}
            onPress={() => void Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </RowSection>
    </>
  );
}
