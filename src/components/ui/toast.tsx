import Award from 'lucide-react-native/icons/award';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getUserMessage } from '@/api/errors';
import { colors, radii, shadows, spacing } from '@/theme';
import { BADGES } from '@domain/points/badges';
import type { Reward } from '@domain/points/points';

import { AppText } from './AppText';
import { Row } from './Stack';

const APPEARANCES = {
  success: { icon: CircleCheck, color: colors.primaryMuted, durationMs: 3000 },
  error: { icon: CircleAlert, color: colors.redTint, durationMs: 6000 },
  reward: { icon: Award, color: colors.goldOnGreen, durationMs: 4000 },
};
type ToastType = keyof typeof APPEARANCES;

function ToastBody({ type, message }: { type: ToastType; message?: string }) {
  const { icon: Icon, color } = APPEARANCES[type];
  return (
    <Row role="status" gap="md" style={styles.toast}>
      <Icon size={20} color={color} />
      <AppText variant="smallMedium" color="textOnDark" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody type="success" message={text1} />,
  error: ({ text1 }) => <ToastBody type="error" message={text1} />,
  reward: ({ text1 }) => <ToastBody type="reward" message={text1} />,
};

/** Toasts appear over the header, clear of a screen's main action, and let touches through. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast config={TOAST_CONFIG} topOffset={top + spacing.xs} swipeable={false} />
    </View>
  );
}

export function showToast(message: string, type: ToastType = 'success') {
  Toast.show({ type, text1: message, visibilityTime: APPEARANCES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown) {
  showToast(getUserMessage(error), 'error');
}

let suppressorCount = 0;

/** Hides reward toasts until the returned function is called, for a screen that shows the reward. */
export function suppressRewardToasts(): () => void {
  suppressorCount += 1;
  return () => {
    suppressorCount -= 1;
  };
}

/** Announces newly earned points and badges. Shows nothing for an empty `reward`. */
export function showRewardToast({ points, badges }: Reward) {
  const phrases = badges.map(code => `Badge earned: ${BADGES[code].label}`);
  if (points > 0) phrases.unshift(`+${points} points`);
  if (phrases.length > 0 && suppressorCount === 0) showToast(phrases.join(' · '), 'reward');
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'none' },
  toast: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
