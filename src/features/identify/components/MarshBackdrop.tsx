import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '@/theme';

const FAR_SHORE = 'M0 104Q70 74 150 90T290 88T390 86V150H0Z';
const NEAR_SHORE = 'M0 130Q100 114 190 127T390 122V150H0Z';
const REED_LEAVES =
  'M8 150Q6 90-6 58Q12 88 13 150M20 150Q22 84 44 52Q28 90 25 150M34 150Q36 104 26 72Q42 100 39 150M48 150Q52 106 76 84Q58 110 53 150M62 150Q66 120 88 108Q71 124 67 150';
const CATTAIL_STEMS = 'M17 150L14 18M44 150L51 40M29 150L32 48';
const CATTAIL_HEADS = 'M14.3 30L14.7 52M50.4 50L49.2 68';
const FLYING_BIRDS = 'M222 42q5-4 9 1q4-5 9-1M264 40q5-4 9 1q4-5 9-1M240 56q6-5 11 1q5-6 11-1';

function Reeds({ transform }: { transform?: string }) {
  return (
    <G transform={transform} stroke={colors.darkSurface} strokeLinecap="round">
      <Path d={REED_LEAVES} fill={colors.darkSurface} strokeWidth={0} />
      <Path d={CATTAIL_STEMS} strokeWidth={1.6} />
      <Path d={CATTAIL_HEADS} strokeWidth={6} />
    </G>
  );
}

/** Fills its parent with a green sky over reeds, which stand on `groundHeight` of dark ground. */
export function MarshBackdrop({ groundHeight }: { groundHeight: number }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primaryStrong} />
            <Stop offset={0.65} stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View needsOffscreenAlphaCompositing style={styles.silhouette}>
        <View style={styles.shore}>
          <Svg width="100%" height="100%" viewBox="0 0 390 150" preserveAspectRatio="none">
            <Path d={FLYING_BIRDS} fill="none" stroke={colors.card} strokeWidth={1.5} />
            <Path d={FAR_SHORE} fill={colors.darkSurface} opacity={0.3} />
            <Reeds />
            <Reeds transform="translate(392 15) scale(-0.9 0.9)" />
            <Path d={NEAR_SHORE} fill={colors.darkSurface} />
          </Svg>
        </View>
        <View style={[styles.ground, { height: groundHeight }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  silhouette: { opacity: 0.62 },
  shore: { width: '100%', aspectRatio: 390 / 150, marginBottom: -spacing.xxs },
  ground: { backgroundColor: colors.darkSurface },
});
