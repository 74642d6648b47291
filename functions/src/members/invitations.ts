import { FieldValue } from 'firebase-admin/firestore';

import {
  DAILY_INVITATION_LIMIT,
  invitationSchema,
  MAX_MEMBER_COUNT,
  MEMBER_REFUSALS,
  type Invitation,
  type Member,
} from '@domain/members/member';

import { requireContactableUser } from '../community/requireContactableUser';
import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { requireFieldOwner } from '../fields/fieldAccess';
import { getMembershipReferences } from './membershipReferences';

const INVITATION_QUOTA: DailyQuota = {
  name: 'invitations',
  limit: DAILY_INVITATION_LIMIT,
  refusal: MEMBER_REFUSALS.dailyLimit,
};

function createInvitation(context: AccountContext, fieldId: string, userId: string): Promise<void> {
  const references = getMembershipReferences(context.firestore, fieldId, userId);
  return context.firestore.runTransaction(async transaction => {
    const field = await requireFieldOwner(context, fieldId, transaction);
    await requireContactableUser(context, userId);
    const members = await transaction.get(references.member.parent);
    if (members.docs.some(member => member.id === userId)) return;
    if (members.size >= MAX_MEMBER_COUNT) {
      throw new RefusalError(MEMBER_REFUSALS.memberLimit, `${fieldId} has ${members.size} members`);
    }

    const createdAtMs = context.getNowMs();
    const member: Member = { userId, role: 'editor', status: 'invited', createdAtMs };
    transaction.create(references.member, member);
    transaction.set(references.invitation, {
      userId,
      fieldId,
      fieldName: field.name,
      inviterId: context.userId,
      createdAtMs,
    } satisfies Invitation);
  });
}

/** Changes nothing when `userId` is already invited or active. */
export function inviteEditor(
  context: AccountContext,
  fieldId: string,
  userId: string,
): Promise<void> {
  return runWithinDailyQuota(context, INVITATION_QUOTA, () =>
    createInvitation(context, fieldId, userId),
  );
}

export async function acceptInvitation(context: AccountContext, fieldId: string): Promise<void> {
  const { firestore, userId } = context;
  const references = getMembershipReferences(firestore, fieldId, userId);
  const invitation = parseDocument(invitationSchema, await references.invitation.get());
  // The owner may have blocked the invitee since sending the invitation.
  if (invitation) await requireContactableUser(context, invitation.inviterId);

  const isAccepted = await firestore.runTransaction(async transaction => {
    const documents = await transaction.getAll(references.field, references.member);
    // Committed even for a refusal, so that an invitation to a deleted field does not persist.
    transaction.delete(references.invitation);
    if (!documents.every(document => document.exists)) return false;

    transaction.update(references.member, { status: 'active' });
    transaction.update(references.field, { memberIds: FieldValue.arrayUnion(userId) });
    return true;
  });
  if (!isAccepted) {
    const message = `Caller has no invitation to ${fieldId}`;
    throw new RefusalError(MEMBER_REFUSALS.invitationNotFound, message);
  }
}

/** Changes nothing once the invitation has been accepted or withdrawn. */
export function declineInvitation(
  { firestore, userId }: AccountContext,
  fieldId: string,
): Promise<void> {
  const references = getMembershipReferences(firestore, fieldId, userId);
  return firestore.runTransaction(async transaction => {
    if (!(await transaction.get(references.invitation)).exists) return;
    transaction.delete(references.invitation).delete(references.member);
  });
}
