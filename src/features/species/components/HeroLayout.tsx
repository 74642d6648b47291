import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, FocusedStatusBar, IconButton, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, SCREEN_MARGIN, spacing } from '@/theme';

const HEADER_HEIGHT = 60;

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
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height: heroHeight, handleLayout } = useLayoutSize();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - radii.sheet - HEADER_HEIGHT - insets.top;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar background={isCollapsed ? 'dark' : heroBackground} />
      <View style={[styles.header, { paddingTop: insets.top }, isCollapsed && styles.solidHeader]}>
        <Row style={styles.headerRow}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant={isCollapsed ? 'onDark' : 'scrim'}
            size={44}
            onPress={() => navigation.goBack()}
          />
          {isCollapsed && (
            <AppText variant="heading" color="textOnDark" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          )}
        </Row>
      </View>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        <View onLayout={handleLayout} style={heroStyle}>
          {hero}
        </View>
        <Column gap="xl" style={[styles.page, { paddingBottom: insets.bottom + spacing.xl }]}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0 },
  solidHeader: { right: 0, backgroundColor: colors.primary },
  headerRow: { height: HEADER_HEIGHT, paddingHorizontal: spacing.md },
  title: { flex: 1 },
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
