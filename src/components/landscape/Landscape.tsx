import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/theme';
import { LANDSCAPE_PALETTES } from '@/theme/landscapeColors';

import { LANDSCAPE_SCENES } from './landscapeScenes';
import { LandscapeSky } from './LandscapeSky';

const FAR_HILL_PATH = 'M0 256Q70 240 150 258T390 262V380H0Z';
const FIELD_PATH = 'M0 312Q110 300 190 269Q280 238 390 268V380H0Z';
const NEAR_HILL_PATH = 'M0 292Q80 278 170 310T390 326V380H0Z';
const GROUND_PATH = 'M0 358Q100 346 200 360T390 356V382H0Z';
const GRASS_PATH = Array.from({ length: 66 }, (_, index) => {
  const x = index * 6 + ((index * index) % 5);
  const height = 20 + ((index * index * 7) % 19);
  const lean = ((index * 5) % 13) - 6;
  return `M${x} 372q0 ${-height / 2} ${lean} ${-height}q${3 - lean} ${height / 2} ${4 - lean} ${height}Z`;
}).join('');

interface LandscapeProps {
  /** A non-negative integer that selects the light, the scene and its orientation. */
  seed: number;
  style: StyleProp<ViewStyle>;
}

/** A decorative landscape whose lower edge is `primaryStrong`. A short frame crops the sky. */
export const Landscape = memo(function Landscape({ seed, style }: LandscapeProps) {
  // The three moduli are coprime, so every combination occurs.
  const palette = LANDSCAPE_PALETTES[seed % LANDSCAPE_PALETTES.length] ?? LANDSCAPE_PALETTES[0];
  const Scene = LANDSCAPE_SCENES[seed % LANDSCAPE_SCENES.length] ?? LANDSCAPE_SCENES[0];
  const isMirrored = seed % 3 === 1;

  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 380"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform={isMirrored ? 'translate(390 0) scale(-1 1)' : undefined}>
          <LandscapeSky palette={palette} />
          <Path d={FAR_HILL_PATH} fill={palette.farHill} />
          <Path d={FIELD_PATH} fill={palette.field} />
          <Scene palette={palette} />
          <Path d={NEAR_HILL_PATH} fill={colors.primary} />
          <Path d={GRASS_PATH} fill={colors.primaryStrong} />
          <Path d={GROUND_PATH} fill={colors.primaryStrong} />
        </G>
      </Svg>
    </View>
  );
});
