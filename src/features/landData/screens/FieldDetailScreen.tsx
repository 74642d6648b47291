import { StyleSheet } from 'react-native';

import { FieldGate } from '@/components/FieldGate';
import { Column, QueryBoundary } from '@/components/ui';
import type { RootStackScreenProps } from '@/navigation/types';
import { SCREEN_MARGIN, spacing } from '@/theme';
import type { Field } from '@domain/fields/field';

import { DataCard } from '../components/DataCard';
import { FieldLayout } from '../components/FieldLayout';
import { FieldShortcuts } from '../components/FieldShortcuts';
import { LandDataHeader } from '../components/LandDataHeader';
import { useSnapshotStates } from '../hooks/useSnapshotStates';

export function FieldDetailScreen({ route }: RootStackScreenProps<'FieldDetail'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <FieldDetail field={field} />}</FieldGate>
  );
}

function FieldDetail({ field }: { field: Field }) {
  const { query, states, landData, refreshLandData } = useSnapshotStates(field);
  const regionName = landData.ecoregion?.stateName ?? landData.ecoregion?.countryName ?? null;
  // A card without a snapshot renders its own skeleton.
  const cards = states.map(state => (
    <DataCard key={state.kind} field={field} state={state} landData={landData} />
  ));

  return (
    <FieldLayout field={field} regionName={regionName} onRefresh={refreshLandData}>
      <FieldShortcuts field={field} />
      <LandDataHeader
        lastIngestAtMs={field.lastIngestAtMs}
        isRefreshing={states.some(state => state.isRefreshing)}
        onRefresh={() => void refreshLandData()}
      />
      <Column gap="md" style={styles.cards}>
        <QueryBoundary query={query} skeleton={cards}>
          {() => cards}
        </QueryBoundary>
      </Column>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xxl },
});
