import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { AppText, Column, Row } from '@/components/ui';
import { radii } from '@/theme';
import { formatShare } from '@domain/format/numbers';
import { isUncertain, type Candidate } from '@domain/identification/identification';
import { getDisplayName } from '@domain/species/speciesNames';

interface CandidateRowProps {
  candidate: Candidate;
  trailing: ReactNode;
}

export function CandidateRow({ candidate: { species, confidence }, trailing }: CandidateRowProps) {
  const isLowConfidence = isUncertain(confidence);
  return (
    <Row gap="md">
      <SpeciesPicture
        scientificName={species.scientificName}
        group={species.group}
        style={styles.picture}
      />
      <Column flex={1}>
        <AppText variant="smallStrong">{getDisplayName(species)}</AppText>
        {species.commonName !== null && (
          <AppText variant="scientificSmall" color="textSecondary" numberOfLines={1}>
            {species.scientificName}
          </AppText>
        )}
        <AppText variant="captionMedium" color={isLowConfidence ? 'amberText' : 'primary'}>
          {formatShare(confidence)} match{isLowConfidence && ' · Uncertain'}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56, borderRadius: radii.control },
});
