import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { SCREEN_MARGIN, spacing } from '@/theme';

/** Shown above results that loaded before the connection was lost. */
export function OfflineNotice() {
  if (useIsOnline()) return null;
  return (
    <View style={styles.notice}>
      <Notice tone="amber" icon={CloudOff} message="You’re offline. This is what loaded earlier." />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
