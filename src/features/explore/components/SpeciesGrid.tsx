import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, usePullToRefresh } from '@/components/ui';
import { RecordsCredit } from '@/features/species/components/RecordsCredit';
import { useCollectedNames } from '@/hooks/useDexEntries';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { SpeciesSection } from '@domain/explore/speciesSections';
import { formatNumber } from '@domain/format/numbers';
import type { Position } from '@domain/geo/position';

import { SpeciesTile } from './SpeciesTile';

interface SpeciesGridProps {
  section: SpeciesSection;
  position: Position;
  onRefresh: () => Promise<unknown>;
}

function formatProgress({ species }: SpeciesSection, collectedNames: Set<string>): string {
  const collectedCount = species.filter(member => collectedNames.has(member.scientificName)).length;
  return `You’ve seen ${formatNumber(collectedCount)} of ${formatNumber(species.length)}`;
}

export function SpeciesGrid({ section, position, onRefresh }: SpeciesGridProps) {
  const collectedNames = useCollectedNames(section.species);
  const progress = collectedNames && formatProgress(section, collectedNames);
  return (
    <FlashList
      data={section.species}
      numColumns={2}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <SpeciesTile
            species={item}
            position={position}
            isCollected={collectedNames?.has(item.scientificName)}
          />
        </View>
      )}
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
