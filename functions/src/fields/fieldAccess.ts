import type { Transaction } from 'firebase-admin/firestore';

import { FIELD_ACCESS_REFUSALS, fieldSchema, type Field } from '@domain/fields/field';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';

/** Returns the field, or null when it does not exist or the caller is not an active member. */
export async function findMemberField(
  context: AccountContext,
  fieldId: string,
  transaction?: Transaction,
): Promise<Field | null> {
  const reference = context.firestore.doc(`fields/${fieldId}`);
  const field = parseDocument(fieldSchema, await (transaction?.get(reference) ?? reference.get()));
  return field?.memberIds.includes(context.userId) ? field : null;
}

export async function requireFieldMember(
  context: AccountContext,
  fieldId: string,
  transaction?: Transaction,
): Promise<Field> {
  const field = await findMemberField(context, fieldId, transaction);
  if (!field) {
    throw new RefusalError(FIELD_ACCESS_REFUSALS.notMember, `Caller is not a member of ${fieldId}`);
  }
  return field;
}

export async function requireFieldOwner(
  context: AccountContext,
  fieldId: string,
  transaction?: Transaction,
): Promise<Field> {
  const field = await requireFieldMember(context, fieldId, transaction);
  if (field.ownerId !== context.userId) {
    throw new RefusalError(FIELD_ACCESS_REFUSALS.notOwner, `Caller does not own ${fieldId}`);
  }
  return field;
}
