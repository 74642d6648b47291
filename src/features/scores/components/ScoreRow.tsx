import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { LAND_USE_ICONS } from '@/components/landUseIcons';
import { AppText, Column, IconTile, LinearMeter, Row, Touchable } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, spacing } from '@/theme';
import { formatFactorCount, formatScore } from '@domain/scores/explainScore';
import { LAND_USE_LABELS } from '@domain/scores/landUse';
import type { SuitabilityScore } from '@domain/scores/score';

const MIN_STRONG_SCORE = 60;

export function ScoreRow({ score, onPress }: { score: SuitabilityScore; onPress: () => void }) {
  const unitSystem = useUnitSystem();
  const { landUse, score: points, eligibility } = score;
  const label = LAND_USE_LABELS[landUse];
  const result = formatScore(score);

  return (
    <Touchable
      aria-label={`${label}: ${result}, ${formatFactorCount(score)}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={LAND_USE_ICONS[landUse]} tone={points === null ? 'neutral' : 'green'} />
      <Column flex={1} gap="xs">
        <Row gap="sm" align="flex-end">
          <Column flex={1}>
            <AppText variant="smallMedium">{label}</AppText>
            <AppText variant="caption" color="textMuted">
              {points === null ? result : formatFactorCount(score)}
            </AppText>
          </Column>
          {points !== null && <AppText variant="heading">{points}</AppText>}
        </Row>
        {points !== null && (
          <LinearMeter
            fraction={points / 100}
            color={points >= MIN_STRONG_SCORE ? 'primary' : 'primaryMuted'}
          />
        )}
        {eligibility?.value === 0 && (
          <AppText variant="caption" color="textSecondary">
            {eligibility.description[unitSystem]}
          </AppText>
        )}
      </Column>
      <ChevronRight size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
