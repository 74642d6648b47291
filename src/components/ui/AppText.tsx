import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextStyleName } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextStyleName;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'small',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
