import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/ui';
import { RecordsCredit } from '@/features/species/components/RecordsCredit';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { NearbySpecies } from '@domain/species/species';

interface SpeciesGridProps {
  species: NearbySpecies[];
  renderTile: (species: NearbySpecies) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function SpeciesGrid({ species, renderTile, onRefresh }: SpeciesGridProps) {
  return (
    <FlashList
      data={species}
      numColumns={2}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      ListFooterComponent={RecordsCredit}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - spacing.xs, paddingTop: spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
});
