import { screen } from '@testing-library/react-native';

import { readSignInCode } from '../support/fakeServices';
import { pressButton, pressTab, renderApp, typeText } from '../support/renderApp';
import { createTestUser, createUniqueName } from '../support/testUsers';

test('password sign-up confirms the address with a code before the profile step', async () => {
  const email = `${createUniqueName()}@wildacre.example`;
  await renderApp();

  await pressButton('Use a password instead');
  await pressTab('I’m new here');
  await typeText('E-mail', ` ${email.toUpperCase()} `);
  await typeText('Password', 'long-enough-password');
  await pressButton('Create account');
  await screen.findByText('Check your e-mail');
  await typeText('Six-digit code', await readSignInCode(email));

  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
});

test('signs in with a password', async () => {
  const user = await createTestUser();
  await renderApp();

  await pressButton('Use a password instead');
  await typeText('Password', user.password);
  await typeText('E-mail', user.email);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Fields' })).toBeOnTheScreen();
});

test('opens signed in after a restart with no network', async () => {
  const { device } = await renderApp({ user: await createTestUser() });

  device.network.setOnline(false);
  await renderApp({ device });

  expect(await screen.findByRole('tab', { name: 'Fields' })).toBeOnTheScreen();
});

test('sign-out clears the persisted query cache', async () => {
  const { device } = await renderApp({ user: await createTestUser() });

  await pressTab('Profile');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Sign in or create an account');

  expect([...device.storage.values.keys()].filter(key => key.startsWith('queryCache/'))).toEqual(
    [],
  );
});
