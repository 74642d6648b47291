import { screen, waitFor } from '@testing-library/react-native';

import { getUserKeyPrefix } from '@/platform/storage';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { deleteAccountContract } from '@domain/accounts/user';

import { pressButton, pressTab, renderApp, typeText } from '../support/renderApp';
import { createTestUser } from '../support/testUsers';

async function renderWithLocalData() {
  const user = await createTestUser();
  const { device } = await renderApp({ user });
  await device.storage.setItem(`${getUserKeyPrefix(user.userId)}draft`, '{}');
  const listUserKeys = () =>
    [...device.storage.values.keys()].filter(key => key.includes(user.userId));
  return { user, listUserKeys };
}

test('account deletion clears this phone', async () => {
  const { listUserKeys } = await renderWithLocalData();

  await pressTab('Profile');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await screen.findByText('Sign in or create an account');

  await waitFor(() => expect(listUserKeys()).toEqual([]));
});

test('account deletion on another phone signs this one out and clears it', async () => {
  const { user, listUserKeys } = await renderWithLocalData();

  await invokeCallable(user, deleteAccountContract, { confirmation: 'DELETE' });
  await screen.findByText('Sign in or create an account');

  await waitFor(() => expect(listUserKeys()).toEqual([]));
});

test('the unit system survives a restart', async () => {
  const { device } = await renderApp({ user: await createTestUser() });
  await pressTab('Profile');
  await pressButton(/Units/);
  await pressButton(/Imperial/);
  await screen.findByText('Imperial');

  await renderApp({ device });
  await pressTab('Profile');

  expect(await screen.findByText('Imperial')).toBeOnTheScreen();
});
