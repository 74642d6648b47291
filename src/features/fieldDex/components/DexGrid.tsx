import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScroller, ChoiceChip, Column, MessagePanel, usePullToRefresh } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNowMs } from '@/hooks/useNowMs';
import { spacing } from '@/theme';
import type { DexEntry } from '@domain/dex/dexEntry';
import { countEntriesByGroup, filterDexEntries } from '@domain/dex/dexListing';
import { SPECIES_GROUP_LABELS, type SpeciesGroup } from '@domain/species/species';

import { BadgeProgressCard } from './BadgeProgressCard';
import { DexTile } from './DexTile';

const MIN_THREE_COLUMN_WIDTH = 350;

interface DexGridProps {
  entries: readonly DexEntry[];
  /** Null while the search box is closed. A search covers every group. */
  searchText: string | null;
  onRefresh: () => Promise<unknown>;
}

export function DexGrid({ entries, searchText, onRefresh }: DexGridProps) {
  const nowMs = useNowMs();
  const refreshControl = usePullToRefresh(onRefresh);
  const { width, handleLayout } = useLayoutSize();
  const [chosenGroup, setChosenGroup] = useState<SpeciesGroup | null>(null);

  const groupCounts = countEntriesByGroup(entries);
  // The chosen group disappears with its last entry.
  const selectedGroup = groupCounts.find(({ group }) => group === chosenGroup)?.group ?? null;
  const visibleEntries = filterDexEntries(
    entries,
    searchText === null ? { group: selectedGroup, searchText: '' } : { group: null, searchText },
  );

  const header = (
    <Column gap="sm">
      <View style={styles.progress}>
        <BadgeProgressCard speciesCount={entries.length} />
      </View>
      <View style={styles.chips}>
        <ChipScroller>
          {[{ group: null, count: entries.length }, ...groupCounts].map(({ group, count }) => (
            <ChoiceChip
              key={group ?? 'all'}
              label={group ? SPECIES_GROUP_LABELS[group] : 'All'}
              count={count}
              isSelected={group === selectedGroup}
              onPress={() => setChosenGroup(group)}
            />
          ))}
        </ChipScroller>
      </View>
    </Column>
  );

  return (
    <Column flex={1} onLayout={handleLayout}>
      <FlashList
        data={visibleEntries}
        numColumns={width > 0 && width < MIN_THREE_COLUMN_WIDTH ? 2 : 3}
        keyExtractor={entry => entry.species.scientificName}
        renderItem={({ item }) => <DexTile entry={item} nowMs={nowMs} />}
        ListHeaderComponent={searchText === null ? header : null}
        ListEmptyComponent={
          <MessagePanel
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="None of your species has that common or scientific name."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  progress: { marginHorizontal: spacing.xs, marginTop: spacing.sm },
  chips: { marginHorizontal: -spacing.lg },
});
