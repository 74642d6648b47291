import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, spacing, TONES } from '@/theme';
import type { Agent } from '@domain/advisors/agent';

import { ADVISOR_PROFILES } from '../advisorProfiles';

const HILL_PATHS = [
  'M0 62C28 52 52 56 84 64S140 70 168 56V104H0Z',
  'M0 86C34 74 62 82 92 88S146 90 168 80V104H0Z',
];

/** The advisor's emblem over hills in its color. */
export function AdvisorBanner({ agent }: { agent: Agent }) {
  const { icon: Icon, motifIcons, tone, color: colorName } = ADVISOR_PROFILES[agent];
  const color = colors[colorName];

  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: colors[TONES[tone].background] }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 168 104"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {HILL_PATHS.map(path => (
          <Path key={path} d={path} fill={color} opacity={0.16} />
        ))}
      </Svg>
      <View style={styles.motifs}>
        {motifIcons.map((MotifIcon, index) => (
          <MotifIcon key={index} size={20} strokeWidth={1.5} color={color} />
        ))}
      </View>
      <View style={[styles.emblem, { backgroundColor: color }]}>
        <Icon size={30} color={colors.textOnDark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 104, alignItems: 'center', justifyContent: 'center' },
  motifs: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    opacity: 0.55,
  },
  emblem: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
