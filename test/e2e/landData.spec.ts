import { SEED_USERS } from '@dev/seed/seedUsers';
import { SNAPSHOT_KIND_TITLES, SNAPSHOT_KINDS } from '@domain/snapshots/kinds';

import { expect, test } from './fixtures';
import { openCardDetail, scrollToText } from './landDataSteps';

test('every data card opens its detail', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.expectText('plant cover');
  await app.waitForImages();
  await app.saveScreenshot('landData/field-detail', { includeSmall: true });

  for (const kind of SNAPSHOT_KINDS) {
    const title = SNAPSHOT_KIND_TITLES[kind];
    await scrollToText(app, new RegExp(`^${title}$`));
    await app.saveScreenshot(`landData/card-${kind}`);
    await openCardDetail(app, title);
    await app.saveScreenshot(`landData/card-${kind}-detail`);
    await app.pressButton('Back');
  }
});

test('cached cards show their age offline', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.expectText('plant cover');

  await app.setSwitches({ online: false });

  await app.expectText(/^Offline · saved/);
  await scrollToText(app, /^Drought$/);
  await app.saveScreenshot('landData/card-cached', { includeSmall: true });
});

test('the vegetation card of a field in Kenya is not covered', async ({ app }) => {
  await app.signIn(SEED_USERS.wanjiru);
  await app.pressButton(/Njoro Farm/);
  await app.expectText('Not covered here');
  await scrollToText(app, 'Vegetation and forage');
  await app.saveScreenshot('landData/card-not-covered');
});

test('the drought card of a field in Kenya uses the rainfall method', async ({ app }) => {
  await app.signIn(SEED_USERS.wanjiru);
  await app.pressButton(/Njoro Farm/);
  await openCardDetail(app, 'Drought');
  await app.expectText(/against a usual/);
  await app.saveScreenshot('landData/card-rainfall-detail', { includeSmall: true });
});

test('a small garden is labeled as a neighborhood estimate', async ({ app }) => {
  await app.signIn(SEED_USERS.ruth);
  await app.pressButton(/Back Garden/);
  await app.expectText(/^An estimate for the neighborhood/);
  await scrollToText(app, 'Vegetation and forage');
  await app.saveScreenshot('landData/card-estimate');
});

test('the field report is shared as a PDF', async ({ app, page }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton(/^Field report/);
  await app.saveScreenshot('report/options', { includeSmall: true });

  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Share PDF');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Willow-Slough-report-.*\.pdf$/);
  await download.saveAs('build/screenshots/report/willow-slough.pdf');

  await app.setSwitches({ online: false });
  await expect(app.getButton('Share PDF')).toBeDisabled();
  await app.saveScreenshot('report/offline');
});
