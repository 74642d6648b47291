import { screen, waitFor } from '@testing-library/react-native';

import { getUserKeyPrefix } from '@/platform/storage';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { deleteAccountContract } from '@domain/accounts/user';

import { readSignInCode } from '../support/fakeServices';
import { pressButton, pressTab, renderApp, setOnline, typeText } from '../support/renderApp';
import { createTestUser, createUniqueName } from '../support/testUsers';

async function renderWithLocalData() {
  const user = await createTestUser();
  const { device } = await renderApp({ user });
  await device.storage.setItem(`${getUserKeyPrefix(user.userId)}draft`, '{}');
  const listUserKeys = () =>
    [...device.storage.values.keys()].filter(key => key.includes(user.userId));
  return { user, listUserKeys };
}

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

test('account deletion deletes the local data', async () => {
  const { listUserKeys } = await renderWithLocalData();

  await pressTab('Profile');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await screen.findByText('Sign in or create an account');

  await waitFor(() => expect(listUserKeys()).toEqual([]));
});

test('account deletion on another device deletes the local data', async () => {
  const { user, listUserKeys } = await renderWithLocalData();

  await invokeCallable(user, deleteAccountContract, { confirmation: 'DELETE' });
  await screen.findByText('Sign in or create an account');

  await waitFor(() => expect(listUserKeys()).toEqual([]));
});

test('a unit system selected offline syncs after a restart', async () => {
  const user = await createTestUser();
  const { firestore } = createDevDependencies();
  const preferences = firestore.doc(`users/${user.userId}/settings/preferences`);
  const { device } = await renderApp({ user });
  setOnline(device, false);
  await pressTab('Profile');
  await pressButton(/Units/);
  await pressButton(/Imperial/);
  await screen.findByText('Imperial');

  await renderApp({ device });
  await pressTab('Profile');
  await screen.findByText('Imperial');
  setOnline(device, true);

  await waitFor(async () => {
    expect((await preferences.get()).data()).toEqual({ unitSystem: 'imperial' });
  });
});
