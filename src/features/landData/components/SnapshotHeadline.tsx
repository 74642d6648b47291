import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '@/components/ui';
import { spacing } from '@/theme';
import type { SnapshotSummary } from '@domain/snapshots/presentation/snapshotSummary';

const MAX_DISPLAY_FIGURE_LENGTH = 16;

export function SnapshotHeadline({ summary, tag }: { summary: SnapshotSummary; tag: ReactNode }) {
  const { figure, qualifier, sentence } = summary;
  return (
    <Column gap="xs" style={styles.headline}>
      <Row wrap justify="space-between" style={styles.row}>
        <Row wrap align="baseline" style={styles.row}>
          <AppText variant={figure.length > MAX_DISPLAY_FIGURE_LENGTH ? 'title' : 'display'}>
            {figure}
          </AppText>
          {qualifier !== null && <AppText color="textSecondary">{qualifier}</AppText>}
        </Row>
        {tag}
      </Row>
      <AppText color="textSecondary">{sentence}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Offsets the tall line box of the figure's typeface.
  headline: { marginTop: -spacing.xs },
  row: { flexShrink: 1, columnGap: spacing.sm },
});
