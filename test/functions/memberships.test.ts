import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor, inviteEditor, removeEditor } from '@dev/functions/memberships';
import { USER_UNAVAILABLE_REFUSAL } from '@domain/community/block';
import { fieldSchema } from '@domain/fields/field';
import { MEMBER_REFUSALS, updateMembershipContract } from '@domain/members/member';
import { deleteUserMemberships } from '@functions/members/deleteUserMemberships';
import { getMembershipReferences } from '@functions/members/membershipReferences';

import { setQuotaUsage } from '../support/dailyQuotas';
import { expectRefusal } from '../support/refusals';
import { blockUser } from '../support/testBlocks';
import { createTestField } from '../support/testFields';
import { createTestUser, type TestUser } from '../support/testUsers';

const NO_MEMBERSHIP = { hasAccess: false, member: undefined, invitation: undefined };

const dependencies = createDevDependencies();
const { firestore } = dependencies;
let owner: TestUser;
let editor: TestUser;
let fieldId: string;

async function readMembership({ userId }: TestUser) {
  const references = getMembershipReferences(firestore, fieldId, userId);
  return {
    hasAccess: fieldSchema.parse((await references.field.get()).data()).memberIds.includes(userId),
    member: (await references.member.get()).data(),
    invitation: (await references.invitation.get()).data(),
  };
}

function sendAction(user: TestUser, action: 'accept' | 'decline' | 'leave') {
  return invokeCallable(user, updateMembershipContract, { action, fieldId });
}

beforeAll(async () => {
  [owner, editor] = await Promise.all([createTestUser(), createTestUser()]);
});

beforeEach(async () => {
  fieldId = (await createTestField(owner, { name: 'Oak Ridge' })).id;
});

test('an invitation discloses only the field name and the inviter', async () => {
  await inviteEditor(owner, fieldId, editor);

  expect((await readMembership(editor)).invitation).toEqual({
    userId: editor.userId,
    fieldId,
    fieldName: 'Oak Ridge',
    inviterId: owner.userId,
    createdAtMs: expect.any(Number) as number,
  });
});

test('accepting grants access as an editor and deletes the invitation', async () => {
  await addEditor(owner, fieldId, editor);

  expect(await readMembership(editor)).toMatchObject({
    hasAccess: true,
    member: { role: 'editor', status: 'active' },
    invitation: undefined,
  });
});

test('a repeated acceptance succeeds', async () => {
  await addEditor(owner, fieldId, editor);

  await expect(sendAction(editor, 'accept')).resolves.toBeNull();
});

test('inviting an active editor changes nothing', async () => {
  await addEditor(owner, fieldId, editor);
  const expected = await readMembership(editor);

  await inviteEditor(owner, fieldId, editor);

  expect(await readMembership(editor)).toEqual(expected);
});

test('declining deletes the invitation and the pending member', async () => {
  await inviteEditor(owner, fieldId, editor);

  await sendAction(editor, 'decline');

  expect(await readMembership(editor)).toEqual(NO_MEMBERSHIP);
});

test('a withdrawn invitation cannot be accepted', async () => {
  await inviteEditor(owner, fieldId, editor);
  await removeEditor(owner, fieldId, editor);

  await expectRefusal(sendAction(editor, 'accept'), MEMBER_REFUSALS.invitationNotFound);
});

test('an editor who leaves loses access', async () => {
  await addEditor(owner, fieldId, editor);

  await sendAction(editor, 'leave');

  expect(await readMembership(editor)).toEqual(NO_MEMBERSHIP);
});

test('the owner cannot leave', async () => {
  await expectRefusal(sendAction(owner, 'leave'), MEMBER_REFUSALS.ownerCannotLeave);
});

test('a user who blocked the owner cannot be invited', async () => {
  const blocker = await createTestUser();
  await blockUser(blocker, owner);

  await expectRefusal(inviteEditor(owner, fieldId, blocker), USER_UNAVAILABLE_REFUSAL);
});

test('an invitee whom the owner has since blocked cannot accept', async () => {
  const invitee = await createTestUser();
  await inviteEditor(owner, fieldId, invitee);
  await blockUser(owner, invitee);

  await expectRefusal(sendAction(invitee, 'accept'), USER_UNAVAILABLE_REFUSAL);
});

test('refuses member 26 of a field, counting the owner and invitees', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 23; index++) {
    batch.create(firestore.doc(`fields/${fieldId}/members/editor${index}`), {});
  }
  await batch.commit();
  await inviteEditor(owner, fieldId, await createTestUser());

  await expectRefusal(inviteEditor(owner, fieldId, editor), MEMBER_REFUSALS.memberLimit);
});

test('refuses invitation 101 of a day', async () => {
  const inviter = await createTestUser();
  const field = await createTestField(inviter);
  await setQuotaUsage(inviter, 'invitations', 99);
  await inviteEditor(inviter, field.id, owner);

  await expectRefusal(inviteEditor(inviter, field.id, editor), MEMBER_REFUSALS.dailyLimit);
});

describe('deleteUserMemberships', () => {
  test.each([
    ['an active membership', addEditor],
    ['a pending invitation', inviteEditor],
  ])('deletes %s', async (_, createMembership) => {
    const user = await createTestUser();
    await createMembership(owner, fieldId, user);

    await deleteUserMemberships(dependencies, user.userId);

    expect(await readMembership(user)).toEqual(NO_MEMBERSHIP);
  });

  test('skips the fields that the user owns', async () => {
    await deleteUserMemberships(dependencies, owner.userId);

    expect((await readMembership(owner)).hasAccess).toBe(true);
  });
});
