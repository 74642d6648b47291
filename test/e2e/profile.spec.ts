import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { renderSpeciesPicture } from '@dev/samples/pictures';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { grantReward, type Award } from '@functions/points/grantReward';

import { readSignInCode } from '../support/fakeServices';
import { createTestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { CONNECTION_ERROR_TEXT, expect, test, type AppDriver } from './fixtures';

test('shows points, badges, history and credits', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Profile');
  await app.expectText('500 points needed');
  await app.saveScreenshot('profile/profile', { includeSmall: true });

  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await app.saveScreenshot('profile/settings');

  await app.pressButton(/^Units/);
  await app.expectText('Acres, miles and °F');
  await app.saveScreenshot('profile/units');
  await app.pressButton('Close');

  await app.pressButton('Points history');
  await app.expectText(/^\+\d+$/);
  await app.saveScreenshot('profile/points-history', { includeSmall: true });

  await app.pressButton('How to earn points');
  await app.expectText('Up to 10 points a day');
  await app.saveScreenshot('profile/points-rules');
  await app.pressButton('Close');

  await app.pressButton('Back');
  await app.pressButton('Data credits');
  await app.expectText('Rangeland Analysis Platform');
  await app.saveScreenshot('profile/data-credits');
});

async function chooseAvatar(app: AppDriver): Promise<void> {
  const buffer = await renderSpeciesPicture('Vulpes vulpes');
  await app.chooseFile('Add a photo', { name: 'fox.jpg', mimeType: 'image/jpeg', buffer });
}

test('reports a failed avatar upload', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.network.failCallable('createMediaUpload');
  await app.pressTab('Profile');
  await app.pressButton(/^Edit profile/);

  await chooseAvatar(app);

  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('profile/editor-upload-failed');
});

test('edits the name and the avatar', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton(/^Edit profile/);
  await chooseAvatar(app);
  await expect(app.getButton('Change photo')).toBeEnabled();
  await app.typeText('Name', 'Maximiliana Wolfeschlegelstein-Featherstonehaugh de la Cruz');
  await app.saveScreenshot('profile/editor', { includeSmall: true });

  await app.pressButton('Remove');
  await app.expectText('Remove your photo?');
  await app.saveScreenshot('profile/editor-remove-photo');
  await app.pressButton('Close');

  await app.pressButton('Back');
  await app.expectText('Discard your changes?');
  await app.saveScreenshot('profile/editor-discard');
  await app.pressButton('Keep editing');

  await app.network.failCallable('saveProfile');
  await app.pressButton('Save profile');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('profile/editor-failed');

  await app.network.clear();
  await app.pressButton('Save profile');
  await app.expectText('Your profile is saved.');
  await app.saveScreenshot('profile/new-user-long-name', { includeSmall: true });
});

test('explains how to earn the first points', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');

  await captureQueryStates(app, {
    screenshotPrefix: 'profile/points-history',
    openScreen: () => app.pressButton('Points history'),
    loadedText: 'No points yet',
  });
  await app.saveScreenshot('profile/points-history-empty');
});

test('offers a retry when older point events fail to load', async ({ app }) => {
  const user = await createTestUser();
  const context = { ...createDevDependencies(), userId: user.userId };
  const awards = Array.from({ length: 31 }, (_, index): Award => ({
    reason: 'sighting',
    idempotencyKey: String(index),
  }));
  await context.firestore.runTransaction(transaction =>
    grantReward(transaction, context, { awards }),
  );
  await app.signIn(user);
  await app.pressTab('Profile');
  await app.pressButton('Points history');
  await app.expectText('Sighting');
  await app.network.failReads();

  await app.page.mouse.move(195, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getText('We couldn’t reach Wildacre.')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  await app.getButton('Load older points').scrollIntoViewIfNeeded();
  await app.saveScreenshot('profile/points-history-next-page-error');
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
  await app.saveScreenshot('profile/password-code');
  await app.typeText('Six-digit code', await readSignInCode(user.email));
  await app.expectText('Your password is saved.');
});

test('deletes the account', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton('Delete account');
  await app.typeText('Type DELETE to confirm', 'delete ');
  await app.saveScreenshot('profile/delete-account', { includeSmall: true });

  await app.network.failCallable('deleteAccount');
  await app.pressButton('Delete my account');
  await app.expectText('The deletion didn’t finish');
  await app.saveScreenshot('profile/delete-account-failed');

  await app.network.clear();
  await app.pressButton('Delete my account');
  await app.expectText('Your account has been deleted.');
});
