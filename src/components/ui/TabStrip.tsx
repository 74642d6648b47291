import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Stack';
import { CountBadge } from './Tag';
import { Touchable } from './Touchable';

interface TabStripProps<Value extends string> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined section tabs, directly below a screen's header. */
export function TabStrip<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: TabStripProps<Value>) {
  return (
    <View role="tablist" style={styles.strip}>
      {options.map(({ value, label, badgeCount = 0 }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.tab}
          >
            <Row gap="xs">
              <AppText
                variant={isSelected ? 'smallStrong' : 'smallMedium'}
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </AppText>
              <CountBadge count={badgeCount} />
            </Row>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    bottom: -1,
    width: 72,
    height: 3,
    borderTopLeftRadius: radii.mark,
    borderTopRightRadius: radii.mark,
    backgroundColor: colors.primary,
  },
});
