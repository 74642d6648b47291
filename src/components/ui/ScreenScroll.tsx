import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';

type RefreshHandler = () => Promise<unknown>;

/** Returns the `refreshControl` of a list. It spins only for a refresh that the user pulled. */
export function usePullToRefresh(onRefresh: RefreshHandler | undefined) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setIsRefreshing(false));
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

/** Scrolling content inside the screen margins, with a gap between its children. */
export function ScreenScroll({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?: RefreshHandler;
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
