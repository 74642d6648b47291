import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PALETTES = {
  page: { track: 'skeleton', thumb: 'card', selected: 'primary', unselected: 'textSecondary' },
  map: { track: 'card', thumb: 'primary', selected: 'textOnDark', unselected: 'textSecondary' },
  dark: { track: 'scrim', thumb: 'card', selected: 'primary', unselected: 'textOnDark' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The surface behind the control. */
  surface?: keyof typeof PALETTES;
}

export function SegmentedControl<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  surface = 'page',
}: SegmentedControlProps<Value>) {
  const palette = PALETTES[surface];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[palette.track] }]}>
      {options.map(({ value, label, icon: Icon }) => {
        const isSelected = value === selectedValue;
        const foreground = isSelected ? palette.selected : palette.unselected;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors[palette.thumb] }]}
            >
              {Icon && <Icon size={16} color={colors[foreground]} />}
              <AppText variant="smallStrong" color={foreground} maxFontSizeMultiplier={1.15}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  target: { flexGrow: 1, height: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
