import { SEED_USERS } from '@dev/seed/seedUsers';
import { SNAPSHOT_KIND_TITLES, SNAPSHOT_KINDS } from '@domain/snapshots/kinds';

import { runWithFault } from '../support/fakeServices';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

async function scrollToText(app: AppDriver, text: string | RegExp): Promise<void> {
  await app.getText(text).evaluate(element => {
    element.style.scrollMarginTop = '140px';
    element.scrollIntoView();
  });
}

test('every data card opens its detail', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.expectText('plant cover');
  await app.page.waitForFunction(() => [...document.images].every(image => image.complete));
  await app.saveScreenshot('landData/field-detail', { includeSmall: true });

  for (const kind of SNAPSHOT_KINDS) {
    const title = SNAPSHOT_KIND_TITLES[kind];
    await scrollToText(app, new RegExp(`^${title}$`));
    await app.saveScreenshot(`landData/card-${kind}`);
    await app.pressButton(`${title} details`);
    await app.expectText('Where it comes from');
    await expect(app.page.locator('.maplibregl-map[aria-busy=true]')).toHaveCount(0);
    await app.saveScreenshot(`landData/card-${kind}-detail`);
    await app.pressButton('Back');
  }

  await app.setSwitches({ online: false });
  await app.expectText(/^Offline · saved/);
  await app.saveScreenshot('landData/card-offline');
});

test('a score opens its factors', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton('Scores');
  await app.expectText('Best use');
  await app.saveScreenshot('scores/overview', { includeSmall: true });

  await app.pressButton(/^Regenerative agriculture:/);
  await app.expectText(/of this field counts as farmland/);
  await app.saveScreenshot('scores/factors', { includeSmall: true });
  await app.pressButton('Close');

  await app.pressButton('How scores work');
  await app.expectText('Factors add up');
  await app.saveScreenshot('scores/method');
});

test('a field in Kenya has no vegetation card and compares rainfall with usual', async ({
  app,
}) => {
  await app.signIn(SEED_USERS.wanjiru);
  await app.pressButton(/Njoro Farm/);
  await app.expectText('Not covered here');
  await scrollToText(app, 'Vegetation and forage');
  await app.saveScreenshot('landData/card-not-covered');

  await app.pressButton('Drought details');
  await app.expectText(/against a usual/);
  await app.saveScreenshot('landData/card-rainfall-detail');
});

test('a small garden is labeled as a neighborhood estimate', async ({ app }) => {
  await app.signIn(SEED_USERS.ruth);
  await app.pressButton(/Back Garden/);
  await app.expectText(/^An estimate for the neighborhood/);
  await scrollToText(app, 'Vegetation and forage');
  await app.saveScreenshot('landData/card-estimate');
});

test('a failing source marks only its own card and the scores that need it', async ({ app }) => {
  const user = await createTestUser();
  const name = 'Grandmother Eleanor’s lower hay meadow by the old mill race';
  const field = await createTestField(user, { name, center: [-113.05, 33.05] });
  await ingestTestField(
    user,
    field.id,
    SNAPSHOT_KINDS.filter(kind => kind !== 'ecoregion'),
  );
  await app.signIn(user);

  await runWithFault(
    { pathPrefix: '/resolve', delayMs: 2000, response: { status: 503 } },
    async () => {
      await app.pressButton(/Grandmother/);
      await app.saveScreenshot('landData/field-detail-long-name');
      await scrollToText(app, /^Ecoregion$/);
      await app.saveScreenshot('landData/card-loading');
      await app.expectText('Couldn’t load ecoregion data');
      await app.saveScreenshot('landData/card-failed');
      await scrollToText(app, /^Drought$/);
      await app.saveScreenshot('landData/card-extreme-drought');

      await app.pressButton('Scores');
      await scrollToText(app, 'Not enough data');
      await app.saveScreenshot('scores/not-enough-data');
      await app.pressButton(/^Reforestation: Not enough data/);
      await app.saveScreenshot('scores/missing-factor');
    },
  );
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
