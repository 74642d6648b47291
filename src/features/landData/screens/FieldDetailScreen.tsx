import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { FieldGate } from '@/components/FieldGate';
import { Column, FocusedStatusBar, QueryBoundary, usePullToRefresh } from '@/components/ui';
import { FieldActionsSheet } from '@/features/fields/components/FieldActionsSheet';
import type { RootStackScreenProps } from '@/navigation/types';
import { colors, SCREEN_MARGIN, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';

import { DataCard } from '../components/DataCard';
import { FieldHero } from '../components/FieldHero';
import { FieldShortcuts } from '../components/FieldShortcuts';
import { FieldTopBar } from '../components/FieldTopBar';
import { LandDataHeader } from '../components/LandDataHeader';
import { useSnapshotStates } from '../hooks/useSnapshotStates';
import { refreshAllSnapshots } from '../services/refreshAllSnapshots';

export function FieldDetailScreen({ route }: RootStackScreenProps<'FieldDetail'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <FieldDetail field={field} />}</FieldGate>
  );
}

function FieldDetail({ field }: { field: Field }) {
  const { query, states, landData } = useSnapshotStates(field);
  const [isActionsSheetOpen, setIsActionsSheetOpen] = useState(false);
  const refreshControl = usePullToRefresh(() => refreshAllSnapshots(states));
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  const cards = states.map(state => (
    <DataCard key={state.kind} field={field} state={state} landData={landData} />
  ));

  return (
    <View style={styles.screen}>
      <FocusedStatusBar background="dark" />
      <FieldTopBar
        title={field.name}
        scrollOffset={scrollOffset}
        onOpenActions={() => setIsActionsSheetOpen(true)}
      />
      <Animated.ScrollView refreshControl={refreshControl} onScroll={handleScroll}>
        <FieldHero
          field={field}
          regionName={landData.ecoregion?.stateName ?? landData.ecoregion?.countryName ?? null}
        />
        <FieldShortcuts fieldId={field.id} />
        <LandDataHeader
          lastIngestAtMs={field.lastIngestAtMs}
          isRefreshing={states.some(state => state.isRefreshing)}
          onRefresh={() => void refreshAllSnapshots(states)}
        />
        <Column gap="md" style={styles.cards}>
          <QueryBoundary query={query} skeleton={cards}>
            {() => cards}
          </QueryBoundary>
        </Column>
      </Animated.ScrollView>
      <FieldActionsSheet
        field={field}
        isOpen={isActionsSheetOpen}
        onClose={() => setIsActionsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  cards: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
});
