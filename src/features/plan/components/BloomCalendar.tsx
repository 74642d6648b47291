import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { colors, radii } from '@/theme';
import { getMonthName } from '@domain/snapshots/presentation/solar';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => getMonthName(index));

/** `bloomMonths` are consecutive, and January is 1. */
export function BloomCalendar({ bloomMonths }: { bloomMonths: number[] }) {
  const bloomNames = MONTH_NAMES.filter((_, index) => bloomMonths.includes(index + 1));
  const [firstName, lastName] = [bloomNames[0], bloomNames.at(-1)];

  return (
    <View role="img" aria-label={`Blooms from ${firstName} to ${lastName}`} style={styles.track}>
      {MONTH_NAMES.map(name => {
        const isInBloom = bloomNames.includes(name);
        return (
          <View
            key={name}
            style={[
              styles.month,
              isInBloom && styles.bloomMonth,
              name === firstName && styles.firstMonth,
              name === lastName && styles.lastMonth,
            ]}
          >
            <AppText
              variant={isInBloom ? 'captionStrong' : 'caption'}
              color={isInBloom ? 'textOnDark' : 'textSecondary'}
              maxFontSizeMultiplier={1.15}
            >
              {name[0]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.page },
  month: { flex: 1, height: 24, alignItems: 'center', justifyContent: 'center' },
  bloomMonth: { backgroundColor: colors.primary },
  firstMonth: { borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
  lastMonth: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
});
