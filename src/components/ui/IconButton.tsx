import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, type ColorName } from '@/theme';

import { Touchable } from './Touchable';

const PALETTES = {
  plain: { background: 'transparent', foreground: 'textSecondary' },
  onDark: { background: 'transparent', foreground: 'textOnDark' },
  light: { background: 'card', foreground: 'primary' },
  tint: { background: 'primaryTint', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'textOnDark' },
  gold: { background: 'goldOnGreen', foreground: 'primaryStrong' },
  scrim: { background: 'scrim', foreground: 'textOnDark' },
  translucent: { background: 'translucentWhite', foreground: 'textOnDark' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  /** Diameter of the drawn circle. The touch target is never below `MIN_TOUCH_SIZE`. */
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const backgroundColor = colors[PALETTES[variant].background];
  const color = colors[PALETTES[variant].foreground];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        {isLoading ? <ActivityIndicator color={color} /> : <Icon size={22} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
