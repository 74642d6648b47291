import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { requestSignInCodeContract } from '@domain/accounts/signIn';
import { getSignInStateReference } from '@functions/accounts/signInCodeStore';

import { readSignInCode } from '../support/fakeServices';
import { createTestUser, createUniqueName } from '../support/testUsers';
import { CONNECTION_ERROR_TEXT, expect, test } from './fixtures';

test('signs up with a mailed code', async ({ app }) => {
  const handle = createUniqueName();
  const email = `${handle}@wildacre.example`;
  await app.open();
  await app.expectText('Know your land.');
  await app.saveScreenshot('accounts/welcome', { includeSmall: true });

  await app.typeText('E-mail', email);
  await app.pressButton('Send me a code');
  await app.typeText('Six-digit code', '204');
  await app.saveScreenshot('accounts/code', { includeSmall: true });

  const code = await readSignInCode(email);
  await app.typeText('Six-digit code', code === '000000' ? '111111' : '000000');
  await app.expectText('That code isn’t right.');
  await app.saveScreenshot('accounts/code-wrong');

  await app.typeText('Six-digit code', code);
  await app.pressButton('Get started');
  await app.expectText('Enter your name.');
  await app.saveScreenshot('accounts/profile-setup-invalid');

  await app.typeText('Name', 'Robin Fields');
  await app.typeText('Handle', 'mayah');
  await app.typeText('Region', 'Story County, Iowa');
  await app.pressButton('Get started');
  await app.expectText('That handle is taken.');
  await app.saveScreenshot('accounts/profile-setup', { includeSmall: true });

  await app.typeText('Handle', handle);
  await app.pressButton('Get started');
  await expect(app.getTab('Fields')).toBeVisible();
});

test('replaces a forgotten password', async ({ app }) => {
  const { email } = await createTestUser();
  await app.open();
  await app.pressButton('Use a password instead');
  await app.typeText('E-mail', email);
  await app.typeText('Password', 'wrong-password');
  await app.pressButton('Sign in');
  await app.expectText('don’t match');
  await app.saveScreenshot('accounts/password-wrong', { includeSmall: true });

  await app.pressButton('Forgot password?');
  await app.expectText('Check your e-mail');
  await app.typeText('Six-digit code', await readSignInCode(email));
  await app.typeText('New password', 'replacement-password');
  await app.saveScreenshot('accounts/new-password');

  await app.pressButton('Save password');
  await expect(app.getTab('Fields')).toBeVisible();
});

test('signs in with a password after an abandoned password reset', async ({ app }) => {
  const { email, password } = await createTestUser();
  await app.open();
  await app.pressButton('Use a password instead');
  await app.typeText('E-mail', email);
  await app.pressButton('Forgot password?');
  await app.network.failCallable('verifySignInCode');
  await app.typeText('Six-digit code', '204816');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('accounts/code-unreachable');

  await app.network.clear();
  await getSignInStateReference(createDevDependencies(), email).update({ sentAtMs: 0 });
  await app.pressButton('Continue');
  await app.expectText('That code has expired.');
  await app.saveScreenshot('accounts/code-expired');

  await app.pressButton('Back');
  await app.typeText('Password', password);
  await app.pressButton('Sign in');
  await expect(app.getTab('Fields')).toBeVisible();
});

test('explains why the password of an unverified account is rejected', async ({ app }) => {
  const account = { email: `${createUniqueName()}@wildacre.example`, password: 'test-password' };
  await createDevDependencies().auth.createUser(account);
  await app.open();
  await app.pressButton('Use a password instead');
  await app.typeText('E-mail', account.email);
  await app.typeText('Password', account.password);
  await app.pressButton('Sign in');

  await app.expectText('This address isn’t confirmed yet.');
  await app.saveScreenshot('accounts/password-unverified');
});

test('validates the address and the password', async ({ app }) => {
  await app.open();
  await app.typeText('E-mail', 'robin@');
  await app.pressButton('Send me a code');
  await app.expectText('Enter an e-mail address');
  await app.saveScreenshot('accounts/welcome-invalid', { includeSmall: true });

  await app.pressButton('Use a password instead');
  await app.pressTab('I’m new here');
  await app.typeText('Password', 'short');
  await app.pressButton('Create account');
  await app.expectText('Use at least 8 characters.');
  await app.saveScreenshot('accounts/sign-up-invalid', { includeSmall: true });
});

test('explains that the service is unreachable', async ({ app }) => {
  await app.open();
  await app.setSwitches({ online: false });
  await app.typeText('E-mail', 'robin@wildacre.example');
  await app.pressButton('Send me a code');

  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('accounts/welcome-offline');
});

test('reports the daily limit of sign-in codes', async ({ app }) => {
  const email = `${createUniqueName()}@wildacre.example`;
  await invokeCallable(null, requestSignInCodeContract, { email });
  await getSignInStateReference(createDevDependencies(), email).update({ sendCount: 10 });
  await app.open();
  await app.network.stallCallable('requestSignInCode');
  await app.typeText('E-mail', email);
  await app.pressButton('Send me a code');
  await expect(app.getButton('Send me a code')).toBeDisabled();
  await app.saveScreenshot('accounts/welcome-sending');

  await app.network.clear();
  await app.expectText('Too many tries for this address today.');
  await app.saveScreenshot('accounts/welcome-limit', { includeSmall: true });
});

test('asks before signing out', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton('Sign out');
  await app.expectText('Sign out?');
  await app.saveScreenshot('accounts/sign-out');
  await app.pressButton('Cancel');

  await app.setSwitches({ online: false });
  await app.pressButton(/^Units/);
  await app.pressButton(/^Imperial/);
  await expect(app.getButton(/^Units\s*Imperial/)).toBeVisible();
  await app.pressButton('Sign out');
  await app.expectText('1 change hasn’t synced yet.');
  await app.saveScreenshot('accounts/sign-out-unsynced');

  await app.pressButton('Sign out');
  await app.expectText('Know your land.');
});
