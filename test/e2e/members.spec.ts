import { createFriendship } from '@dev/functions/community';
import { addEditor, inviteEditor } from '@dev/functions/memberships';

import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser, type TestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

let owner: TestUser;
let fieldId: string;

test.beforeAll(async () => {
  owner = await createTestUser({ displayName: 'Nora Lind' });
  fieldId = (await createTestField(owner, { name: 'Heron Marsh' })).id;
  await ingestTestField(owner, fieldId);
});

test('an owner invites and removes editors', async ({ app }) => {
  const editor = await createTestUser({ displayName: 'Omar Haddad' });
  const stranger = await createTestUser({ displayName: 'Ines Duarte' });
  await createFriendship(owner, await createTestUser({ displayName: 'Priya Raman' }));
  await createFriendship(owner, editor);
  await addEditor(owner, fieldId, editor);
  await app.signIn(owner);
  await app.pressButton(/Heron Marsh/);
  await app.pressButton('Members');

  await app.pressButton('Invite an editor');
  await app.expectText('Priya Raman');
  await app.saveScreenshot('members/invite', { includeSmall: true });
  await app.typeText('Search people', `@${stranger.handle}`);
  await app.pressButton('Invite Ines Duarte');
  await app.expectText('Invited');
  await app.pressButton('Back');
  await app.expectText('Ines Duarte');
  await app.saveScreenshot('members/owner', { includeSmall: true });

  await app.pressButton('Remove Omar Haddad');
  await app.saveScreenshot('members/remove');
  await app.pressButton('Remove');
  await app.expectText('1 member');
});

test('an invitee joins and then leaves', async ({ app }) => {
  const invitee = await createTestUser();
  await inviteEditor(owner, fieldId, invitee);
  await app.signIn(invitee);
  await expect(app.getTab('Fields, 1 waiting')).toBeVisible();
  await app.expectText('Nora Lind invited you');
  await app.saveScreenshot('members/invitation', { includeSmall: true });

  await app.pressButton('Join Heron Marsh');
  await app.pressButton(/Shared by Nora Lind/);
  await app.pressButton('Members');
  await app.expectText(`@${owner.handle}`);
  await app.saveScreenshot('members/editor');

  await app.pressButton('Leave this field');
  await app.pressButton('Leave');
  await app.expectText('Map your first field');
});
