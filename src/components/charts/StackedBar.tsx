import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';
import { formatShare } from '@domain/format/numbers';

import { AppText, Column, Row } from '../ui';
import { ChartFrame } from './ChartFrame';
import { summarizeSegments, type ChartSegment } from './chartSegment';
import { ColorSwatch } from './ColorSwatch';

interface SegmentsProps {
  segments: readonly ChartSegment[];
}

/** A decorative bar that `segments` fill in proportion to their shares. */
export function StackedBar({ segments }: SegmentsProps) {
  return (
    <Row aria-hidden align="stretch" gap="xxs" style={styles.bar}>
      {segments
        .filter(({ share }) => share > 0)
        .map(({ label, share, color }) => (
          // Flex factors that total less than 1 would leave part of the bar empty.
          <View key={label} style={{ flex: 1000 * share, backgroundColor: color }} />
        ))}
    </Row>
  );
}

/** A stacked bar above its legend. */
export function ShareBar({ segments }: SegmentsProps) {
  return (
    <ChartFrame summary={summarizeSegments(segments)} style={styles.chart}>
      <StackedBar segments={segments} />
      <Row wrap justify="space-between" gap="xs">
        {segments.map(({ label, share, color }) => (
          <Column key={label}>
            <Row gap="xs">
              <ColorSwatch color={color} />
              <AppText variant="captionStrong">{formatShare(share)}</AppText>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bar: { height: 14, borderRadius: radii.pill, overflow: 'hidden' },
});
