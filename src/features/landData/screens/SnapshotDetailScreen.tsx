import { FieldGate } from '@/components/FieldGate';
import { AppText, Card, QueryBoundary, ScreenLayout, ScreenScroll } from '@/components/ui';
import type { RootStackScreenProps } from '@/navigation/types';
import type { Field } from '@domain/fields/field';
import { SNAPSHOT_KIND_TITLES } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';

import { SnapshotAgeTag } from '../components/SnapshotAgeTag';
import { SnapshotContent } from '../components/SnapshotContent';
import { SnapshotSkeleton } from '../components/SnapshotSkeleton';
import { SourceSections } from '../components/SourceSections';
import { useSnapshotStates } from '../hooks/useSnapshotStates';
import { PayloadView } from '../kinds/PayloadView';

export function SnapshotDetailScreen({ route }: RootStackScreenProps<'SnapshotDetail'>) {
  const { fieldId, kind } = route.params;
  return (
    <FieldGate fieldId={fieldId}>{field => <SnapshotDetail field={field} kind={kind} />}</FieldGate>
  );
}

function SnapshotDetail({ field, kind }: { field: Field; kind: SnapshotKind }) {
  const { query, states, landData, refreshLandData } = useSnapshotStates(field);
  const state = states.find(candidate => candidate.kind === kind);
  const snapshot = state?.snapshot;

  return (
    <ScreenLayout title={SNAPSHOT_KIND_TITLES[kind]} subtitle={field.name}>
      <ScreenScroll onRefresh={refreshLandData}>
        <Card gap="md">
          {state && <SnapshotAgeTag state={state} />}
          {state?.isRefreshing && (
            <AppText variant="caption" color="textMuted">
              Updating…
            </AppText>
          )}
          <QueryBoundary query={query} skeleton={<SnapshotSkeleton />}>
            {() =>
              state && (
                <SnapshotContent
                  field={field}
                  state={state}
                  landData={landData}
                  graphic="DetailGraphic"
                />
              )
            }
          </QueryBoundary>
        </Card>
        {snapshot?.payload && (
          <>
            <PayloadView part="Sections" kind={kind} payload={snapshot.payload} field={field} />
            <SourceSections snapshot={snapshot} />
          </>
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
