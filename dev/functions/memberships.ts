import { updateMembershipContract } from '@domain/members/member';

import { invokeCallable, type Caller } from './invokeCallable';

export async function inviteEditor(owner: Caller, fieldId: string, invitee: Caller): Promise<void> {
  const { userId } = invitee;
  await invokeCallable(owner, updateMembershipContract, { action: 'invite', fieldId, userId });
}

/** Invites `editor` to the field and accepts the invitation. */
export async function addEditor(owner: Caller, fieldId: string, editor: Caller): Promise<void> {
  await inviteEditor(owner, fieldId, editor);
  await invokeCallable(editor, updateMembershipContract, { action: 'accept', fieldId });
}

export async function removeEditor(owner: Caller, fieldId: string, editor: Caller): Promise<void> {
  const { userId } = editor;
  await invokeCallable(owner, updateMembershipContract, { action: 'remove', fieldId, userId });
}
