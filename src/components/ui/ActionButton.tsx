import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { background: 'primary', border: 'primary', foreground: 'textOnDark' },
  outline: { background: 'card', border: 'primary', foreground: 'primary' },
  tint: { background: 'primaryTint', border: 'primaryTint', foreground: 'primary' },
  text: { background: 'transparent', border: 'transparent', foreground: 'primary' },
  destructive: { background: 'redText', border: 'redText', foreground: 'textOnDark' },
  destructiveText: { background: 'transparent', border: 'transparent', foreground: 'redText' },
  disabled: { background: 'skeleton', border: 'skeleton', foreground: 'textSecondary' },
  disabledText: { background: 'transparent', border: 'transparent', foreground: 'textMuted' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof PALETTES, `disabled${string}`>;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shown after the label, such as a points tag. */
  accessory?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessory,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps) {
  const hasBackground = PALETTES[variant].background !== 'transparent';
  const disabledPalette = hasBackground ? PALETTES.disabled : PALETTES.disabledText;
  const { background, border, foreground } = isDisabled ? disabledPalette : PALETTES[variant];
  const iconSize = size === 'regular' ? 20 : 18;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isLoading && <Icon size={iconSize} color={colors[foreground]} />}
      <AppText
        variant={size === 'regular' ? 'bodyStrong' : 'smallStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={iconSize} color={colors[foreground]} />}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
