import CloudOff from 'lucide-react-native/icons/cloud-off';

import { FieldGate } from '@/components/FieldGate';
import { Notice, QueryBoundary, ScreenLayout, SkeletonRows } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Field } from '@domain/fields/field';
import { roundPosition } from '@domain/geo/roundPosition';
import { summarizeOccurrences } from '@domain/species/nearbySpecies';

import { FieldSpeciesList } from '../components/FieldSpeciesList';
import { FieldSpeciesSummary } from '../components/FieldSpeciesSummary';
import { useNearbySpecies } from '../hooks/useNearbySpecies';

function FieldSpeciesContent({ field }: { field: Field }) {
  const isOnline = useIsOnline();
  const { query, refreshSpecies } = useNearbySpecies({ field, position: field.centroid });
  const { snapshots } = useSnapshots(field);
  const cachedSummary = snapshots.find(snapshot => snapshot.kind === 'occurrences')?.payload;
  const listProps = { position: roundPosition(field.centroid), onRefresh: refreshSpecies };

  if (!isOnline && !query.data && cachedSummary) {
    return (
      <FieldSpeciesList
        species={[...cachedSummary.atRiskSpecies, ...cachedSummary.commonSpecies]}
        header={
          <>
            <Notice
              tone="amber"
              icon={CloudOff}
              message="You’re offline, so this shows only the at-risk and most recorded species."
            />
            <FieldSpeciesSummary summary={cachedSummary} />
          </>
        }
        {...listProps}
      />
    );
  }
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={7} />}>
      {species => (
        <FieldSpeciesList
          species={species}
          header={<FieldSpeciesSummary summary={summarizeOccurrences(species)} />}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}

export function FieldSpeciesScreen({ route }: RootStackScreenProps<'FieldSpecies'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>
      {field => (
        <ScreenLayout title="Species nearby" subtitle={field.name}>
          <FieldSpeciesContent field={field} />
        </ScreenLayout>
      )}
    </FieldGate>
  );
}
