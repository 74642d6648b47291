import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import {
  journalRecordSchema,
  recordVersionSchema,
  type JournalRecord,
  type RecordVersion,
} from '@domain/journal/record';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';

export interface StoredState {
  record: JournalRecord | null;
  /** The content-free remainder of a deleted record. It stops a late retry from restoring it. */
  tombstone: RecordVersion | null;
}

export function getRecordReference(context: AccountContext, recordId: string): DocumentReference {
  return context.firestore.doc(`journalRecords/${recordId}`);
}

export function getTombstoneReference(
  context: AccountContext,
  recordId: string,
): DocumentReference {
  return context.firestore.doc(`users/${context.userId}/recordTombstones/${recordId}`);
}

/** Reads the state of every id in `recordIds` at once, and returns a lookup function. */
export async function readStoredStates(
  transaction: Transaction,
  context: AccountContext,
  recordIds: string[],
): Promise<(recordId: string) => StoredState> {
  const [records, tombstones] = await Promise.all([
    transaction.getAll(...recordIds.map(recordId => getRecordReference(context, recordId))),
    transaction.getAll(...recordIds.map(recordId => getTombstoneReference(context, recordId))),
  ]);
  const recordById = new Map(
    records.map(snapshot => [snapshot.id, parseDocument(journalRecordSchema, snapshot)]),
  );
  const tombstoneById = new Map(
    tombstones.map(snapshot => [snapshot.id, parseDocument(recordVersionSchema, snapshot)]),
  );
  return recordId => ({
    record: recordById.get(recordId) ?? null,
    tombstone: tombstoneById.get(recordId) ?? null,
  });
}
