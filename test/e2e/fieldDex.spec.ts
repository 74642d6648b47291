import { SEED_USERS } from '@dev/seed/seedUsers';

import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

test('filters and searches the Field Dex', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Profile');
  await app.pressButton(/^Field Dex/);
  await app.expectText('38 more to find');
  await expect(app.getButton(/^Monarch, first seen/).locator('img')).toBeAttached();
  await app.saveScreenshot('fieldDex/grid', { includeSmall: true });

  await app.pressButton('Birds, 2');
  await expect(app.getButton(/^Monarch, first seen/)).toBeHidden();

  await app.pressButton('Search');
  await app.typeText('Search your species', 'black eyed');
  await expect(app.getButton(/^Black-eyed Susan, first seen/i)).toBeVisible();
  await app.saveScreenshot('fieldDex/search');

  await app.typeText('Search your species', 'walrus');
  await app.expectText('No matches');
  await app.saveScreenshot('fieldDex/no-matches');
});

test('shows the empty state to a new user', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton(/^Field Dex/);
  await app.expectText('Start your collection');
  await app.saveScreenshot('fieldDex/empty');
});

test.describe('without a cached Field Dex', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn(SEED_USERS.maya);
    await app.restartOfflineWithoutCache('dexEntries');
    await app.pressTab('Profile');
    await app.pressButton(/^Field Dex/);
    await app.expectText('It will load when you reconnect.');
  });

  test('loads the entries when the connection returns', async ({ app }) => {
    await app.saveScreenshot('fieldDex/offline');
    await app.network.stallReads();
    await app.setSwitches({ online: true });
    await app.expectSkeleton();
    await app.saveScreenshot('fieldDex/loading');

    await app.network.clear();
    await app.expectText('38 more to find');
  });

  test('loads the entries after a failed read', async ({ app }) => {
    await app.network.failReads();
    await app.setSwitches({ online: true });
    await app.expectText('Couldn’t load this');
    await app.saveScreenshot('fieldDex/failed');

    await app.network.clear();
    await app.pressButton('Retry');
    await app.expectText('38 more to find');
  });
});

test('opens a cached profile from the Field Dex offline', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await expect
    .poll(() => app.page.evaluate(() => window.previewApi.storage.getAllKeys()))
    .toContainEqual(expect.stringContaining('["dexEntries"]'));
  await app.setSwitches({ online: false });
  await app.pressTab('Profile');
  await app.pressButton(/^Field Dex/);

  await app.pressButton(/^Purple loosestrife, first seen/);

  await app.expectText('Invasive in Iowa');
  await app.expectText('The description will load when you reconnect.');
  await app.saveScreenshot('fieldDex/profile-offline');
});
