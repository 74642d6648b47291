import { FieldValue } from 'firebase-admin/firestore';

import { fieldSchema } from '@domain/fields/field';
import { MEMBER_REFUSALS } from '@domain/members/member';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { getMembershipReferences } from './membershipReferences';

/** Ends the access of an editor, or withdraws an invitation. The caller checks authorization. */
export function deleteMembership(
  { firestore }: FunctionDependencies,
  fieldId: string,
  userId: string,
): Promise<void> {
  const references = getMembershipReferences(firestore, fieldId, userId);
  return firestore.runTransaction(async transaction => {
    const field = parseDocument(fieldSchema, await transaction.get(references.field));
    if (field?.ownerId === userId) {
      throw new RefusalError(MEMBER_REFUSALS.ownerCannotLeave, `User ${userId} owns ${fieldId}`);
    }
    if (field?.memberIds.includes(userId)) {
      transaction.update(references.field, { memberIds: FieldValue.arrayRemove(userId) });
    }
    transaction.delete(references.member).delete(references.invitation);
  });
}
