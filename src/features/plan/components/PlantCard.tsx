import Bird from 'lucide-react-native/icons/bird';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { AppText, Card, Column, Row, Tag } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { colors, radii, spacing } from '@/theme';
import type { PlantSuggestion } from '@domain/plan/plan';

import { BloomCalendar } from './BloomCalendar';

export function PlantCard({ plant, onPress }: { plant: PlantSuggestion; onPress: () => void }) {
  const unitSystem = useUnitSystem();
  const isToxic = plant.livestockToxicity === 'toxic';

  return (
    <Card gap="md" onPress={onPress} style={styles.card}>
      <Row gap="md">
        <SpeciesPicture
          scientificName={plant.scientificName}
          group="plants"
          style={styles.picture}
        />
        <Column flex={1} gap="xxs">
          <AppText variant="subheading">{plant.commonName}</AppText>
          <AppText variant="scientificSmall" color="textSecondary">
            {plant.scientificName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {plant.reason[unitSystem]}
          </AppText>
        </Column>
        <ChevronRight size={20} color={colors.textMuted} />
      </Row>
      <Row gap="sm">
        <Bird size={16} color={colors.primary} />
        <AppText variant="captionMedium" style={styles.wildlifeValue}>
          {plant.wildlifeValue}
        </AppText>
      </Row>
      {(plant.isRecordedNearby || isToxic) && (
        <Row wrap gap="xs">
          {plant.isRecordedNearby && <Tag icon={MapPin} label="Recorded nearby" />}
          {isToxic && <Tag tone="amber" icon={TriangleAlert} label="Can harm livestock" />}
        </Row>
      )}
      {plant.bloomMonths.length > 0 && <BloomCalendar bloomMonths={plant.bloomMonths} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  wildlifeValue: { flex: 1 },
  picture: { width: 72, height: 72, alignSelf: 'flex-start', borderRadius: radii.control },
});
