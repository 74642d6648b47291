import type { Backend } from '@/api/backend';
import { callFunction } from '@/api/callFunction';
import type { Field } from '@domain/fields/field';
import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { isRefreshDue, type Snapshot } from '@domain/snapshots/snapshot';

export type RefreshResult = 'already_current' | 'updated' | 'failed';

export async function refreshSnapshotIfDue(
  backend: Backend,
  field: Field,
  kind: SnapshotKind,
  snapshot: Snapshot | undefined,
): Promise<RefreshResult> {
  if (!isRefreshDue(snapshot, field.boundaryVersion, Date.now())) return 'already_current';
  const result = await callFunction(backend, REFRESH_SNAPSHOT_CONTRACTS[kind], {
    fieldId: field.id,
  });
  if (result.status === 'failed') return 'failed';
  return result.isAlreadyCurrent ? 'already_current' : 'updated';
}
