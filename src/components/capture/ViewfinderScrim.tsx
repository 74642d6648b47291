import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const STOPS = [
  { offset: 0, opacity: 0.55 },
  { offset: 0.18, opacity: 0 },
  { offset: 0.66, opacity: 0 },
  { offset: 0.86, opacity: 0.72 },
  { offset: 1, opacity: 0.9 },
];

/** Darkens the top and bottom of the camera image, so the controls stay legible in sunlight. */
export function ViewfinderScrim() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {STOPS.map(({ offset, opacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.darkSurface}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
