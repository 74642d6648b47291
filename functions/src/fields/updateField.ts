import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { CallableInput } from '@domain/callable';
import { fieldBoundarySchema, getFieldBoundaryPath, type Field } from '@domain/fields/field';
import type { updateFieldContract } from '@domain/fields/fieldContracts';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { getMembershipReferences } from '../members/membershipReferences';
import { buildFieldGeometry } from './buildFieldGeometry';
import { requireFieldOwner } from './fieldAccess';

/** Subcollections that describe one version of the boundary. */
const DERIVED_COLLECTIONS = ['snapshots', 'scores'];

/** Returns the pending invitations to a field, each of which holds a copy of its name. */
async function listInvitations(
  transaction: Transaction,
  field: DocumentReference,
): Promise<DocumentReference[]> {
  const invitees = await transaction.get(
    field.collection('members').where('status', '==', 'invited'),
  );
  return invitees.docs.map(
    ({ id }) => getMembershipReferences(field.firestore, field.id, id).invitation,
  );
}

/** Renames a field or replaces its boundary. An identical boundary keeps its version and data. */
export function updateField(
  context: AccountContext,
  { fieldId, name, encodedPolygon }: CallableInput<typeof updateFieldContract>,
): Promise<Field> {
  const { firestore } = context;
  const geometry = encodedPolygon === null ? null : buildFieldGeometry(encodedPolygon);
  const fieldReference = firestore.doc(`fields/${fieldId}`);
  const boundaryReference = firestore.doc(getFieldBoundaryPath(fieldId));

  return firestore.runTransaction(async transaction => {
    const field = await requireFieldOwner(context, fieldId, transaction);
    const boundary = parseDocument(fieldBoundarySchema, await transaction.get(boundaryReference));
    const invitations = name === null ? [] : await listInvitations(transaction, fieldReference);
    let changes: Partial<Field> = { name: name ?? field.name };

    if (geometry && geometry.boundary.encodedPolygon !== boundary?.encodedPolygon) {
      const derivedResults = await Promise.all(
        DERIVED_COLLECTIONS.map(id => transaction.get(fieldReference.collection(id).select())),
      );
      for (const { ref } of derivedResults.flatMap(result => result.docs)) transaction.delete(ref);
      transaction.set(boundaryReference, geometry.boundary);
      changes = {
        ...changes,
        ...geometry.summary,
        boundaryVersion: field.boundaryVersion + 1,
        bestUse: null,
        lastIngestAtMs: null,
      };
    }
    for (const invitation of invitations) transaction.update(invitation, { fieldName: name });
    transaction.update(fieldReference, changes);
    return { ...field, ...changes };
  });
}
