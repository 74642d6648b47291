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

const AT_RISK_TAG = { label: 'At risk', tone: 'red' } as const;
const INVASIVE_TAG = { label: 'Invasive', tone: 'amber' } as const;

interface SpeciesTileProps {
  species: NearbySpecies;
  /** Selects the region of the "Invasive" tag. */
  position: Position;
  /** Undefined until it is known. */
  isCollected: boolean | undefined;
}

export function SpeciesTile({ species, position, isCollected }: SpeciesTileProps) {
  const navigation = useAppNavigation();
  const { scientificName } = species;
  const { data: preview } = useSpeciesPreview(scientificName, position);
  const name = getDisplayName(preview ?? species);
  const recordsLabel = formatCount(species.recordCount, 'record');
  const collectionLabel = isCollected ? 'Seen' : 'To find';
  const warningTags = [
    ...(isAtRisk(species.conservationStatus) ? [AT_RISK_TAG] : []),
    ...(preview?.regionalStatus?.nativeStatus === 'invasive' ? [INVASIVE_TAG] : []),
  ];
  const warningLabels = warningTags.map(tag => tag.label);
  const collectionLabels = isCollected === undefined ? [] : [collectionLabel];

  return (
    <Card
      padding="none"
      accessibilityLabel={[name, ...warningLabels, ...collectionLabels, recordsLabel].join(', ')}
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
          {isCollected && <Tag label={collectionLabel} tone="light" icon={Check} />}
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
        <Row wrap justify="space-between" style={styles.footer}>
          <AppText variant="caption" color="textMuted">
            {recordsLabel}
          </AppText>
          {isCollected === false && (
            <AppText variant="captionStrong" color="goldText">
              {collectionLabel}
            </AppText>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { aspectRatio: 1.2 },
  tags: { position: 'absolute', inset: spacing.sm },
  caption: { flexGrow: 1, minHeight: 77, padding: spacing.sm + spacing.xxs },
  footer: { columnGap: spacing.xs, marginTop: 'auto', paddingTop: spacing.xxs },
});
