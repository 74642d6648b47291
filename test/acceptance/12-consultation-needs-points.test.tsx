import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../support/renderApp';
import { createTestUser, setPoints } from '../support/testUsers';

test('with 400 points, Redeem consultation is disabled and says that 500 are needed', async () => {
  const user = await createTestUser();
  await setPoints(user, 400);
  await renderApp({ user });

  await pressTab('Profile');

  expect(await screen.findByLabelText('400 points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem consultation' })).toBeDisabled();
  expect(screen.getByText('500 points needed')).toBeOnTheScreen();
});
