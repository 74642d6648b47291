import type { CallableOutput } from '@domain/callable';
import type { Field } from '@domain/fields/field';
import type { RefreshSnapshotContract } from '@domain/snapshots/contracts';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { isRefreshDue, snapshotSchema, type Snapshot } from '@domain/snapshots/snapshot';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { requireFieldMember } from '../fields/fieldAccess';
import { createSourceSignal } from '../providers/timeouts';
import { recomputeScores } from '../scores/recomputeScores';
import { buildSnapshot } from './buildSnapshot';
import { fetchLandData, type SourceResult } from './fetchLandData';
import { readParcel } from './readParcel';

function getSnapshotReference({ firestore }: AccountContext, fieldId: string, kind: SnapshotKind) {
  return firestore.doc(`fields/${fieldId}/snapshots/${kind}`);
}

/** Stores `result`, unless the field was deleted or its boundary was edited during the fetch. */
function commitResult(
  context: AccountContext,
  field: Field,
  kind: SnapshotKind,
  result: SourceResult,
): Promise<void> {
  const reference = getSnapshotReference(context, field.id, kind);
  return context.firestore.runTransaction(async transaction => {
    const { boundaryVersion } = await requireFieldMember(context, field.id, transaction);
    if (boundaryVersion !== field.boundaryVersion) return;

    const fetchedAtMs = context.getNowMs();
    const previous = parseDocument(snapshotSchema, await transaction.get(reference));
    // A concurrent request may have succeeded meanwhile, and a late failure must not replace that.
    if (!isRefreshDue(previous, boundaryVersion, fetchedAtMs)) return;

    const attempt = { kind, boundaryVersion, fetchedAtMs };
    transaction.set(reference, buildSnapshot(attempt, result, previous));
  });
}

/** Fetches and stores the snapshot of `kind`. The caller recomputes the scores. */
export async function ingestSnapshot(
  context: AccountContext,
  field: Field,
  kind: SnapshotKind,
): Promise<Snapshot['status']> {
  const parcel = await readParcel(context, field, kind);
  const result = await fetchLandData(context, kind, parcel, createSourceSignal());
  await commitResult(context, field, kind, result);
  return result.status;
}

export async function refreshSnapshot(
  context: AccountContext,
  fieldId: string,
  kind: SnapshotKind,
): Promise<CallableOutput<RefreshSnapshotContract>> {
  const [field, document] = await Promise.all([
    requireFieldMember(context, fieldId),
    getSnapshotReference(context, fieldId, kind).get(),
  ]);
  const stored = parseDocument(snapshotSchema, document);
  if (stored && !isRefreshDue(stored, field.boundaryVersion, context.getNowMs())) {
    return { isAlreadyCurrent: true, status: stored.status };
  }

  const status = await ingestSnapshot(context, field, kind);
  // A separate commit, so that contention on the scores never delays or aborts the snapshot write.
  await recomputeScores(context, fieldId);
  return { isAlreadyCurrent: false, status };
}
