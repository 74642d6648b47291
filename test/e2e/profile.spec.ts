import { renderSpeciesPicture } from '@dev/samples/pictures';
import { SEED_USERS } from '@dev/seed/seedUsers';

import { readSignInCode } from '../support/fakeServices';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser, setPoints } from '../support/testUsers';
import { expect, test } from './fixtures';

test('shows points, badges, history and credits', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Profile');
  await app.expectText('500 points needed');
  await app.saveScreenshot('profile/profile', { includeSmall: true });

  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await app.saveScreenshot('profile/settings');

  await app.pressButton('Points history');
  await app.expectText(/^\+\d+$/);
  await app.saveScreenshot('profile/points-history');

  await app.pressButton('Back');
  await app.pressButton('Data credits');
  await app.expectText('Rangeland Analysis Platform');
  await app.saveScreenshot('profile/data-credits');
});

test('edits the name and the avatar', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton(/^Edit profile/);
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add a photo');
  await (
    await chooser
  ).setFiles({
    name: 'fox.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderSpeciesPicture('Vulpes vulpes'),
  });
  await expect(app.getButton('Change photo')).toBeEnabled();
  await app.typeText('Name', 'Maximiliana Wolfeschlegelstein-Featherstonehaugh de la Cruz');
  await app.saveScreenshot('profile/editor');

  await app.pressButton('Save profile');
  await app.expectText('Your profile is saved.');
  await app.saveScreenshot('profile/new-user-long-name', { includeSmall: true });
});

test('explains how to earn the first points', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton('Points history');

  await app.expectText('No points yet');
  await app.saveScreenshot('profile/points-history-empty');
});

test('redeems a consultation with a field summary', async ({ app }) => {
  const user = await createTestUser();
  await ingestTestField(user, (await createTestField(user, { name: 'Low Meadow' })).id);
  await setPoints(user, 640);
  await app.signIn(user);
  await app.pressTab('Profile');
  await app.pressButton('Redeem consultation');
  await app.typeText(
    'What would you like help with?',
    'Reed canary grass is taking over the wet end.',
  );
  await app.pressButton(/^Attach a field/);
  await app.pressButton('Low Meadow');
  await app.expectText('What the ecologist will see');
  await app.saveScreenshot('profile/consultation-form', { includeSmall: true });

  await app.pressButton('Send request');
  await app.expectText('Your request');
  await app.saveScreenshot('profile/consultation-status');
});

test('changes the password with a mailed code', async ({ app }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.pressTab('Profile');
  await app.pressButton('Password');
  await app.typeText('New password', 'replacement-password');
  await app.saveScreenshot('profile/password');

  await app.pressButton('Send me a code');
  await app.expectText('Check your e-mail');
  await app.typeText('Six-digit code', await readSignInCode(user.email));
  await app.expectText('Your password is saved.');
});

test('deletes the account', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton('Delete account');
  await app.typeText('Type DELETE to confirm', 'delete ');
  await app.saveScreenshot('profile/delete-account', { includeSmall: true });

  await app.pressButton('Delete my account');
  await app.expectText('Your account has been deleted.');
});
