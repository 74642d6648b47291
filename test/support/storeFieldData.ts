import { createDevDependencies } from '@dev/functions/createDevDependencies';
import type { Field } from '@domain/fields/field';
import type { JournalRecord } from '@domain/journal/record';
import type { Snapshot } from '@domain/snapshots/snapshot';

/** Writes `snapshots` directly, without a provider and without recomputing scores. */
export async function storeSnapshots(fieldId: string, snapshots: Snapshot[]): Promise<void> {
  const { firestore } = createDevDependencies();
  const batch = firestore.batch();
  for (const snapshot of snapshots) {
    batch.set(firestore.doc(`fields/${fieldId}/snapshots/${snapshot.kind}`), snapshot);
  }
  await batch.commit();
}

/** Writes `records` directly into the journal of `field`, as its owner's. */
export async function storeFieldRecords(field: Field, records: JournalRecord[]): Promise<void> {
  const { firestore } = createDevDependencies();
  const batch = firestore.batch();
  for (const record of records) {
    const reference = firestore.doc(`journalRecords/${record.id}`);
    batch.set(reference, { ...record, userId: field.ownerId, fieldId: field.id });
  }
  await batch.commit();
}
