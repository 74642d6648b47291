import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText, Touchable } from '../ui';

interface CaptureControlProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A labelled secondary control beside the shutter. */
export function CaptureControl({ icon: Icon, label, onPress }: CaptureControlProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.control}>
      <View style={styles.circle}>
        <Icon size={22} color={colors.textOnDark} />
      </View>
      <AppText variant="captionMedium" color="textOnDark" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhite,
  },
});
