import { SEED_USERS } from '@dev/seed/seedUsers';

import { runWithFault } from '../support/fakeServices';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';
import { LONG_NAME, overrideResult, saveLoadedScreenshot } from './speciesSteps';

test('browses nearby species and opens a profile', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Explore');
  await expect(app.getButton(/^Purple loosestrife, Invasive, Seen/)).toBeVisible();
  await saveLoadedScreenshot(app, 'explore/species', { includeSmall: true });

  await app.pressButton(/^At risk, /);
  await app.expectText('Rusty patched bumble bee');
  await saveLoadedScreenshot(app, 'explore/species-at-risk');

  await app.pressButton(/^Plants, /);
  await app.expectText('Purple coneflower');
  await app.expectText(/^You’ve seen 6 of/);
  await saveLoadedScreenshot(app, 'explore/species-group', { includeSmall: true });

  await app.pressButton(/^Ohio spiderwort, To find/);
  await expect(
    app.page.getByRole('link', { name: /Wildacre sample art, CC BY 4.0/ }),
  ).toBeVisible();
  await app.expectText('Native to Iowa');
  await app.expectText('Written by AI');
  await saveLoadedScreenshot(app, 'explore/profile', { includeSmall: true });

  await app.pressButton('Back');
  await app.pressButton(/^Purple loosestrife/);
  await app.expectText('Your sightings');
  await app.expectText('Written by AI');
  await app.getText('Most often seen in').scrollIntoViewIfNeeded();
  await app.saveScreenshot('explore/profile-sightings');
  await app.getText('Lythraceae').scrollIntoViewIfNeeded();
  await app.saveScreenshot('explore/profile-classification');
});

test('lists the species of a field, at-risk first', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton('Species details');
  await app.setSwitches({ online: false });
  await app.pressButton(/^See all \d+ species/);
  await app.expectText('only the at-risk and most recorded species');
  await app.saveScreenshot('explore/field-species-offline');

  await app.setSwitches({ online: true });
  await app.expectText('Invasive in Iowa');
  const rows = app.page.getByRole('button', { name: /\d records$/ });
  await expect(rows.first()).toContainText('Rusty patched bumble bee');
  await saveLoadedScreenshot(app, 'explore/field-species', { includeSmall: true });
});

test('shows the loading, error and empty states of a field’s species', async ({ app }) => {
  await overrideResult(app, 'listNearbySpecies', { species: [] });
  await app.network.failCallable('listNearbySpecies');
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton('Species details');
  await app.pressButton(/^See all \d+ species/);
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('explore/field-species-failed');

  await app.network.stallCallable('listNearbySpecies');
  await app.pressButton('Retry');
  await app.expectSkeleton();
  await app.saveScreenshot('explore/field-species-loading');

  await app.network.clear();
  await app.expectText('No records here yet');
  await app.saveScreenshot('explore/field-species-empty');
});

test('offers a field as the origin while there is no GPS fix', async ({ app }) => {
  await app.page.clock.install();
  await app.signIn(await createTestUser());
  await app.setSwitches({ gps: false });
  await app.pressTab('Explore');
  await app.expectText('Finding your location');
  await app.saveScreenshot('explore/locating');

  await app.page.clock.fastForward(20_000);
  await app.expectText('No location yet');
  await expect(app.getButton('Map a field to explore')).toBeVisible();
  await app.saveScreenshot('explore/location-unavailable');
});

test('explores around a field when location is denied', async ({ app }) => {
  const user = await createTestUser();
  await createTestField(user, { name: LONG_NAME, center: [35.95, -0.33] });
  await app.signIn(user);
  await app.setSwitches({ location: false });
  await app.pressTab('Explore');
  await app.expectText('Location access is off');
  await app.saveScreenshot('explore/location-denied', { includeSmall: true });

  await app.pressButton('Explore around a field');
  await app.expectText('Where you are now');
  await app.saveScreenshot('explore/origin-picker');
  await app.pressButton(/^The Long Terrace/);
  await expect(app.getButton(/^10 species .* of The Long Terrace/)).toBeVisible();
  await app.expectText('Common lantana');
  await saveLoadedScreenshot(app, 'explore/species-around-field');

  await app.setSwitches({ online: false });
  await app.expectText('This is what loaded earlier.');
  await app.saveScreenshot('explore/species-offline');
  await app.pressTab('Places');
  await app.expectText('Nearby places will load when you reconnect.');
  await app.saveScreenshot('explore/places-offline');
});

test('shows the offline, loading, error and empty states of nearby species', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.page.evaluate(() =>
    window.previewApi.setLocation({ position: [-101.37, 44.73], accuracyMeters: 5 }),
  );
  const rule = { pathPrefix: '/gbif', match: '44.73,-101.37' };
  await app.setSwitches({ online: false });
  await app.pressTab('Explore');
  await app.expectText('Nearby species will load when you reconnect.');
  await app.saveScreenshot('explore/species-offline-empty');

  await app.network.stallCallable('listNearbySpecies');
  await app.setSwitches({ online: true });
  await app.expectSkeleton();
  await app.saveScreenshot('explore/species-loading');

  await runWithFault({ ...rule, response: { status: 500 } }, async () => {
    await app.network.clear();
    await app.expectText('isn’t answering right now');
    await app.saveScreenshot('explore/species-failed');
  });

  const emptyPage = JSON.stringify({ count: 0, facets: [] });
  await runWithFault({ ...rule, response: { status: 200, body: emptyPage } }, async () => {
    await app.pressButton('Retry');
    await app.expectText('No records here yet');
    await app.saveScreenshot('explore/species-empty');
  });
});
