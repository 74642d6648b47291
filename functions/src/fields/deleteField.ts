import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { CallableInput } from '@domain/callable';
import type { Field } from '@domain/fields/field';
import type { deleteFieldContract } from '@domain/fields/fieldContracts';

import type { AccountContext, FunctionDependencies } from '../core/context';
import { getMembershipReferences } from '../members/membershipReferences';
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

  // A member document is the only index of its invitation, so the two are deleted together.
  const batch = firestore.batch();
  for (const { id: userId } of await fieldReference.collection('members').listDocuments()) {
    const { member, invitation } = getMembershipReferences(firestore, fieldId, userId);
    batch.delete(member).delete(invitation);
  }
  await batch.commit();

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
