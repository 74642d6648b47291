import { StyleSheet } from 'react-native';

import { ColorSwatch, StackedBar } from '@/components/charts';
import { AppText, Column, Row } from '@/components/ui';
import { chartColors, colors, spacing } from '@/theme';
import type { UnitSystem } from '@domain/format/units';
import { sumValues } from '@domain/math';
import { listFactorRows } from '@domain/scores/explainScore';
import type { SuitabilityScore } from '@domain/scores/score';

const FACTOR_COLORS = [colors.primaryStrong, chartColors.leaf, colors.blue, colors.gold];

interface FactorTableProps {
  score: SuitabilityScore;
  unitSystem: UnitSystem;
}

export function FactorTable({ score, unitSystem }: FactorTableProps) {
  const rows = listFactorRows(score).map((row, index) => ({
    ...row,
    color: FACTOR_COLORS[index] ?? colors.violet,
    share: row.points / 100,
    measurement: `Rated ${row.rating} · ${row.description[unitSystem]}`,
  }));
  const totalPoints = sumValues(rows.map(row => row.points));
  const remainder = { label: 'Remainder', share: 1 - totalPoints / 100, color: colors.skeleton };

  return (
    <Column>
      <StackedBar segments={[...rows, remainder]} />
      <Row aria-hidden justify="space-between" style={styles.axis}>
        <AppText variant="caption" color="textMuted">
          0
        </AppText>
        <AppText variant="caption" color="textMuted">
          100
        </AppText>
      </Row>
      <Row aria-hidden gap="sm" style={styles.header}>
        <AppText variant="caption" color="textMuted" style={styles.wideCell}>
          Factor
        </AppText>
        <AppText variant="caption" color="textMuted" align="right" style={styles.numberCell}>
          Weight
        </AppText>
        <AppText variant="caption" color="textMuted" align="right" style={styles.numberCell}>
          Adds
        </AppText>
      </Row>
      {rows.map(({ name, label, color, measurement, weightPercent, points }) => (
        <Row
          key={name}
          accessible
          aria-label={`${label}: ${measurement}, weight ${weightPercent}%, adds ${points}`}
          gap="sm"
          style={styles.row}
        >
          <ColorSwatch color={color} />
          <Column flex={1}>
            <AppText variant="smallStrong">{label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {measurement}
            </AppText>
          </Column>
          <AppText color="textSecondary" align="right" style={styles.numberCell}>
            {weightPercent}%
          </AppText>
          <AppText variant="heading" align="right" style={styles.numberCell}>
            {points}
          </AppText>
        </Row>
      ))}
      <Row accessible justify="space-between" style={styles.total}>
        <AppText variant="heading">Score</AppText>
        <AppText variant="display" color="primary">
          {totalPoints}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { paddingTop: spacing.xs },
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  wideCell: { flex: 1 },
  numberCell: { minWidth: 36 },
  total: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.text },
});
