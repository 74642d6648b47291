import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 'control',
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height, borderRadius: radii[radius] }]} />;
}

/** Pulses its blocks and announces them as one loading indicator. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** The loading state of a screen that lists rows in a card. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup style={styles.rows}>
      <Card gap="xl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md">
            <SkeletonBlock width={44} height={44} />
            <Column flex={1} gap="sm">
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} />
              <SkeletonBlock width="90%" height={10} />
            </Column>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
  rows: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.lg },
});
