import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme';

import { AppText, Column, Row } from '../ui';
import { ChartFrame } from './ChartFrame';

interface StepScaleProps {
  stepColors: readonly string[];
  activeIndex: number;
  /** Spread evenly under the scale, from one end to the other. */
  labels: readonly string[];
  summary: string;
}

export function StepScale({ stepColors, activeIndex, labels, summary }: StepScaleProps) {
  return (
    <ChartFrame summary={summary} style={styles.chart}>
      <Row gap="xxs">
        {stepColors.map((color, index) => (
          <Column key={color} flex={1} align="center">
            {index === activeIndex && (
              <Svg width={12} height={7} style={styles.marker}>
                <Path d="M0 0H12L6 7Z" fill={colors.text} />
              </Svg>
            )}
            <View
              style={[
                styles.step,
                index === activeIndex && styles.activeStep,
                { backgroundColor: color },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        {labels.map(label => (
          <AppText key={label} variant="caption" color="textSecondary">
            {label}
          </AppText>
        ))}
      </Row>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, paddingTop: spacing.sm },
  marker: { position: 'absolute', top: -10 },
  step: { alignSelf: 'stretch', height: 10, borderRadius: radii.mark },
  activeStep: { height: 18, borderWidth: 2, borderColor: colors.text },
});
