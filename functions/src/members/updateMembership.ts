import type { CallableInput } from '@domain/callable';
import type { updateMembershipContract } from '@domain/members/member';

import type { AccountContext } from '../core/context';
import { requireFieldOwner } from '../fields/fieldAccess';
import { deleteMembership } from './deleteMembership';
import { acceptInvitation, declineInvitation, inviteEditor } from './invitations';

export async function updateMembership(
  context: AccountContext,
  input: CallableInput<typeof updateMembershipContract>,
): Promise<null> {
  switch (input.action) {
    case 'invite':
      await inviteEditor(context, input.fieldId, input.userId);
      break;
    case 'accept':
      await acceptInvitation(context, input.fieldId);
      break;
    case 'decline':
      await declineInvitation(context, input.fieldId);
      break;
    case 'remove':
      await requireFieldOwner(context, input.fieldId);
      await deleteMembership(context, input.fieldId, input.userId);
      break;
    case 'leave':
      await deleteMembership(context, input.fieldId, context.userId);
      break;
  }
  return null;
}
