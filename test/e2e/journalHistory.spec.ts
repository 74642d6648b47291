import { saveRecords } from '@dev/functions/saveRecords';
import { MAX_NOTE_LENGTH } from '@domain/journal/record';
import { toZonedTime } from '@domain/journal/zonedTime';
import { HOUR_MS } from '@domain/time';

import { buildNote } from '../fixtures/records';
import { createTestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { CONNECTION_ERROR_TEXT, expect, test, type AppDriver } from './fixtures';

const PAGE_SIZE = 25;

/** A page of notes of this length exceeds the size limit of the offline copy. */
function buildLongestNote(ordinal: number) {
  return buildNote({
    text: `Survey ${ordinal}\n`.padEnd(MAX_NOTE_LENGTH, 'Sedges, rushes and milkweed. '),
    takenAt: toZonedTime(Date.now() - ordinal * HOUR_MS),
  });
}

async function scrollToLastRowOfPage(app: AppDriver): Promise<void> {
  await app.getText(/^Survey 2$/).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(app.getText(`Survey ${PAGE_SIZE}`)).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

test.beforeEach(async ({ app }) => {
  const user = await createTestUser();
  const notes = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => buildLongestNote(index + 1));
  await saveRecords(user, notes);
  await app.signIn(user);
  await app.pressTab('Journal');
  await app.expectText(/^Survey 1$/);
});

test('the list footer reports a page that is unavailable', async ({ app }) => {
  await app.network.failReads();
  await scrollToLastRowOfPage(app);
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.getButton('Load older entries').scrollIntoViewIfNeeded();
  await app.saveScreenshot('journal/next-page-error');

  await app.setSwitches({ online: false });
  await app.expectText('Any other entries will load when you reconnect.');
  await app.saveScreenshot('journal/next-page-offline');
});

test('an entry outside the offline copy loads from the server', async ({ app }) => {
  await scrollToLastRowOfPage(app);

  await captureQueryStates(app, {
    screenshotPrefix: 'journal/entry',
    openScreen: () => app.getText(`Survey ${PAGE_SIZE}`).click(),
    loadedText: 'local time',
  });
});
