import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, usePullToRefresh } from '@/components/ui';
import { RecordsCredit } from '@/features/species/components/RecordsCredit';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { SpeciesSection } from '@domain/explore/speciesSections';
import { formatNumber } from '@domain/format/numbers';
import type { NearbySpecies } from '@domain/species/species';

interface SpeciesGridProps {
  section: SpeciesSection;
  collectedCount: number;
  renderTile: (species: NearbySpecies) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function SpeciesGrid({ section, collectedCount, renderTile, onRefresh }: SpeciesGridProps) {
  const progress = `You’ve seen ${formatNumber(collectedCount)} of ${formatNumber(section.species.length)}`;
  return (
    <FlashList
      data={section.species}
      numColumns={2}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionHeader title={section.title} caption={progress} />
        </View>
      }
      ListFooterComponent={RecordsCredit}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - spacing.xs, paddingTop: spacing.xs },
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  cell: { flexGrow: 1, padding: spacing.xs },
});
