import { saveRecords } from '@dev/functions/saveRecords';
import { SEED_USERS } from '@dev/seed/seedUsers';

import { runWithFault } from '../support/fakeServices';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

/** Waits for the pictures and map tiles that are loading, then takes the screenshot. */
async function saveLoadedScreenshot(app: AppDriver, name: string, { includeSmall = false } = {}) {
  await app.page.waitForFunction(() => [...document.images].every(image => image.complete));
  await expect(app.page.locator('.maplibregl-map[aria-busy=true]')).toHaveCount(0);
  await app.saveScreenshot(`explore/${name}`, { includeSmall });
}

test('browses nearby species and opens a profile', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Explore');
  await expect(app.getButton(/^Purple loosestrife, Invasive/)).toBeVisible();
  await saveLoadedScreenshot(app, 'species', { includeSmall: true });

  await app.pressButton(/^At risk, /);
  await app.expectText('Rusty patched bumble bee');
  await saveLoadedScreenshot(app, 'species-at-risk');

  await app.pressButton(/^Plants, /);
  await app.expectText('Purple coneflower');
  await saveLoadedScreenshot(app, 'species-group', { includeSmall: true });

  await app.pressButton(/^Ohio spiderwort/);
  await app.expectText('Native to Iowa');
  await app.expectText('Written by AI');
  await saveLoadedScreenshot(app, 'profile', { includeSmall: true });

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
  await saveLoadedScreenshot(app, 'field-species', { includeSmall: true });
});

test('looks up a species by its common name', async ({ app }) => {
  async function submitSearch(name: string) {
    await app.typeText('Species name', name);
    await app.page.keyboard.press('Enter');
  }
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Explore');
  await app.pressButton('Look up a species');
  await app.saveScreenshot('explore/search');

  await submitSearch('snipe hunt');
  await app.expectText('No species found');
  await app.saveScreenshot('explore/search-empty');

  await submitSearch('milkweed');
  await app.expectText('Swamp milkweed');
  await saveLoadedScreenshot(app, 'search-results');

  await submitSearch('great blue heron');
  await app.pressButton(/^Great blue heron/);
  await app.expectText('Likely native to Iowa');
  await app.saveScreenshot('explore/profile-without-photo');
});

test('asks which species a planting’s typed name means', async ({ app }) => {
  const user = await createTestUser();
  await saveRecords(user, [
    {
      type: 'planting',
      speciesName: 'coneflowers',
      quantity: null,
      text: '',
      takenAt: '2026-05-02T09:00:00-05:00',
      fieldId: null,
      location: null,
      media: null,
    },
  ]);
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.pressButton(/coneflowers/);
  await app.pressButton(/^coneflowers/);
  await app.expectText('Which species do you mean?');
  await saveLoadedScreenshot(app, 'profile-suggestions');

  await app.pressButton(/^Pale purple coneflower/);
  await app.expectText('Native to Iowa');
});

test('selects a nearby place', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Explore');
  await app.pressTab('Places');
  await app.expectText('Willow Lake Park');
  await saveLoadedScreenshot(app, 'places', { includeSmall: true });

  await app.pressButton('Farms');
  await app.pressButton(/^Larsen Family Farm/);
  await expect(app.getButton(/^Larsen Family Farm/)).toHaveAttribute('aria-selected', 'true');
  await saveLoadedScreenshot(app, 'places-selected');
});

test('explores around a field when location is denied', async ({ app }) => {
  const user = await createTestUser();
  const name = 'The Long Terrace Above Grandmother Wanjiku’s Old Maize Store';
  await createTestField(user, { name, center: [35.95, -0.33] });
  await app.signIn(user);
  await app.setSwitches({ location: false });
  await app.pressTab('Explore');
  await app.expectText('Location access is off');
  await app.saveScreenshot('explore/location-denied', { includeSmall: true });

  await app.pressButton('Explore around a field');
  await app.saveScreenshot('explore/origin-picker');
  await app.pressButton(/^The Long Terrace/);
  await app.expectText('Common lantana');
  await saveLoadedScreenshot(app, 'species-around-field');

  await app.setSwitches({ online: false });
  await app.expectText('This is what loaded earlier.');
  await app.saveScreenshot('explore/species-offline');
  await app.pressTab('Places');
  await app.expectText('Nearby places will load when you reconnect.');
  await app.saveScreenshot('explore/places-offline');
});

test('retries after GBIF fails', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.page.evaluate(() =>
    window.previewApi.setLocation({ position: [-101.37, 44.73], accuracyMeters: 5 }),
  );
  const rule = { pathPrefix: '/gbif', match: '44.73,-101.37' };

  await runWithFault({ ...rule, delayMs: 1500, response: { status: 500 } }, async () => {
    await app.pressTab('Explore');
    await app.saveScreenshot('explore/species-loading');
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
