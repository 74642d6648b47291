import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/theme';
import { clamp } from '@domain/math';

interface LinearMeterProps {
  /** From 0 to 1. State the value in text beside the meter, which is decorative. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function LinearMeter({
  fraction,
  color = 'primary',
  trackColor = 'skeleton',
}: LinearMeterProps) {
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
