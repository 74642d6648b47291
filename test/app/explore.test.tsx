import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressMap } from '../fakes/FakeMapView';
import { collectSpecies } from '../support/identifications';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/testUsers';

async function openPlaces() {
  await renderApp({ user: await createTestUser() });
  await pressTab('Explore');
  await pressTab('Places');
  await screen.findByText('Willow Lake Park');
}

test('marks a collected species', async () => {
  const user = await createTestUser();
  await collectSpecies(user, 'Lythrum salicaria');
  await renderApp({ user });

  await pressTab('Explore');

  expect(await screen.findByLabelText(/^Purple loosestrife, Invasive, Seen/)).toBeOnTheScreen();
});

test('selects the row of a pressed pin', async () => {
  await openPlaces();

  await pressMap([-93.5154, 42.0934]);

  expect(screen.getByRole('button', { name: /^Larsen Family Farm/ })).toBeSelected();
});

test('opens the URL of a place in the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await openPlaces();

  await pressButton('Directions to Willow Lake Park');

  expect(openUrl).toHaveBeenCalledWith(
    'https://maps.apple.com/?ll=42.1062,-93.5185&q=Willow%20Lake%20Park',
  );
});
