import { useQueries } from '@tanstack/react-query';

import { getUserMessage } from '@/api/errors';
import { getFieldQueryKey } from '@/api/queryKeys';
import { useBackend } from '@/hooks/useDependencies';
import { useNowMs } from '@/hooks/useNowMs';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { Field } from '@domain/fields/field';
import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import {
  isRefreshDue,
  selectLandData,
  type FailureCause,
  type Snapshot,
} from '@domain/snapshots/snapshot';
import { MINUTE_MS } from '@domain/time';

import { refreshSnapshotIfDue, type RefreshResult } from '../services/refreshSnapshotIfDue';

const STALENESS_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

const FAILURE_MESSAGES: Record<FailureCause, string> = {
  timeout: 'The source took too long to answer.',
  rate_limited: 'The source is busy. Give it a minute.',
  provider_error: 'The source reported a problem.',
  invalid_response: 'The source sent an answer we couldn’t read.',
  unreachable: 'The source couldn’t be reached.',
};

export interface SnapshotState {
  kind: SnapshotKind;
  snapshot: Snapshot | undefined;
  isRefreshing: boolean;
  /** Why the latest attempt failed, or null when it did not. */
  failureMessage: string | null;
  refresh: () => Promise<RefreshResult>;
}

function getFailureMessage(snapshot: Snapshot | undefined, requestError: Error | null) {
  if (requestError) return getUserMessage(requestError);
  return snapshot?.failureCause ? FAILURE_MESSAGES[snapshot.failureCause] : null;
}

/**
 * The state of each data card. Each kind has a query that requests it when it is due, which React
 * Query runs on mount, foreground and reconnect, and for each new boundary version.
 */
export function useSnapshotStates(field: Field) {
  const backend = useBackend();
  const nowMs = useNowMs();
  const { query, snapshots } = useSnapshots(field);
  const findSnapshot = (kind: SnapshotKind) => snapshots.find(snapshot => snapshot.kind === kind);

  const requests = useQueries({
    queries: SNAPSHOT_KINDS.map(kind => ({
      queryKey: [...getFieldQueryKey(field.id), 'refresh', field.boundaryVersion, kind],
      queryFn: () => refreshSnapshotIfDue(backend, field, kind, findSnapshot(kind)),
      enabled: query.data !== undefined,
      staleTime: 0,
      refetchInterval: STALENESS_CHECK_INTERVAL_MS,
    })),
  });

  const states = SNAPSHOT_KINDS.map((kind, index): SnapshotState => {
    const request = requests[index];
    const snapshot = findSnapshot(kind);
    const isDue = isRefreshDue(snapshot, field.boundaryVersion, nowMs);
    return {
      kind,
      snapshot,
      isRefreshing: isDue && Boolean(request?.isFetching),
      failureMessage: isDue ? getFailureMessage(snapshot, request?.error ?? null) : null,
      refresh: async () => {
        const result = await request?.refetch({ cancelRefetch: false });
        return result?.isSuccess ? result.data : 'failed';
      },
    };
  });

  return { query, states, landData: selectLandData(snapshots, field.boundaryVersion) };
}
