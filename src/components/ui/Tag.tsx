import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, TONES, type Tone } from '@/theme';

import { AppText } from './AppText';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A status pill. In a column it stretches, so wrap it in a `Row`. */
export function Tag({ label, tone = 'green', icon: Icon, style }: TagProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {Icon && <Icon size={14} color={colors[foreground]} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** The number of items that await the user. Renders nothing for zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionStrong" color="textOnDark" align="center" maxFontSizeMultiplier={1}>
        {count > 9 ? '9+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
  },
});
