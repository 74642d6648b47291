import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/theme';
import { PROVIDER_CREDITS } from '@domain/snapshots/credits';
import { RECORD_WINDOW_YEARS } from '@domain/species/nearbySpecies';

export function RecordsCredit() {
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.credit}>
      Records of the last {RECORD_WINDOW_YEARS} years from {PROVIDER_CREDITS.gbif.attribution} Each
      photo is credited on its species’ page.
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: { padding: spacing.xl },
});
