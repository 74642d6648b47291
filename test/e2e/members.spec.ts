import { createFriendship } from '@dev/functions/community';
import { addEditor, inviteEditor } from '@dev/functions/memberships';

import { setQuotaUsage } from '../support/dailyQuotas';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser, type TestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { createLongNamedUser } from './communitySteps';
import { CONNECTION_ERROR_TEXT, expect, test } from './fixtures';

let owner: TestUser;
let fieldId: string;

test.beforeEach(async () => {
  owner = await createTestUser({ displayName: 'Nora Lind' });
  fieldId = (await createTestField(owner, { name: 'Heron Marsh' })).id;
  await ingestTestField(owner, fieldId);
});

test('an owner invites and removes editors', async ({ app }) => {
  const editor = await createTestUser({ displayName: 'Omar Haddad' });
  const stranger = await createLongNamedUser();
  await createFriendship(owner, await createTestUser({ displayName: 'Priya Raman' }));
  await createFriendship(owner, editor);
  await addEditor(owner, fieldId, editor);
  await app.signIn(owner);
  await app.pressButton(/Heron Marsh/);
  await app.pressButton('Members');
  await app.expectText('Omar Haddad');

  await app.setSwitches({ online: false });
  await app.pressButton('Invite an editor');
  await app.expectText('Reconnect to invite someone.');
  await app.saveScreenshot('members/invite-offline');
  await app.setSwitches({ online: true });
  await app.expectText('Priya Raman');
  await app.saveScreenshot('members/invite', { includeSmall: true });
  await app.typeText('Search people', `@${stranger.handle}`);
  await app.pressButton(`Invite ${stranger.displayName}`);
  await app.expectText('Invited');
  await app.pressButton('Back');
  await app.expectText(stranger.displayName);
  await app.saveScreenshot('members/owner', { includeSmall: true });

  await app.pressButton(`Withdraw the invitation to ${stranger.displayName}`);
  await app.expectText('They won’t be able to join Heron Marsh.');
  await app.saveScreenshot('members/withdraw');
  await app.pressButton('Withdraw');
  await app.pressButton('Remove Omar Haddad');
  await app.expectText('They lose access to Heron Marsh');
  await app.saveScreenshot('members/remove');
  await app.pressButton('Remove');
  await app.expectText('1 member');

  await setQuotaUsage(owner, 'invitations', 100);
  await app.pressButton('Invite an editor');
  await app.pressButton('Invite Priya Raman');
  await app.expectText('You can send 100 invitations a day.');
  await app.saveScreenshot('members/invite-limit');
});

test('shows the member list loading, offline, failed and recovered', async ({ app }) => {
  await app.signIn(owner);
  await app.pressButton(/Heron Marsh/);

  await captureQueryStates(app, {
    screenshotPrefix: 'members/list',
    openScreen: () => app.pressButton('Members'),
    loadedText: '1 member',
  });
  await app.saveScreenshot('members/owner-only');

  await app.pressButton('Invite an editor');
  await app.expectText('Who works this land with you?');
  await app.saveScreenshot('members/invite-no-friends');
});

test('retries a friend list that failed to load for an invitation', async ({ app }) => {
  await createFriendship(owner, await createTestUser({ displayName: 'Priya Raman' }));
  await app.signIn(owner);
  await app.pressButton(/Heron Marsh/);
  await app.pressButton('Members');
  await app.expectText('1 member');

  await captureQueryStates(app, {
    screenshotPrefix: 'members/invite-friends',
    openScreen: () => app.pressButton('Invite an editor'),
    loadedText: 'Priya Raman',
  });
});

test('an invitee declines one field, joins another and leaves it', async ({ app }) => {
  const [invitee, otherOwner] = await Promise.all([createTestUser(), createLongNamedUser()]);
  const name = 'The long meadow between the old orchard and Blackwater Creek';
  await inviteEditor(otherOwner, (await createTestField(otherOwner, { name })).id, invitee);
  await inviteEditor(owner, fieldId, invitee);
  await app.signIn(invitee);
  await expect(app.getTab('Fields, 2 waiting')).toBeVisible();
  await app.expectText('Nora Lind invited you');
  await app.saveScreenshot('members/invitation', { includeSmall: true });

  await app.pressButton(`Decline invitation to ${name}`);
  await app.expectText('Decline this invitation?');
  await app.saveScreenshot('members/decline');
  await app.pressButton('Decline');
  await expect(app.getTab('Fields, 1 waiting')).toBeVisible();

  await app.network.failCallable('updateMembership');
  await app.pressButton('Join Heron Marsh');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('members/join-failed');
  await app.network.clear();
  await app.pressButton('Join Heron Marsh');
  await app.pressButton(/Shared by Nora Lind/);
  await app.pressButton('Members');
  await app.expectText(`@${owner.handle}`);
  await app.saveScreenshot('members/editor');

  await app.pressButton('Leave this field');
  await app.expectText('Leave Heron Marsh?');
  await app.saveScreenshot('members/leave');
  await app.pressButton('Leave');
  await app.expectText('Map your first field');
});
