import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';

import { AppText, CountBadge, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import type { TabRootName } from './types';
import { useTabBadgeCounts } from './useTabBadgeCounts';

export const TABS: { rootName: TabRootName; icon: LucideIcon }[] = [
  { rootName: 'Fields', icon: MapIcon },
  { rootName: 'Explore', icon: Compass },
  { rootName: 'Journal', icon: NotebookPen },
  { rootName: 'Community', icon: UsersRound },
  { rootName: 'Profile', icon: CircleUserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const badgeCounts = useTabBadgeCounts();

  function handlePress(rootName: TabRootName, index: number) {
    // The focused tab's stack returns to its first screen on this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(`${rootName}Tab`);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ rootName, icon: Icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const badgeCount = badgeCounts[rootName] ?? 0;
        return (
          <Touchable
            key={rootName}
            role="tab"
            aria-label={badgeCount > 0 ? `${rootName}, ${badgeCount} waiting` : rootName}
            aria-selected={isSelected}
            onPress={() => handlePress(rootName, index)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon size={22} color={colors[color]} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'captionMedium'}
              color={color}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {rootName}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -spacing.xxs, right: spacing.xs },
  // Wider than a fifth of the narrowest phone, so the longest label stays on one line.
  label: { width: 76, textAlign: 'center' },
});
