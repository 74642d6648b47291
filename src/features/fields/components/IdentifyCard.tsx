import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, Row } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

export function IdentifyCard({ onPress }: { onPress: () => void }) {
  return (
    <Card accessibilityLabel="Identify a species" onPress={onPress} style={styles.card}>
      <Row gap="md">
        <View style={styles.icon}>
          <ScanSearch size={24} color={colors.primary} />
        </View>
        <Column flex={1}>
          <AppText variant="heading" color="textOnDark">
            Identify a species
          </AppText>
          <AppText variant="caption" color="primaryTint">
            Take a photo or record a bird call
          </AppText>
        </Column>
        <ChevronRight size={20} color={colors.textOnDark} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, backgroundColor: colors.primary },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.card },
});
