import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '@/theme';
import { formatNumber } from '@domain/format/numbers';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  count,
  icon: Icon,
  trailingIcon: TrailingIcon,
}: ChoiceChipProps) {
  const foreground = isSelected ? 'textOnDark' : 'text';
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {Icon && <Icon size={16} color={colors[foreground]} />}
        <AppText variant="smallMedium" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color={isSelected ? 'primaryTint' : 'textMuted'}>
            {formatNumber(count)}
          </AppText>
        )}
        {TrailingIcon && <TrailingIcon size={16} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

/** A full-width, horizontally scrolling row of chips, inset by the screen margin. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { maxWidth: 200 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
