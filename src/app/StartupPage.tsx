import { useEffect, type ReactNode } from 'react';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SkeletonGroup } from '@/components/ui';
import { colors } from '@/theme';
import Logo from '@assets/images/logo.svg';

/** A page outside any navigator. Without `children` it continues the splash screen. */
export function StartupPage({ children }: { children?: ReactNode }) {
  useEffect(() => {
    // Outside a navigator, iOS shows dark content by default and rejects this call.
    if (Platform.OS === 'android') StatusBar.setBarStyle('dark-content');
  }, []);

  return (
    <SafeAreaView style={styles.page}>
      {children ?? (
        <SkeletonGroup style={styles.logo}>
          <Logo width={96} height={96} />
        </SkeletonGroup>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  logo: { alignSelf: 'center' },
});
