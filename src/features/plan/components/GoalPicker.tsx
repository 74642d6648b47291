import { StyleSheet, View } from 'react-native';

import { LAND_USE_ICONS } from '@/components/landUseIcons';
import { AppText, Column, IconTile, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';
import { findBestUse } from '@domain/scores/computeScores';
import { LAND_USE_LABELS, landUseSchema, type LandUse } from '@domain/scores/landUse';
import type { SuitabilityScore } from '@domain/scores/score';

interface GoalPickerProps {
  /** Ranked, or null when the field has no scores yet. */
  scores: SuitabilityScore[] | null;
  goal: LandUse | null;
  onChange: (goal: LandUse) => void;
}

export function GoalPicker({ scores, goal, onChange }: GoalPickerProps) {
  const options = scores ?? landUseSchema.options.map(landUse => ({ landUse, score: null }));
  const bestUse = scores && findBestUse(scores);

  return (
    <View role="radiogroup" aria-label="Goal">
      {options.map(({ landUse, score }) => {
        const isSelected = landUse === goal;
        return (
          <Touchable
            key={landUse}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(landUse)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconTile icon={LAND_USE_ICONS[landUse]} />
            <Column flex={1}>
              <AppText variant="smallStrong">{LAND_USE_LABELS[landUse]}</AppText>
              <AppText variant="caption" color="textSecondary">
                {score === null ? 'Not enough data to score' : `Scores ${score}`}
                {landUse === bestUse && ' · Best use'}
              </AppText>
            </Column>
            <View style={[styles.radio, isSelected && styles.selectedRadio]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.primary },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
});
