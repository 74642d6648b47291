import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HERO_HEADER_HEIGHT, HeroHeader } from '@/components/HeroHeader';
import { Column, FocusedStatusBar } from '@/components/ui';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

interface HeroLayoutProps {
  /** Shown in the header once the hero has scrolled away. */
  title: string;
  hero: ReactNode;
  heroBackground: 'dark' | 'light';
  /** Replaces the default size of the hero. */
  heroStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A page that starts with a full-width picture under a floating back button. */
export function HeroLayout({
  title,
  hero,
  heroBackground,
  heroStyle = styles.hero,
  children,
}: HeroLayoutProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { height: heroHeight, handleLayout } = useLayoutSize();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - radii.sheet - HERO_HEADER_HEIGHT - insets.top;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar background={isCollapsed ? 'dark' : heroBackground} />
      <HeroHeader title={title} isCollapsed={isCollapsed} />
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        <View onLayout={handleLayout} style={heroStyle}>
          {hero}
        </View>
        <Column gap="xl" style={[styles.page, { paddingBottom: bottomInset + spacing.xl }]}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  hero: { aspectRatio: 1.12, backgroundColor: colors.skeleton },
  content: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
