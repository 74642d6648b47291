import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `rows` suits `ListRow` children; `none` suits a picture that reaches the edges. */
  padding?: 'regular' | 'rows' | 'none';
  gap?: keyof typeof spacing;
  /** Makes the whole card one control, so it must contain no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'regular',
  gap,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const props = {
    children,
    'aria-label': accessibilityLabel,
    style: [styles.card, styles[padding], { gap: gap && spacing[gap] }, style],
  };
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  regular: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  none: { overflow: 'hidden' },
});
