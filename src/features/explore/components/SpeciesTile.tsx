import Binoculars from 'lucide-react-native/icons/binoculars';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { SpeciesImage } from '@/components/species/SpeciesPicture';
import { useSpeciesPreview } from '@/components/species/useSpeciesPreview';
import { AppText, Card, Column, Row, Tag } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';
import { formatCount } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';
import { isAtRisk, type NearbySpecies } from '@domain/species/species';
import { getDisplayName } from '@domain/species/speciesNames';

export const TILE_WIDTH = 152;

const SEEN_TAG = { label: 'Seen', tone: 'light', icon: Check } as const;
const UNSEEN_TAG = { label: 'Not seen yet', tone: 'dark', icon: Binoculars } as const;
const AT_RISK_TAG = { label: 'At risk', tone: 'red' } as const;
const INVASIVE_TAG = { label: 'Invasive', tone: 'amber' } as const;

interface SpeciesTileProps {
  species: NearbySpecies;
  /** Selects the region of the "Invasive" tag. */
  position: Position;
  isCollected: boolean;
}

export function SpeciesTile({ species, position, isCollected }: SpeciesTileProps) {
  const navigation = useAppNavigation();
  const { scientificName } = species;
  const { data: preview } = useSpeciesPreview(scientificName, position);
  const name = getDisplayName(preview ?? species);
  const records = formatCount(species.recordCount, 'record');
  const collectionTag = isCollected ? SEEN_TAG : UNSEEN_TAG;
  const warningTags = [
    ...(isAtRisk(species.conservationStatus) ? [AT_RISK_TAG] : []),
    ...(preview?.regionalStatus?.nativeStatus === 'invasive' ? [INVASIVE_TAG] : []),
  ];
  const tagLabels = [...warningTags, collectionTag].map(tag => tag.label);

  return (
    <Card
      padding="none"
      accessibilityLabel={[name, ...tagLabels, records].join(', ')}
      onPress={() => navigation.navigate('SpeciesProfile', { scientificName, position })}
      style={styles.card}
    >
      <View>
        <SpeciesImage
          uri={preview?.photo?.thumbnailUrl}
          group={species.group}
          style={styles.image}
        />
        <Column align="flex-start" justify="space-between" style={styles.tags}>
          <Row wrap gap="xs">
            {warningTags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
          <Tag {...collectionTag} />
        </Column>
      </View>
      <Column style={styles.caption}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {name}
        </AppText>
        {name !== scientificName && (
          <AppText variant="scientificSmall" color="textSecondary" numberOfLines={1}>
            {scientificName}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {records}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { aspectRatio: 1.2 },
  tags: { position: 'absolute', inset: spacing.sm },
  caption: { minHeight: 75, padding: spacing.sm + spacing.xxs },
});
