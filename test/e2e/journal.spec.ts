import { SEED_USERS } from '@dev/seed/seedUsers';

import { buildNote } from '../fixtures/records';
import { createTestField } from '../support/testFields';
import { buildEdit, createRecord, syncMutations } from '../support/testRecords';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';
import { openEditor } from './journalSteps';

const LOADED_MAP_SELECTOR = '.maplibregl-map[aria-busy=false]';

async function openNewJournal(app: AppDriver) {
  const user = await createTestUser();
  await createTestField(user);
  await app.signIn(user);
  await app.pressTab('Journal');
  return user;
}

test('browses and filters the history', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Journal');
  await app.expectText('Seed order');
  await expect(app.getButton(/^Cardinal flower.*Planting/).locator('img')).toBeAttached();
  await app.saveScreenshot('journal/history', { includeSmall: true });

  await app.pressButton(/^Cardinal flower.*Planting/);
  await app.expectText('GPS, within 4 m');
  await app.page.locator(LOADED_MAP_SELECTOR).waitFor();
  await app.saveScreenshot('journal/planting');
  await app.pressButton('Back');

  await app.pressButton(/^Monarch.*Sighting/);
  await app.expectText('Danaus plexippus');
  await app.saveScreenshot('journal/sighting');
  await app.pressButton('Back');

  await app.pressButton('All fields');
  await app.pressButton('Home Eighty');
  await app.expectText('Tom Becker');
  await app.saveScreenshot('journal/shared-field');

  await app.pressButton('Any date');
  await app.pressButton('Choose dates…');
  await app.saveScreenshot('journal/date-range');
  await app.pressButton('Show entries');
  await app.expectText('No entries match');
  await app.saveScreenshot('journal/no-match');
});

test('compares a photo series and repeats its photo offline', async ({ app, page }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Journal');
  await app.pressButton(/^North prairie.*Second summer/);
  const slider = page.getByRole('slider', { name: /^Compare/ });
  await expect(slider.locator('img[src^="blob:"]')).toHaveCount(2);
  await app.saveScreenshot('journal/photo-point', { includeSmall: true });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, 280, { steps: 20 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');

  await app.setSwitches({ online: false });
  await app.pressButton('View the whole photo');
  await app.saveScreenshot('journal/whole-photo');
  await app.pressButton('Close');
  await app.pressButton('Repeat this photo');
  await app.expectText('Go 23 m northeast');
  await app.saveScreenshot('journal/photo-point-camera', { includeSmall: true });
  await app.pressButton('Take photo');
  await app.expectText('New photo');
  await app.saveScreenshot('journal/editor-photo');
  await app.pressButton('Save');
  await expect(page.getByRole('button', { name: /^Compare with/ })).toHaveCount(3);
});

test('adds entries offline and syncs them', async ({ app }) => {
  await openNewJournal(app);
  await app.expectText('Start your field journal');
  await app.saveScreenshot('journal/empty');
  await app.pressButton('Add the first entry');
  await app.saveScreenshot('journal/add');
  await app.pressButton('Close');
  await app.setSwitches({ online: false });

  await openEditor(app, 'Cover crop');
  await app.pressButton('Save');
  await app.expectText('Enter the species or seed mix.');
  await app.saveScreenshot('journal/editor-invalid');
  await app.pressButton('Cereal rye');
  await app.pressButton('Save');

  await openEditor(app, 'Planting');
  await app.typeText('Species or seed mix', 'Swamp milkweed');
  await app.typeText('Quantity (optional)', '1,200');
  await app.saveScreenshot('journal/editor-planting', { includeSmall: true });
  await app.pressButton('Save');

  await openEditor(app, 'Audio');
  await app.pressButton('Start recording');
  await app.expectText('0:02');
  await app.saveScreenshot('journal/editor-recording');
  await app.pressButton('Stop recording');
  await expect(app.getButton('Play recording')).toBeVisible();
  await app.saveScreenshot('journal/editor-recorded');
  await app.pressButton('Record again');
  await app.expectText('This recording will be discarded.');
  await app.saveScreenshot('journal/editor-record-again');
  await app.pressButton('Cancel');
  await app.pressButton('Save');

  await app.expectText('1,200 plants');
  await app.saveScreenshot('journal/offline', { includeSmall: true });
  await app.setSwitches({ online: true });
  await expect(app.getText('Pending')).toBeHidden();
});

test('chooses a location on the map and continues the draft after a restart', async ({
  app,
  page,
}) => {
  await openNewJournal(app);
  await app.setSwitches({ location: false, microphone: false });
  await openEditor(app, 'Audio');
  await app.expectText('Microphone access is off');
  await app.saveScreenshot('journal/editor-denied');
  await app.pressButton('Back');

  await openEditor(app, 'Note');
  await app.typeText('Note', 'Gully by the culvert\nAbout 40 cm deep after the storm.');
  await app.pressButton(/^No location/);
  await app.saveScreenshot('journal/location-options');
  await app.pressButton('Choose on the map');
  await page.locator(LOADED_MAP_SELECTOR).click();
  await app.saveScreenshot('journal/location-picker');
  await app.pressButton('Use this location');
  await app.expectText('Suggested by location');
  await app.saveScreenshot('journal/editor-note');

  await page.reload();
  await app.pressTab('Journal');
  await app.expectText('Continue your draft');
  await app.saveScreenshot('journal/draft');
  await app.pressButton(/^Continue your draft/);
  await app.pressButton('Save');
  await app.expectText('Note · North Meadow');
});

test('resolves an edit that conflicts with another device', async ({ app }) => {
  const user = await openNewJournal(app);
  const record = await createRecord(user, buildNote({ text: 'Fence check' }));
  await app.pressButton(/^Fence check/);
  await app.setSwitches({ online: false });
  await app.pressButton('Edit entry');
  await app.typeText('Note', 'Fence check\nTwo posts are down.');
  await app.pressButton('Save');
  await syncMutations(user, buildEdit(record, { text: 'Fence check\nAll fine.' }));

  await app.setSwitches({ online: true });
  await app.expectText('The other version');
  await app.saveScreenshot('journal/conflict');
  await app.pressButton('Keep my version');
  await expect(app.getText('The other version')).toBeHidden();
});
