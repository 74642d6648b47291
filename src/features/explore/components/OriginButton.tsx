import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme';
import { formatLength } from '@domain/format/units';

import type { ExploreOrigin } from '../hooks/useExploreOrigin';

interface OriginButtonProps {
  /** What was found, such as "214 species". */
  subject: string;
  radiusMeters: number;
  origin: ExploreOrigin;
  onPress: () => void;
}

/** States where the results are from, and opens the picker that changes it. */
export function OriginButton({ subject, radiusMeters, origin, onPress }: OriginButtonProps) {
  const radius = formatLength(radiusMeters, useUnitSystem());
  const originName = origin.field?.name ?? 'you';
  return (
    <Touchable
      aria-label={`${subject} within ${radius} of ${originName}. Change area`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <MapPin size={18} color={colors.primary} style={styles.icon} />
      <AppText numberOfLines={2} style={styles.label}>
        <AppText variant="smallStrong">{subject}</AppText> within {radius} of{' '}
        <AppText variant="smallStrong" color="primary">
          {originName}
        </AppText>
      </AppText>
      <ChevronDown size={18} color={colors.primary} style={styles.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, marginLeft: spacing.xs },
});
