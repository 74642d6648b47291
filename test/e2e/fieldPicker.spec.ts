import { renderSpeciesPicture } from '@dev/samples/pictures';

import { createTestField } from '../support/testFields';
import { createTestUser, type TestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

let user: TestUser;

test.beforeAll(async () => {
  user = await createTestUser();
  await createTestField(user, { name: 'Peñasco Draw' });
  for (let index = 1; index <= 15; index++) {
    await createTestField(user, { name: `Paddock ${index}` });
  }
});

test('finds one of many fields by its name', async ({ app }) => {
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.pressButton('Add entry');
  await app.pressButton(/^Note/);
  await app.pressButton(/Suggested by location/);
  await app.saveScreenshot('fieldPicker/list', { includeSmall: true });

  await app.typeText('Search by name', 'orchard');
  await app.expectText('No matches');
  await app.saveScreenshot('fieldPicker/no-matches');

  await app.typeText('Search by name', 'penasco');
  await app.pressButton('Peñasco Draw');

  await expect(app.getButton(/^Peñasco Draw\s*Field$/)).toBeVisible();
});

test('assigns a gallery photo to a field that has no chip', async ({ app }) => {
  await app.signIn(user);
  await app.pressButton('Identify a species');
  const buffer = await renderSpeciesPicture('Echinacea purpurea');
  await app.chooseFile('Gallery', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  await app.pressButton('More fields');
  await app.pressButton('Peñasco Draw');

  await app.expectText('When and where?');
  await expect(app.getButton('Peñasco Draw')).toBeVisible();
  await app.saveScreenshot('fieldPicker/gallery-origin');
});
