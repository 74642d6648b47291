import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText, Column } from '../ui';
import { ChartFrame } from './ChartFrame';

const MAX_COLUMN_HEIGHT = 78;

interface ColumnChartProps {
  columns: readonly { label: string; value: number; valueLabel: string | null; color: string }[];
  summary: string;
}

export function ColumnChart({ columns, summary }: ColumnChartProps) {
  const maxValue = Math.max(...columns.map(column => column.value));
  return (
    <ChartFrame summary={summary} style={styles.chart}>
      {columns.map(({ label, value, valueLabel, color }, index) => {
        const height = maxValue > 0 ? (MAX_COLUMN_HEIGHT * value) / maxValue : 0;
        return (
          <Column key={index} flex={1} align="center" gap="xxs">
            {valueLabel !== null && (
              <AppText variant="captionStrong" align="center" style={styles.valueLabel}>
                {valueLabel}
              </AppText>
            )}
            <View style={[styles.column, { height, backgroundColor: color }]} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        );
      })}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  valueLabel: { width: 40 },
  column: { alignSelf: 'stretch', minHeight: 2, borderRadius: radii.mark },
});
