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

test('invites a new user to start a collection', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressTab('Profile');
  await app.pressButton(/^Field Dex/);
  await app.expectText('Start your collection');
  await app.saveScreenshot('fieldDex/empty');
});
