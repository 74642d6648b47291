import { callFunction } from '@/api/callFunction';
import { useBackend } from '@/hooks/useDependencies';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { Field } from '@domain/fields/field';
import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import { selectLandData } from '@domain/snapshots/snapshot';

import { refreshAllSnapshots } from '../services/refreshAllSnapshots';
import { useSnapshotRefresh } from './useSnapshotRefresh';

/** Reads the snapshots of `field` and keeps them current. `states` has one entry per data card. */
export function useSnapshotStates(field: Field) {
  const backend = useBackend();
  const { query, snapshots } = useSnapshots(field);
  const states = useSnapshotRefresh({
    field,
    snapshots: query.data ? snapshots : null,
    requestRefresh: kind =>
      callFunction(backend, REFRESH_SNAPSHOT_CONTRACTS[kind], { fieldId: field.id }),
  });

  async function refreshLandData(): Promise<void> {
    if (query.isLoadingError) await query.refetch();
    else await refreshAllSnapshots(states);
  }

  const landData = selectLandData(snapshots, field.boundaryVersion);
  return { query, states, landData, refreshLandData };
}
