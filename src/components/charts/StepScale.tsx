import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme';

import { AppText, Column } from '../ui';
import { ChartFrame } from './ChartFrame';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface StepScaleProps {
  /** A label may be wider than its step, so leave the neighbors of a long one unlabeled. */
  steps: readonly { color: string; label?: string }[];
  activeIndex: number;
  summary: string;
}

function getLabelAlignment(index: number, stepCount: number) {
  if (index === 0) return 'left';
  return index === stepCount - 1 ? 'right' : 'center';
}

export function StepScale({ steps, activeIndex, summary }: StepScaleProps) {
  return (
    <ChartFrame summary={summary} style={styles.chart}>
      {steps.map(({ color, label }, index) => {
        const isActive = index === activeIndex;
        const alignment = getLabelAlignment(index, steps.length);
        return (
          <Column key={color} flex={1} align="center" gap="xs">
            {isActive && (
              <Svg width={12} height={7} style={styles.marker}>
                <Path d="M0 0H12L6 7Z" fill={colors.text} />
              </Svg>
            )}
            <View
              style={[styles.step, isActive && styles.activeStep, { backgroundColor: color }]}
            />
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color={isActive ? 'text' : 'textSecondary'}
              align={alignment}
              maxFontSizeMultiplier={1.1}
              style={[styles.label, { alignSelf: FLEX_ALIGNMENTS[alignment] }]}
            >
              {label}
            </AppText>
          </Column>
        );
      })}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xxs, paddingTop: spacing.sm },
  marker: { position: 'absolute', top: -10 },
  step: { alignSelf: 'stretch', height: 10, marginVertical: spacing.xs, borderRadius: radii.mark },
  activeStep: { height: 18, marginVertical: 0, borderWidth: 2, borderColor: colors.text },
  label: { width: 84 },
});
