import { setQuotaUsage } from '../support/dailyQuotas';
import { CONNECTION_ERROR_TEXT, expect, test } from './fixtures';
import { LONG_NAME, openIdentify } from './speciesSteps';

const SAMPLE_PICTURE_URL_PATTERN = '**/pictures/species/*';

test('restarts a camera that failed to start', async ({ app }) => {
  await app.page.route(SAMPLE_PICTURE_URL_PATTERN, route => route.abort());
  await openIdentify(app, LONG_NAME);
  await app.expectText('The camera didn’t start');
  await app.saveScreenshot('identify/camera-failed', { includeSmall: true });

  await app.page.unroute(SAMPLE_PICTURE_URL_PATTERN);
  await app.pressButton('Try again');
  await expect(app.getButton('Take photo')).toBeVisible();

  await app.pressButton(/^Change field/);
  await app.expectText('Save to a field');
  await app.saveScreenshot('identify/field-picker');
});

test('reports a capture that fails', async ({ app }) => {
  app.expectedErrorPatterns.push(/Failed to fetch/);
  await openIdentify(app);
  await expect(app.page.getByAltText('Sample camera')).toHaveJSProperty('complete', true);
  await app.page.route(SAMPLE_PICTURE_URL_PATTERN, route => route.abort());

  await app.pressButton('Take photo');

  await app.expectText('The photo couldn’t be taken.');
  await app.saveScreenshot('identify/capture-failed');
});

test('offers no retry at the daily limit', async ({ app }) => {
  const user = await openIdentify(app);
  await setQuotaUsage(user, 'identifications', 100);

  await app.pressButton('Take photo');

  await app.expectText('You’ve used today’s 100 identifications.');
  await expect(app.getButton('Try again')).toBeHidden();
  await app.saveScreenshot('identify/daily-limit');
});

test('keeps the Wrong ID sheet open when its input or its request fails', async ({ app }) => {
  await openIdentify(app);
  await app.pressButton('Take photo');
  await app.pressButton('Wrong ID');
  await app.pressButton('Identify again');
  await app.expectText('Type a common or scientific name.');
  await app.saveScreenshot('identify/wrong-id-invalid');

  await app.network.failCallable('identifyPhoto');
  await app.typeText('Common or scientific name', 'Virginia spiderwort');
  await app.pressButton('Identify again');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('identify/wrong-id-failed', { includeSmall: true });

  await app.network.stallCallable('identifyPhoto');
  await app.pressButton('Identify again');
  await expect(app.getButton('Identify again')).toHaveAttribute('aria-busy', 'true');
  await app.saveScreenshot('identify/wrong-id-pending');
});

test('keeps the result on screen when the storage write fails', async ({ app }) => {
  app.expectedErrorPatterns.push(/Storage is full/);
  await openIdentify(app);
  await app.pressButton('Take photo');
  await app.expectText('Written by AI');
  await app.page.evaluate(() => {
    window.previewApi.storage.setItem = () => Promise.reject(new Error('Storage is full'));
  });

  await app.pressButton('Save, +25 points');

  await app.expectText(/try again/i);
  await expect(app.getButton('Save, +25 points')).toBeEnabled();
  await app.saveScreenshot('identify/save-failed');
});
