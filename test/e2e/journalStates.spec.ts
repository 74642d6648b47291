import { uploadRecordPhoto } from '@dev/functions/saveRecords';
import { renderScenePicture } from '@dev/samples/pictures';
import { SEED_USERS } from '@dev/seed/seedUsers';

import { buildNote, buildPhoto } from '../fixtures/records';
import { setQuotaUsage } from '../support/dailyQuotas';
import { createTestField } from '../support/testFields';
import { buildEdit, createRecord, syncMutations } from '../support/testRecords';
import { createTestUser, type TestUser } from '../support/testUsers';
import { expect, test } from './fixtures';
import { openEditor } from './journalSteps';

const LONG_FIELD_NAME = 'The long wet meadow between the old railway and Willow Creek';
const LONG_SPECIES_NAME = 'Wet prairie pollinator mix with sedges, rushes and milkweeds';

let user: TestUser;

test.beforeEach(async () => {
  user = await createTestUser();
});

test('offers a draft while the history fails to load', async ({ app, page }) => {
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.setSwitches({ gps: false });
  await openEditor(app, 'Note');
  await app.typeText('Note', 'Gully by the culvert');
  await app.expectText('Finding your location…');
  await app.saveScreenshot('journal/editor-locating');
  await app.expectText('No GPS signal here');
  await app.saveScreenshot('journal/editor-no-gps');
  await app.pressButton('Back');
  await app.expectText('Discard this entry?');
  await app.saveScreenshot('journal/discard');
  await page.reload();
  await app.pressTab('Journal');
  await app.expectText('Start your field journal');

  await app.pressButton('All types');
  await app.saveScreenshot('journal/type-filter');
  await app.network.stallReads();
  await app.pressButton('Planting');
  await app.expectSkeleton();
  await app.saveScreenshot('journal/loading');

  await app.network.clear();
  await app.expectText('No entries match');
  await app.network.failReads();
  await app.pressButton('Planting');
  await app.pressButton('Audio');
  await app.expectText('Couldn’t load this');
  await app.expectText('Continue your draft');
  await app.saveScreenshot('journal/error', { includeSmall: true });

  await app.setSwitches({ online: false });
  await app.pressButton('Export to a spreadsheet');
  await app.expectText('Reconnect to export');
  await app.expectText('None of these entries are on this phone');
  await app.saveScreenshot('journal/offline-uncached');
});

test('keeps an edit through a full disk and a deletion on another device', async ({
  app,
  page,
}) => {
  const record = await createRecord(user, buildNote({ text: 'Fence check' }));
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.pressButton(/^Fence check/);
  await app.pressButton('Edit entry');
  await app.typeText('Note', 'Fence check\nTwo posts are down.');
  await app.setSwitches({ online: false });

  await page.evaluate(() => {
    const { storage } = window.previewApi;
    const { setItem } = storage;
    storage.setItem = (key, value) => {
      if (!key.includes('/outbox/')) return setItem.call(storage, key, value);
      storage.setItem = setItem;
      return Promise.reject(new Error('Disk is full'));
    };
  });
  await app.pressButton('Save');
  await app.expectText('storage may be full');
  await app.saveScreenshot('journal/editor-full-disk', { includeSmall: true });

  await app.pressButton('Save');
  await app.expectText('It will sync by itself');
  await app.saveScreenshot('journal/pending');

  await syncMutations(user, buildEdit(record, null));
  await app.pressButton('Back');
  await app.setSwitches({ online: true });
  await app.expectText('1 entry couldn’t sync');
  await app.saveScreenshot('journal/rejected');
  await app.pressButton(/^1 entry couldn’t sync/);
  await app.expectText('deleted on another device');
  await app.saveScreenshot('journal/rejected-deleted', { includeSmall: true });
  await app.pressButton('Discard my version');
  await app.expectText('Discard this version?');
  await app.saveScreenshot('journal/discard-version');
  await app.pressButton('Discard');
  await expect(app.getButton('Add the first entry')).toBeVisible();
});

