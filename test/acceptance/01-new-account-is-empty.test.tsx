import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testUsers';

test('a new account sees empty states in Fields and Journal', async () => {
  await renderApp({ user: await createTestUser() });

  expect(await screen.findByText('Map your first field')).toBeOnTheScreen();

  await pressTab('Journal');

  expect(await screen.findByText('Start your field journal')).toBeOnTheScreen();
});
