import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import type { Fact } from '@domain/snapshots/presentation/snapshotSummary';

export function FactTiles({ facts }: { facts: readonly Fact[] }) {
  if (facts.length === 0) return null;
  return (
    <Row gap="sm" align="stretch">
      {facts.map(({ label, value }) => (
        <Column key={label} accessible flex={1} style={styles.tile}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
