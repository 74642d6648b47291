import { FieldValue } from 'firebase-admin/firestore';

import { fieldSchema } from '@domain/fields/field';
import { computeScores, findBestUse } from '@domain/scores/computeScores';
import { getScoresPath, type FieldScores } from '@domain/scores/score';
import { selectLandData, type Snapshot } from '@domain/snapshots/snapshot';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { retryOnWriteConflict } from '../core/writeConflicts';
import { readSnapshots } from './readSnapshots';

function findLastIngestAtMs(snapshots: Snapshot[]): number | null {
  const fetchTimesMs = snapshots.flatMap(snapshot => snapshot.payloadFetchedAtMs ?? []);
  return fetchTimesMs.length > 0 ? Math.max(...fetchTimesMs) : null;
}

async function commitScores(context: FunctionDependencies, fieldId: string): Promise<void> {
  const { firestore } = context;
  const fieldDocument = await firestore.doc(`fields/${fieldId}`).get();
  const field = parseDocument(fieldSchema, fieldDocument);
  if (!field) return;

  const snapshots = await readSnapshots(context, field);
  const fieldScores: FieldScores = {
    boundaryVersion: field.boundaryVersion,
    computedAtMs: context.getNowMs(),
    scores: computeScores(selectLandData(snapshots, field.boundaryVersion)),
  };
  const fieldChanges = {
    bestUse: findBestUse(fieldScores.scores),
    lastIngestAtMs: findLastIngestAtMs(snapshots),
    // A write that changes no value keeps `updateTime`, so a stale writer's precondition would pass.
    scoreRevision: FieldValue.increment(1),
  };
  await firestore
    .batch()
    .update(fieldDocument.ref, fieldChanges, { lastUpdateTime: fieldDocument.updateTime })
    .set(firestore.doc(getScoresPath(fieldId)), fieldScores)
    .commit();
}

/**
 * Stores the scores, `bestUse` and `lastIngestAtMs` of a field. Call it after a snapshot commits.
 * It uses a write precondition, because a transaction's read locks would delay the other snapshots' writes.
 */
export function recomputeScores(context: FunctionDependencies, fieldId: string): Promise<void> {
  return retryOnWriteConflict(() => commitScores(context, fieldId));
}
