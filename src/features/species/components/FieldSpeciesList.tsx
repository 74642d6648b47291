import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, SectionHeader, usePullToRefresh } from '@/components/ui';
import { SCREEN_MARGIN, spacing } from '@/theme';
import { buildSpeciesSections, type SpeciesSection } from '@domain/explore/speciesSections';
import type { Position } from '@domain/geo/position';
import { selectAtRiskSpecies } from '@domain/species/nearbySpecies';
import { isAtRisk, type NearbySpecies } from '@domain/species/species';

import { NoRecordsPanel } from './NoRecordsPanel';
import { RecordsCredit } from './RecordsCredit';
import { SectionChips } from './SectionChips';
import { SpeciesRow } from './SpeciesRow';

const AT_RISK_HEADING = { id: 'at_risk', title: 'At risk', caption: 'IUCN Red List (global)' };
const OTHERS_HEADING = { id: 'others', title: 'Recorded nearby', caption: 'Most records first' };

type ListItem = NearbySpecies | typeof AT_RISK_HEADING;

interface FieldSpeciesListProps {
  species: NearbySpecies[];
  position: Position;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

function buildListItems(species: NearbySpecies[]): ListItem[] {
  const atRiskSpecies = selectAtRiskSpecies(species);
  const otherSpecies = species.filter(member => !isAtRisk(member.conservationStatus));
  return [
    ...(atRiskSpecies.length > 0 ? [AT_RISK_HEADING, ...atRiskSpecies] : []),
    ...(otherSpecies.length > 0 ? [OTHERS_HEADING, ...otherSpecies] : []),
  ];
}

export function FieldSpeciesList({ species, position, header, onRefresh }: FieldSpeciesListProps) {
  const [sectionId, setSectionId] = useState<SpeciesSection['id'] | null>(null);
  const sections = useMemo(() => buildSpeciesSections(species), [species]);
  const section = sections.find(({ id }) => id === sectionId);

  const renderItem = ({ item }: { item: ListItem }) =>
    'title' in item ? (
      <View style={[styles.item, styles.heading]}>
        <SectionHeader title={item.title} caption={item.caption} />
      </View>
    ) : (
      <View style={styles.item}>
        <SpeciesRow species={item} recordCount={item.recordCount} position={position} />
      </View>
    );

  return (
    <FlashList
      data={buildListItems(section?.species ?? species)}
      keyExtractor={item => item.id}
      getItemType={item => ('title' in item ? 'heading' : 'species')}
      renderItem={renderItem}
      // Otherwise a filter change scrolls to wherever the first visible row has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(onRefresh)}
      ListHeaderComponent={
        <>
          <Column gap="md" style={[styles.item, styles.header]}>
            {header}
          </Column>
          <SectionChips
            sections={sections}
            totalCount={species.length}
            selectedId={section?.id ?? null}
            onSelect={setSectionId}
          />
        </>
      }
      ListEmptyComponent={NoRecordsPanel}
      ListFooterComponent={RecordsCredit}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  header: { paddingTop: spacing.lg },
  heading: { paddingTop: spacing.sm },
});
