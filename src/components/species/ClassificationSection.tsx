import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';
import type { TaxonRank } from '@domain/species/classification';
import type { SpeciesProfile } from '@domain/species/speciesProfile';

import { AppText, Card, Column, Row, SectionHeader } from '../ui';

const RANK_LABELS: Record<TaxonRank | 'species', string> = {
  kingdom: 'Kingdom',
  phylum: 'Phylum',
  class: 'Class',
  order: 'Order',
  family: 'Family',
  genus: 'Genus',
  species: 'Species',
};

export function ClassificationSection({ profile }: { profile: SpeciesProfile }) {
  const taxa = [
    ...profile.classification,
    { rank: 'species', name: profile.scientificName } as const,
  ];
  return (
    <Column gap="sm">
      <SectionHeader title="Classification" />
      <Card>
        {taxa.map(({ rank, name }, index) => (
          <Row key={rank} accessible gap="md">
            <Column align="center" style={styles.rail}>
              <View style={[styles.line, index === 0 && styles.hiddenLine]} />
              <View style={[styles.node, rank === 'species' && styles.filledNode]} />
              <View style={[styles.line, rank === 'species' && styles.hiddenLine]} />
            </Column>
            <AppText color="textMuted" style={styles.rank}>
              {RANK_LABELS[rank]}
            </AppText>
            <AppText
              variant={rank === 'genus' || rank === 'species' ? 'scientific' : 'smallMedium'}
              style={styles.name}
            >
              {name}
            </AppText>
          </Row>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch' },
  line: { flex: 1, width: 2, backgroundColor: colors.primaryMuted },
  hiddenLine: { opacity: 0 },
  node: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.primaryMuted,
  },
  filledNode: { borderColor: colors.primary, backgroundColor: colors.primary },
  rank: { flex: 1 },
  name: { flex: 2.6, paddingVertical: spacing.xs + spacing.xxs },
});