test('retries a photo that failed to load', async ({ app, page }) => {
  const media = await uploadRecordPhoto(user, await renderScenePicture('creek'));
  await createRecord(user, buildPhoto({ text: 'Creek bank', media }));
  await app.network.failCallable('getMediaUrls');
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.pressButton(/^Creek bank/);
  await app.setSwitches({ online: false, location: false });
  await app.expectText('Identify the species');
  await app.saveScreenshot('journal/photo-uncached');

  await app.pressButton('Repeat this photo');
  await app.expectText('The earlier photo isn’t on this phone');
  await app.expectText('Location access is off');
  await app.saveScreenshot('journal/photo-point-uncached');
  await app.pressButton('Close');

  await app.pressButton('View the whole photo');
  await app.expectText('Reconnect to see this photo.');
  await app.saveScreenshot('journal/whole-photo-offline');
  await app.setSwitches({ online: true });
  await app.expectText('This photo couldn’t be loaded.');
  await app.saveScreenshot('journal/whole-photo-error');

  await app.network.clear();
  await app.network.stallCallable('getMediaUrls');
  await app.pressButton('Retry');
  await app.expectText('Loading the photo…');
  await app.saveScreenshot('journal/whole-photo-loading');
  await app.network.clear();
  await expect(page.getByRole('img', { name: 'Creek bank' })).toBeAttached();
});

test('asks for the date of a gallery photo while the camera is denied', async ({ app }) => {
  await app.signIn(user);
  await app.setSwitches({ camera: false });
  await app.pressTab('Journal');
  await openEditor(app, 'Photo');
  await app.expectText('Camera access is off');
  await app.saveScreenshot('journal/camera-denied');

  const buffer = await renderScenePicture('meadow');
  await app.chooseFile(/gallery/i, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.pressButton('Save');

  await app.expectText('This photo has no date');
  await app.saveScreenshot('journal/editor-undated');
});

test('lays out 60-character names in a field journal', async ({ app }) => {
  const field = await createTestField(user, { name: LONG_FIELD_NAME });
  const record = await createRecord(user, {
    ...buildNote({ fieldId: field.id, location: null, text: 'Broadcast over snow. '.repeat(8) }),
    type: 'cover_crop',
    speciesName: LONG_SPECIES_NAME,
    quantity: { amount: 1250.5, unit: 'kg_per_ha' },
  });
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.pressButton('All fields');
  await app.pressButton(LONG_FIELD_NAME);
  await app.expectText('1,250.5 kg/ha');
  await app.saveScreenshot('journal/long-names', { includeSmall: true });

  await app.pressTab('Fields');
  await app.pressButton(new RegExp(LONG_FIELD_NAME));
  await app.pressButton('Journal');
  await app.expectText('1,250.5 kg/ha');
  await app.saveScreenshot('journal/field-journal', { includeSmall: true });

  await app.pressButton(new RegExp(`^${LONG_SPECIES_NAME}`));
  await app.expectText('local time');
  await app.saveScreenshot('journal/long-detail', { includeSmall: true });
  await app.pressButton('Delete entry');
  await app.expectText('Delete this entry?');
  await app.saveScreenshot('journal/delete');
  await app.pressButton('Cancel');

  await syncMutations(user, buildEdit(record, null));
  await app.expectText('This entry is gone');
  await app.saveScreenshot('journal/deleted');
});

test('shows a recording and the entry of a collaborator', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressTab('Journal');
  await app.pressButton(/^Evening chorus/);
  await app.expectText('Identify the bird call');
  await app.saveScreenshot('journal/audio');
  await app.pressButton('Back');

  await app.pressButton('All fields');
  await app.pressButton('Home Eighty');
  await app.pressButton(/^Rye is up/);
  await app.expectText('Added this entry');
  await expect(app.getButton('Edit entry')).toBeHidden();
  await app.saveScreenshot('journal/collaborator-entry');
});

test('shows the progress, failure and daily limit of a report', async ({ app }) => {
  await createTestField(user);
  await setQuotaUsage(user, 'reports', 30);
  await app.network.failCallable('syncJournal');
  await app.signIn(user);
  await app.pressTab('Journal');
  await openEditor(app, 'Cover crop');
  await app.pressButton('Oats');
  await app.expectText('Suggested by location');
  await app.pressButton('Save');

  await app.pressTab('Fields');
  await app.pressButton(/North Meadow/);
  await app.pressButton(/^Field report/);
  await app.expectText('1 entry hasn’t synced yet');
  await app.network.failCallable('createFieldReport');
  await app.pressButton('Share PDF');
  await app.expectText('Couldn’t make the report');
  await app.saveScreenshot('report/error', { includeSmall: true });

  await app.network.clear();
  await app.network.stallCallable('createFieldReport');
  await app.pressButton('Share PDF');
  await expect(app.getButton('Making your report…')).toBeVisible();
  await app.saveScreenshot('report/creating');

  await app.network.clear();
  await app.expectText('You’ve made today’s 30 reports');
  await app.getText('Reports print Latin').scrollIntoViewIfNeeded();
  await app.saveScreenshot('report/limit');
});
