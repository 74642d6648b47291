import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { CallableInput } from '@domain/callable';
import type { Field } from '@domain/fields/field';
import type { deleteFieldContract } from '@domain/fields/fieldContracts';

import type { AccountContext, FunctionDependencies } from '../core/context';
import { requireFieldOwner } from './fieldAccess';

const RECORD_BATCH_SIZE = 400;

async function detachJournalRecords(firestore: Firestore, fieldId: string): Promise<void> {
  const query = firestore.collection('journalRecords').where('fieldId', '==', fieldId);
  const { docs } = await query.select().limit(RECORD_BATCH_SIZE).get();
  if (docs.length === 0) return;

  const batch = firestore.batch();
  for (const { ref } of docs) batch.update(ref, { fieldId: null });
  await batch.commit();
  await detachJournalRecords(firestore, fieldId);
}

async function deleteDependentData(fieldReference: DocumentReference): Promise<void> {
  const { firestore, id: fieldId } = fieldReference;
  await detachJournalRecords(firestore, fieldId);

  // The member documents are the only index of the invitations, so those are deleted first.
  const members = await fieldReference.collection('members').listDocuments();
  await Promise.all(
    members.map(member => firestore.doc(`users/${member.id}/invitations/${fieldId}`).delete()),
  );
  for (const collection of await fieldReference.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
}

/** Deletes a field. Every author keeps their journal records, without a field. Safe to retry. */
export async function deleteFieldData(
  { firestore }: Pick<FunctionDependencies, 'firestore'>,
  field: Pick<Field, 'id'>,
): Promise<void> {
  const reference = firestore.doc(`fields/${field.id}`);
  // The field outlives the first pass, so that its owner can retry after a failure.
  await deleteDependentData(reference);
  await reference.delete();
  // The second pass removes what concurrent requests wrote during the first.
  await deleteDependentData(reference);
}

export async function deleteField(
  context: AccountContext,
  { fieldId }: CallableInput<typeof deleteFieldContract>,
): Promise<null> {
  const isDeleted = !(await context.firestore.doc(`fields/${fieldId}`).get()).exists;
  if (!isDeleted) await deleteFieldData(context, await requireFieldOwner(context, fieldId));
  return null;
}
