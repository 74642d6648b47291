import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';
import { clamp } from '@domain/math';

interface RingMeterProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness?: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centered inside the ring; states the value. */
  children?: ReactNode;
}

export function RingMeter({
  fraction,
  size,
  thickness = 6,
  color = 'primary',
  trackColor = 'skeleton',
  children,
}: RingMeterProps) {
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - thickness / 2, strokeWidth: thickness };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} fill="none" stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[clamp(fraction, 0, 1) * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
