import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { chartColors, colors, radii, shadows } from '@/theme';

const LEAF = 'M0-7Q6 0 0 7Q-6 0 0-7';
const SPARKLE = 'M0-5Q.8-.8 5 0Q.8.8 0 5Q-.8.8-5 0Q-.8-.8 0-5';
const PARTICLE_STYLES = [
  { pathData: LEAF, color: colors.primaryMuted, distance: 78, scale: 1 },
  { pathData: SPARKLE, color: colors.goldOnGreen, distance: 92, scale: 1.1 },
  { pathData: LEAF, color: chartColors.shrub, distance: 86, scale: 0.7 },
  { pathData: SPARKLE, color: colors.goldTint, distance: 74, scale: 0.6 },
];
const PARTICLE_REPEAT_COUNT = 7;
const PARTICLES = Array.from({ length: PARTICLE_REPEAT_COUNT }, () => PARTICLE_STYLES).flat();

/** A round frame for `children` inside a ring of particles. Both scale in on mount. */
export function CelebrationBurst({ size, children }: { size: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.6 }));
  }, [progress]);
  const particlesStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${progress.get() * 45}deg` }],
  }));
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));

  return (
    <View aria-hidden style={[styles.burst, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, particlesStyle]}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Circle r={84} fill={colors.primary} opacity={0.45} />
          <Circle r={70} fill={colors.primary} />
          {PARTICLES.map(({ pathData, color, distance, scale }, index) => (
            <Path
              key={index}
              d={pathData}
              fill={color}
              transform={`rotate(${(360 * index) / PARTICLES.length}) translate(0 ${distance}) scale(${scale})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.frame, frameStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: {
    width: '62%',
    height: '62%',
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.goldOnGreen,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
