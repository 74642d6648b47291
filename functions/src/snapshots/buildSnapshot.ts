import { randomUUID } from 'node:crypto';

import { snapshotSchema, type Snapshot } from '@domain/snapshots/snapshot';

import type { SourceResult } from './fetchLandData';

type Attempt = Pick<Snapshot, 'kind' | 'boundaryVersion' | 'fetchedAtMs'>;

/** Returns the payload to store, with its source and dates. A failure keeps those of `previous`. */
function selectContent(attempt: Attempt, result: SourceResult, previous: Snapshot | null) {
  if (result.status === 'ok') {
    const { source, payload, observedAtMs } = result;
    return { source, payload, observedAtMs, payloadFetchedAtMs: attempt.fetchedAtMs };
  }
  const isSameBoundary = previous?.boundaryVersion === attempt.boundaryVersion;
  if (result.status === 'failed' && isSameBoundary && previous.payload) {
    const { source, payload, observedAtMs, payloadFetchedAtMs } = previous;
    return { source, payload, observedAtMs, payloadFetchedAtMs };
  }
  return { source: result.source, payload: null, observedAtMs: null, payloadFetchedAtMs: null };
}

export function buildSnapshot(
  attempt: Attempt,
  result: SourceResult,
  previous: Snapshot | null,
): Snapshot {
  return snapshotSchema.parse({
    ...attempt,
    ...selectContent(attempt, result, previous),
    id: randomUUID(),
    status: result.status,
    failureCause: result.status === 'failed' ? result.error.failureCause : null,
  });
}
