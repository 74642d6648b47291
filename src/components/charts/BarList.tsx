import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { AppText, Column, LinearMeter, Row } from '../ui';
import { ChartFrame } from './ChartFrame';

interface BarListProps {
  bars: readonly { label: string; value: number; valueLabel: string }[];
  /** The value that fills a bar, unless one of `bars` is larger. */
  fullValue?: number;
  color?: ColorName;
}

export function BarList({ bars, fullValue = 0, color = 'primaryMuted' }: BarListProps) {
  const maxValue = Math.max(fullValue, ...bars.map(bar => bar.value));
  // Three columns of equal-height cells align the bars whatever the width of the labels.
  return (
    <ChartFrame
      summary={bars.map(bar => `${bar.label} ${bar.valueLabel}`).join(', ')}
      style={styles.chart}
    >
      <Column style={styles.labels}>
        {bars.map(({ label }) => (
          <Row key={label} style={styles.cell}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {label}
            </AppText>
          </Row>
        ))}
      </Column>
      <Column flex={1}>
        {bars.map(({ label, value }) => (
          <Column key={label} justify="center" style={styles.cell}>
            <LinearMeter
              fraction={maxValue > 0 ? value / maxValue : 0}
              color={color}
              trackColor="page"
            />
          </Column>
        ))}
      </Column>
      <Column align="flex-end">
        {bars.map(({ label, valueLabel }) => (
          <Row key={label} style={styles.cell}>
            <AppText variant="captionStrong">{valueLabel}</AppText>
          </Row>
        ))}
      </Column>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.md },
  labels: { maxWidth: '55%' },
  cell: { height: 27 },
});
