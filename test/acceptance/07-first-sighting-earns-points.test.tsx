import { screen } from '@testing-library/react-native';

import { openIdentify } from '../support/identifySteps';
import { pressButton } from '../support/renderApp';
import { readUser } from '../support/testUsers';

test('the first sighting of a species earns 25 points and joins the Field Dex', async () => {
  const { user } = await openIdentify();
  await pressButton('Take photo');
  await screen.findByText('New to your Field Dex');

  await pressButton('Save, +25 points');
  await pressButton('Open Field Dex');

  expect(await screen.findByRole('button', { name: /^Ohio spiderwort, first seen/ })).toBeVisible();
  expect((await readUser(user)).points).toBe(25);
});
