import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDevice } from '../fakes/fakeDevice';
import { pressMap } from '../fakes/FakeMapView';
import { collectSpecies } from '../support/identifications';
import { pressButton, pressTab, renderApp, setOnline } from '../support/renderApp';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';

async function openPlaces() {
  await renderApp({ user: await createTestUser() });
  await pressTab('Explore');
  await pressTab('Places');
  await screen.findByText('Willow Lake Park');
}

test('opens the profile of a nearby species that is not collected yet', async () => {
  await renderApp({ user: await createTestUser() });
  await pressTab('Explore');

  await pressButton(/^Virginia bluebells, To find/);

  expect(await screen.findByText('Written by AI')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Wildacre sample art, CC BY 4.0/ })).toBeOnTheScreen();
});

test('shows the sightings of a collected species', async () => {
  const user = await createTestUser();
  await collectSpecies(user, 'Lythrum salicaria');
  await renderApp({ user });
  await pressTab('Explore');

  await pressButton(/^Purple loosestrife, Invasive, Seen/);

  expect(await screen.findByText('Your sightings')).toBeOnTheScreen();
});

test('explores around a field when location is denied', async () => {
  const user = await createTestUser();
  await createTestField(user, { name: 'Shamba', center: [35.95, -0.33] });
  const device = createFakeDevice();
  device.permissions.statuses.location = 'blocked';
  await renderApp({ user, device });
  await pressTab('Explore');
  await screen.findByText(/no location/);

  await pressButton('Explore around a field');
  await pressButton(/^Shamba/);

  expect(await screen.findByRole('button', { name: /^10 species .* of Shamba/ })).toBeOnTheScreen();
});

test('selects the row of a pressed pin', async () => {
  await openPlaces();

  await pressMap([-93.5154, 42.0934]);

  expect(screen.getByRole('button', { name: /^Larsen Family Farm/ })).toBeSelected();
});

test('hands a place to the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await openPlaces();

  await pressButton('Directions to Willow Lake Park');

  expect(openUrl).toHaveBeenCalledWith(
    'https://maps.apple.com/?ll=42.1062,-93.5185&q=Willow%20Lake%20Park',
  );
});

test('shows an offline notice', async () => {
  const { device } = await renderApp({ user: await createTestUser() });
  setOnline(device, false);

  await pressTab('Explore');

  expect(await screen.findByText('Nearby species will load when you reconnect.')).toBeOnTheScreen();
});
