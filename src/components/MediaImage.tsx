import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUrl, type MediaLocator } from '@/hooks/useMediaUrl';
import { colors } from '@/theme';

interface MediaImageProps {
  locator: MediaLocator | null;
  /** Omit for a picture that adjacent text already describes. */
  accessibilityLabel?: string;
  /** Visible until the picture covers it: while loading, offline and after a failure. */
  placeholder?: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function MediaImage({
  locator,
  accessibilityLabel,
  placeholder = <ImageIcon size={24} color={colors.textMuted} />,
  style,
}: MediaImageProps) {
  const uri = useMediaUrl(locator);
  return (
    <View aria-hidden={accessibilityLabel === undefined} style={[styles.frame, style]}>
      {placeholder}
      {uri !== undefined && (
        <Image source={{ uri }} aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
