import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  /** The first screen of a stack has a large title and no back button. */
  isRoot?: boolean;
  /** Shown between the back button and the title. */
  titleAccessory?: ReactNode;
  /** `IconButton`s, in the `onDark` or `light` variant. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The green header, the page, the safe areas and keyboard avoidance of a screen. */
export function ScreenLayout({
  title,
  subtitle,
  isRoot = false,
  titleAccessory,
  actions,
  footer,
  children,
}: ScreenLayoutProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoider overlap={Math.max(0, bottomInset - spacing.md)}>
      <FocusedStatusBar background="dark" />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row style={[styles.headerRow, isRoot && styles.rootHeaderRow]}>
          {!isRoot && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              variant="onDark"
              onPress={() => navigation.goBack()}
            />
          )}
          <Row flex={1} gap="md">
            {titleAccessory}
            <Column flex={1}>
              <AppText
                role="heading"
                variant={isRoot ? 'title' : 'heading'}
                color="textOnDark"
                numberOfLines={1}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="primaryTint" numberOfLines={1}>
                  {subtitle}
                </AppText>
              )}
            </Column>
          </Row>
          {actions}
        </Row>
      </View>
      <Column flex={1} style={{ paddingBottom: footer ? 0 : bottomInset }}>
        {children}
      </Column>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoider>
  );
}

interface KeyboardAvoiderProps {
  /** How much of the bottom edge the keyboard may cover, such as padding for the home indicator. */
  overlap?: number;
  children: ReactNode;
}

/** Both platforms need padding: an edge-to-edge Android window is not resized for the keyboard. */
export function KeyboardAvoider({ overlap = 0, children }: KeyboardAvoiderProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-overlap}
      style={styles.screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/**
 * Sets the status bar's contrast while the calling screen is focused. It goes through the native
 * stack, because React Native's `StatusBar` calls a deprecated API that iOS 27 ignores.
 */
export function FocusedStatusBar({ background }: { background: 'dark' | 'light' }) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const statusBarStyle = background === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    if (isFocused) navigation.setOptions({ statusBarStyle });
  }, [navigation, isFocused, statusBarStyle]);
  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.primary },
  headerRow: { minHeight: 60, paddingLeft: spacing.xs, paddingRight: spacing.md },
  rootHeaderRow: { paddingLeft: SCREEN_MARGIN },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
