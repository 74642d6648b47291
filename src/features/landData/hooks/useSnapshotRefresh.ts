import { useQueries } from '@tanstack/react-query';

import { getUserMessage } from '@/api/errors';
import { getFieldQueryKey } from '@/api/queryKeys';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNowMs } from '@/hooks/useNowMs';
import type { CallableOutput } from '@domain/callable';
import type { Field } from '@domain/fields/field';
import type { RefreshSnapshotContract } from '@domain/snapshots/contracts';
import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { isRefreshDue, type FailureCause, type Snapshot } from '@domain/snapshots/snapshot';
import { MINUTE_MS } from '@domain/time';

const STALENESS_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

const FAILURE_MESSAGES: Record<FailureCause, string> = {
  timeout: 'The source took too long to answer.',
  rate_limited: 'The source is busy. Give it a minute.',
  provider_error: 'The source reported a problem.',
  invalid_response: 'The source sent an answer we couldn’t read.',
  unreachable: 'The source couldn’t be reached.',
};

type RefreshResult = 'already_current' | 'updated' | 'failed';

export interface SnapshotState {
  kind: SnapshotKind;
  snapshot: Snapshot | undefined;
  isRefreshing: boolean;
  /** Why the latest attempt failed, or null when it did not. */
  failureMessage: string | null;
  refresh: () => Promise<RefreshResult>;
}

export interface SnapshotRefreshOptions {
  field: Pick<Field, 'id' | 'boundaryVersion'>;
  /** Null until the stored snapshots have loaded. */
  snapshots: Snapshot[] | null;
  requestRefresh: (kind: SnapshotKind) => Promise<CallableOutput<RefreshSnapshotContract>>;
}

function findSnapshot({ snapshots }: SnapshotRefreshOptions, kind: SnapshotKind) {
  return snapshots?.find(snapshot => snapshot.kind === kind);
}

async function refreshSnapshotIfDue(
  options: SnapshotRefreshOptions,
  kind: SnapshotKind,
): Promise<RefreshResult> {
  const snapshot = findSnapshot(options, kind);
  if (!isRefreshDue(snapshot, options.field.boundaryVersion, Date.now())) return 'already_current';
  const { status, isAlreadyCurrent } = await options.requestRefresh(kind);
  if (status === 'failed') return 'failed';
  return isAlreadyCurrent ? 'already_current' : 'updated';
}

function getFailureMessage(snapshot: Snapshot | undefined, requestError: Error | null) {
  if (requestError) return getUserMessage(requestError);
  return snapshot?.failureCause ? FAILURE_MESSAGES[snapshot.failureCause] : null;
}

/**
 * Returns the state of each kind, and calls `requestRefresh` for those that are due. Each kind has a
 * query, which React Query runs on mount, foreground and reconnect, and for each boundary version.
 */
export function useSnapshotRefresh(options: SnapshotRefreshOptions): SnapshotState[] {
  const { field, snapshots } = options;
  const isOnline = useIsOnline();
  const nowMs = useNowMs();

  const requests = useQueries({
    queries: SNAPSHOT_KINDS.map(kind => ({
      queryKey: [...getFieldQueryKey(field.id), 'refresh', field.boundaryVersion, kind],
      queryFn: () => refreshSnapshotIfDue(options, kind),
      enabled: snapshots !== null,
      staleTime: 0,
      refetchInterval: STALENESS_CHECK_INTERVAL_MS,
    })),
  });

  return SNAPSHOT_KINDS.map((kind, index) => {
    const request = requests[index];
    const snapshot = findSnapshot(options, kind);
    const isDue = isRefreshDue(snapshot, field.boundaryVersion, nowMs);
    return {
      kind,
      snapshot,
      isRefreshing: isOnline && isDue && Boolean(request?.isFetching),
      failureMessage: isDue ? getFailureMessage(snapshot, request?.error ?? null) : null,
      refresh: async () => {
        const result = await request?.refetch({ cancelRefetch: false });
        return result?.isSuccess ? result.data : 'failed';
      },
    };
  });
}
