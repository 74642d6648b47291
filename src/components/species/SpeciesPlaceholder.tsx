import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, TONES } from '@/theme';
import { clamp } from '@domain/math';
import type { SpeciesGroup } from '@domain/species/species';

import { SPECIES_GROUP_ICONS, SPECIES_GROUP_TONES } from './speciesGroupIcons';

interface SpeciesPlaceholderProps {
  group: SpeciesGroup;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** The fallback for a missing photo: the icon of `group` over hills in its color. */
export function SpeciesPlaceholder({
  group,
  style = StyleSheet.absoluteFill,
}: SpeciesPlaceholderProps) {
  const { width, height, handleLayout } = useLayoutSize();
  const Icon = SPECIES_GROUP_ICONS[group];
  const { background, foreground } = TONES[SPECIES_GROUP_TONES[group]];
  const color = colors[foreground];

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: colors[background] }, style]}
    >
      <Svg viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.hills}>
        <Path d="M0 72Q26 56 54 72T100 66V100H0Z" fill={color} opacity={0.08} />
        <Path d="M0 86Q30 94 58 83T100 84V100H0Z" fill={color} opacity={0.1} />
      </Svg>
      <Icon size={clamp(Math.min(width, height) * 0.42, 22, 112)} color={color} strokeWidth={1.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hills: { position: 'absolute', width: '100%', height: '100%' },
});
