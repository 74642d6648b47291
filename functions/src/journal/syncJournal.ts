import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { CallableInput, CallableOutput } from '@domain/callable';
import type { MutationResult, RecordMutation, syncJournalContract } from '@domain/journal/sync';
import { COMMON_REFUSALS } from '@domain/refusal';

import type { AccountContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { planDexUpdate, writeDexUpdate } from '../dex/dexUpdate';
import { findMemberField } from '../fields/fieldAccess';
import { attachMedia, deleteMedia, findMedia } from '../media/mediaObjects';
import { grantReward } from '../points/grantReward';
import { planRecordChange, type RecordChange, type SyncBatch } from './planRecordChange';
import { getRecordReference, getTombstoneReference, readStoredStates } from './recordStore';

async function readMemberFieldIds(
  transaction: Transaction,
  context: AccountContext,
  mutations: RecordMutation[],
): Promise<Set<string>> {
  const fieldIds = new Set(mutations.flatMap(({ content }) => content?.fieldId ?? []));
  const fields = await Promise.all(
    [...fieldIds].map(fieldId => findMemberField(context, fieldId, transaction)),
  );
  return new Set(fields.flatMap(field => field?.id ?? []));
}

async function planChanges(
  transaction: Transaction,
  context: AccountContext,
  mutations: RecordMutation[],
) {
  const recordIds = mutations.map(mutation => mutation.recordId);
  const getStoredState = await readStoredStates(transaction, context, recordIds);
  const memberFieldIds = await readMemberFieldIds(transaction, context, mutations);
  const batch: SyncBatch = { transaction, context, memberFieldIds, claimedMediaIds: new Set() };

  const changes: RecordChange[] = [];
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    const { recordId } = mutation;
    const stored = getStoredState(recordId);
    const ownRecord = stored.record?.userId === context.userId ? stored.record : null;
    try {
      const change = await planRecordChange(batch, mutation, stored);
      if (change) changes.push(change);
      results.push({ recordId, record: change ? change.next : ownRecord, rejection: null });
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      results.push({ recordId, record: ownRecord, rejection: error.refusal });
    }
  }
  return { changes, results };
}

/** Omits an id without a document, whose update would fail the whole transaction. */
async function readRemovedMediaIds(
  transaction: Transaction,
  context: AccountContext,
  changes: RecordChange[],
): Promise<string[]> {
  const mediaIds = changes.flatMap(({ previous, next }) =>
    previous?.media && previous.media.id !== next?.media?.id ? [previous.media.id] : [],
  );
  const storedMedia = await Promise.all(
    mediaIds.map(mediaId => findMedia(context, mediaId, transaction)),
  );
  return storedMedia.flatMap(media => media?.id ?? []);
}

function writeRecordChange(
  transaction: Transaction,
  context: AccountContext,
  { recordId, version, next, addedMedia }: RecordChange,
): void {
  if (next) {
    transaction.set(getRecordReference(context, recordId), next);
  } else {
    transaction.delete(getRecordReference(context, recordId));
    transaction.set(getTombstoneReference(context, recordId), version);
  }
  if (addedMedia) {
    attachMedia(transaction, context, addedMedia, { type: 'journal_record', documentId: recordId });
  }
}

async function applyMutations(
  transaction: Transaction,
  context: AccountContext,
  mutations: RecordMutation[],
) {
  const { changes, results } = await planChanges(transaction, context, mutations);
  const removedMediaIds = await readRemovedMediaIds(transaction, context, changes);
  const dexUpdate = await planDexUpdate(transaction, context, changes);
  const reward = await grantReward(transaction, context, {
    awards: changes.flatMap(change => change.awards),
    counts: { speciesCount: dexUpdate?.speciesCount },
  });

  for (const change of changes) writeRecordChange(transaction, context, change);
  if (dexUpdate) writeDexUpdate(transaction, context, dexUpdate);
  for (const mediaId of removedMediaIds) {
    transaction.update(context.firestore.doc(`media/${mediaId}`), { attachment: null });
  }
  return { results, reward, removedMediaIds };
}

/** Applies a batch of mutations, with their points and Field Dex changes, in one transaction. */
export async function syncJournal(
  context: AccountContext,
  { userId, mutations }: CallableInput<typeof syncJournalContract>,
): Promise<CallableOutput<typeof syncJournalContract>> {
  if (userId !== context.userId) {
    throw new RefusalError(COMMON_REFUSALS.signInRequired, `userId ${userId} is not the caller`);
  }
  const { removedMediaIds, ...output } = await context.firestore.runTransaction(transaction =>
    applyMutations(transaction, context, mutations),
  );
  // The media is already detached, so `deleteExpiredMedia` removes whatever fails here.
  await Promise.all(
    removedMediaIds.map(mediaId => deleteMedia(context, mediaId).catch(logger.warn)),
  );
  return output;
}
