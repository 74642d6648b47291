import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { SpeciesImage } from '@/components/species/SpeciesPicture';
import { ConservationTag, RegionalStatusTag } from '@/components/species/SpeciesStatusTags';
import { useSpeciesPreview } from '@/components/species/useSpeciesPreview';
import { AppText, Card, Column, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { colors, radii, spacing } from '@/theme';
import { formatCount } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';
import { isAtRisk, type SpeciesSummary } from '@domain/species/species';

interface SpeciesRowProps {
  species: SpeciesSummary;
  recordCount?: number;
  /** Selects the region of the "Invasive" tag. */
  position?: Position;
}

/** A card that opens the profile of `species`. */
export function SpeciesRow({ species, recordCount, position }: SpeciesRowProps) {
  const navigation = useAppNavigation();
  const { scientificName, conservationStatus } = species;
  const { data: preview } = useSpeciesPreview(scientificName, position);
  const commonName = species.commonName ?? preview?.commonName;

  return (
    <Card
      padding="none"
      onPress={() => navigation.push('SpeciesProfile', { scientificName, position })}
    >
      <Row gap="md" style={styles.row}>
        <SpeciesImage
          uri={preview?.photo?.thumbnailUrl}
          group={species.group}
          style={styles.image}
        />
        <Column flex={1} gap="xxs">
          <AppText variant="smallStrong">{commonName ?? scientificName}</AppText>
          {commonName ? (
            <AppText variant="scientificSmall" color="textSecondary">
              {scientificName}
            </AppText>
          ) : null}
          <Row wrap style={styles.details}>
            {isAtRisk(conservationStatus) && <ConservationTag status={conservationStatus} />}
            {preview?.regionalStatus?.nativeStatus === 'invasive' && (
              <RegionalStatusTag status={preview.regionalStatus} />
            )}
            {recordCount !== undefined && (
              <AppText variant="caption" color="textMuted">
                {formatCount(recordCount, 'record')}
              </AppText>
            )}
          </Row>
        </Column>
        <ChevronRight size={20} color={colors.textMuted} style={styles.chevron} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  image: { width: 64, height: 64, borderRadius: radii.control },
  chevron: { marginLeft: -spacing.md },
  details: { columnGap: spacing.sm, rowGap: spacing.xxs },
});
