import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';
import { openEditor, saveMapScreenshot } from './mapEditorSteps';

test('refuses a drawing below the minimum area', async ({ app, page }) => {
  await openEditor(app, 'Draw on the map');

  await page.mouse.click(140, 380);
  await page.mouse.click(195, 381);
  await page.mouse.click(249, 382);

  await app.expectText('This area is too small.');
  await expect(app.getButton('Continue')).toBeDisabled();
  await saveMapScreenshot(app, 'fields/draw-too-small');
});

test('reports a draft that cannot be stored', async ({ app, page }) => {
  await openEditor(app, 'Drop a pin');
  await page.evaluate(() => {
    window.previewApi.storage.setItem = () => Promise.reject(new Error('ENOSPC'));
  });

  await page.mouse.click(195, 380);

  await app.expectText('This draft couldn’t be stored on your phone.');
  await app.saveScreenshot('fields/draft-storage-failed');
});

test('reports a file that cannot be read', async ({ app, page }) => {
  app.expectedErrorPatterns.push(/EIO/);
  await openEditor(app, 'Upload a file');
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('EIO'));
  });

  const buffer = Buffer.from('<kml/>');
  await app.chooseFile('Choose a file', { name: 'Hansen farm.kml', mimeType: 'text/xml', buffer });

  await app.expectText('This file couldn’t be opened.');
  await app.saveScreenshot('fields/upload-unreadable');
});

test('explains that a walk needs location access', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.setSwitches({ location: false });

  await app.pressButton('Walk the boundary');

  await expect(app.getButton('Open Settings')).toBeVisible();
  await saveMapScreenshot(app, 'fields/walk-denied-empty');
});
