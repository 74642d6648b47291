import { saveRecords } from '@dev/functions/saveRecords';

import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';
import { LONG_NAME, saveLoadedScreenshot } from './speciesSteps';

async function openSearch(app: AppDriver) {
  await app.signIn(await createTestUser());
  await app.pressTab('Explore');
  await app.pressButton('Look up a species');
}

async function submitSearch(app: AppDriver, name: string) {
  await app.typeText('Species name', name);
  await app.page.keyboard.press('Enter');
}

async function openPlanting(app: AppDriver, speciesName: string) {
  const user = await createTestUser();
  await saveRecords(user, [
    {
      type: 'planting',
      speciesName,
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
  await app.pressButton(new RegExp(speciesName));
  await expect(app.getButton(/^Edit/)).toBeVisible();
}

test('looks up a species by its common name', async ({ app }) => {
  await openSearch(app);
  await app.expectText('Any plant, animal or fungus');
  await app.saveScreenshot('explore/search');

  await submitSearch(app, 'snipe hunt');
  await app.expectText('No species found');
  await app.saveScreenshot('explore/search-empty');

  await submitSearch(app, 'milkweed');
  await app.expectText('Swamp milkweed');
  await saveLoadedScreenshot(app, 'explore/search-results');

  await submitSearch(app, 'great blue heron');
  await app.pressButton(/^Great blue heron/);
  await app.expectText('Likely native to Iowa');
  await app.saveScreenshot('explore/profile-without-photo');
});

test('suggests species for the ambiguous name of a planting', async ({ app }) => {
  await openPlanting(app, 'coneflowers');
  await app.pressButton(/^coneflowers/);
  await app.expectText('Which species do you mean?');
  await saveLoadedScreenshot(app, 'explore/profile-suggestions');

  await app.pressButton(/^Pale purple coneflower/);
  await app.expectText('Native to Iowa');
});

test('offers a search for the unknown name of a planting', async ({ app }) => {
  await openPlanting(app, LONG_NAME);

  await app.pressButton(/^The Long Terrace/);

  await expect(app.getButton('Look up another name')).toBeVisible();
  await app.saveScreenshot('explore/profile-unknown-name');
});

test('shows the offline, error and loading states of a search', async ({ app }) => {
  await openSearch(app);
  await app.setSwitches({ online: false });
  await submitSearch(app, 'white oak');
  await app.expectText('Your search will run when you reconnect.');
  await app.saveScreenshot('explore/search-offline');

  await app.network.failCallable('getSpeciesProfile');
  await app.setSwitches({ online: true });
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('explore/search-failed');

  await app.network.stallCallable('getSpeciesProfile');
  await app.pressButton('Retry');
  await app.expectSkeleton();
  await app.saveScreenshot('explore/search-loading');
});

test('shows the offline, error and loading states of a profile', async ({ app }) => {
  await openPlanting(app, 'Platanthera praeclara');
  await app.setSwitches({ online: false });
  await app.pressButton(/^Platanthera praeclara/);
  await app.expectText('It will load when you reconnect.');
  await app.saveScreenshot('explore/profile-offline-empty');

  await app.network.failCallable('getSpeciesProfile');
  await app.setSwitches({ online: true });
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('explore/profile-failed');

  await app.network.stallCallable('getSpeciesProfile');
  await app.pressButton('Retry');
  await app.expectSkeleton();
  await app.saveScreenshot('explore/profile-loading');
});

test('retries a description that failed to load', async ({ app }) => {
  await app.network.failCallable('getSpeciesDescription');
  await openPlanting(app, 'Platanthera praeclara');
  await app.pressButton(/^Platanthera praeclara/);
  await app.expectText('No description yet');
  await saveLoadedScreenshot(app, 'explore/profile-description-failed', { includeSmall: true });

  await app.network.stallCallable('getSpeciesDescription');
  await app.pressButton('Retry description');
  await app.expectSkeleton();
  await app.saveScreenshot('explore/profile-description-loading');

  await app.network.clear();
  await app.expectText('Written by AI');
  await app.getText('Not in your Field Dex yet').scrollIntoViewIfNeeded();
  await app.saveScreenshot('explore/profile-not-collected');
});
