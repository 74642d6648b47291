import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Touchable } from '../ui';

export const SHUTTER_SIZE = 84;

export function ShutterRelease({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator color={colors.primary} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
