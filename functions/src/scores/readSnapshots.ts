import type { Field } from '@domain/fields/field';
import { snapshotSchema, type Snapshot } from '@domain/snapshots/snapshot';

import type { FunctionDependencies } from '../core/context';
import { parseDocuments } from '../core/documents';

/** Reads the snapshots of the current boundary version of `field`, whatever their status. */
export async function readSnapshots(
  { firestore }: FunctionDependencies,
  field: Field,
): Promise<Snapshot[]> {
  const documents = await firestore.collection(`fields/${field.id}/snapshots`).get();
  return parseDocuments(snapshotSchema, documents).filter(
    snapshot => snapshot.boundaryVersion === field.boundaryVersion,
  );
}
