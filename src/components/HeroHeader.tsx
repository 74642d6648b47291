import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, spacing } from '@/theme';

import { AppText, IconButton, Row } from './ui';

export const HERO_HEADER_HEIGHT = 60;

interface HeroHeaderProps {
  title: string;
  isCollapsed: boolean;
  action?: { icon: LucideIcon; label: string; onPress: () => void };
}

/** Floats its buttons over a hero picture, and becomes the green header when `isCollapsed`. */
export function HeroHeader({ title, isCollapsed, action }: HeroHeaderProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const buttonProps = { variant: isCollapsed ? 'onDark' : 'scrim', size: 44 } as const;

  return (
    <View
      style={[styles.header, { paddingTop: insets.top }, isCollapsed && styles.collapsedHeader]}
    >
      <Row justify="space-between" style={styles.row}>
        <IconButton
          {...buttonProps}
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        {isCollapsed && (
          <AppText variant="heading" color="textOnDark" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {action && <IconButton {...buttonProps} {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  collapsedHeader: { backgroundColor: colors.primary, pointerEvents: 'auto' },
  row: { height: HERO_HEADER_HEIGHT, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  title: { flex: 1 },
});
