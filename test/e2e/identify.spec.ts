import { renderSpeciesPicture } from '@dev/samples/pictures';
import { SEED_USERS } from '@dev/seed/seedUsers';
import type { Identification } from '@domain/identification/identification';

import { runWithFault } from '../support/fakeServices';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

async function openIdentify(app: AppDriver) {
  const user = await createTestUser();
  await createTestField(user, { name: 'Willow Slough' });
  await app.signIn(user);
  await app.pressButton('Identify a species');
  await expect(app.getButton('Change field: Willow Slough')).toBeVisible();
}

async function skipCameraSamples(app: AppDriver, sampleCount: number) {
  for (let index = 0; index < sampleCount; index++) {
    await app.page.getByAltText('Sample camera').click();
  }
}

/** Rewrites the callable's response, for an `outcome` that the fake models never produce. */
async function stubEmptyResult(
  app: AppDriver,
  callableName: string,
  outcome: Identification['outcome'],
) {
  await app.page.route(`**/${callableName}`, async route => {
    const response = await route.fetch();
    const { result } = (await response.json()) as { result: Identification };
    await route.fulfill({ response, json: { result: { ...result, outcome, candidates: [] } } });
  });
}

test('identifies a plant, corrects it and celebrates the new species', async ({ app }) => {
  await openIdentify(app);
  await app.saveScreenshot('identify/camera', { includeSmall: true });

  await app.pressButton('Take photo');
  await app.expectText('Native to Iowa');
  await app.expectText('Written by AI');
  await app.saveScreenshot('identify/result', { includeSmall: true });
  await app.getButton('Open species profile').scrollIntoViewIfNeeded();
  await app.saveScreenshot('identify/result-profile');

  await app.pressButton('Wrong ID');
  await app.typeText('Common or scientific name', 'Red fox');
  await app.pressButton('Identify again');
  await app.expectText('That name doesn’t match this photo');
  await app.saveScreenshot('identify/wrong-id-mismatch');

  await app.typeText('Common or scientific name', 'Virginia spiderwort');
  await app.pressButton('Identify again');
  await app.expectText('Corrected from Tradescantia ohiensis.');
  await app.saveScreenshot('identify/corrected');

  await app.pressButton('Save, +25 points');
  await app.expectText('New species!');
  await app.saveScreenshot('identify/new-species', { includeSmall: true });

  await app.pressButton('Open Field Dex');
  await app.expectText('1 species collected');
});

test('explains an uncertain result and a photo without an organism', async ({ app }) => {
  await openIdentify(app);
  await skipCameraSamples(app, 4);
  await app.pressButton('Take photo');
  await app.expectText('We’re not sure about this one.');
  await app.saveScreenshot('identify/uncertain');

  await app.pressButton('Back');
  await app.pressButton('Discard');
  await skipCameraSamples(app, 2);
  await app.pressButton('Take photo');
  await app.expectText('No organism found');
  await app.saveScreenshot('identify/no-organism', { includeSmall: true });
});

test('explains a photo whose species name does not resolve', async ({ app }) => {
  await stubEmptyResult(app, 'identifyPhoto', 'no_match');
  await openIdentify(app);

  await app.pressButton('Take photo');

  await app.expectText('We couldn’t name this one');
  await app.saveScreenshot('identify/no-match', { includeSmall: true });
});

test('keeps a photo through a model failure and a lost connection', async ({ app }) => {
  await openIdentify(app);
  const slowFailure = { pathPrefix: '/model', delayMs: 700, response: { status: 429 } };
  await runWithFault(slowFailure, async () => {
    await app.pressButton('Take photo');
    await app.expectText('Looking closely…');
    await app.saveScreenshot('identify/pending');
    await app.expectText('The AI is busy right now.');
  });
  await app.saveScreenshot('identify/failed');

  await app.setSwitches({ online: false });
  await app.expectText('Save this to your journal');
  await app.saveScreenshot('identify/offline');

  await app.pressButton('Save to journal');
  await app.expectText('Take it now, identify it later.');
  await app.saveScreenshot('identify/camera-offline');
});

test('records a bird call and rejects its candidates', async ({ app }) => {
  await openIdentify(app);
  await app.pressTab('Bird call');
  await app.saveScreenshot('identify/bird-call');

  await app.pressButton('Start recording');
  await app.expectText('Long enough.');
  await app.saveScreenshot('identify/bird-call-recording', { includeSmall: true });

  await app.pressButton('Stop and identify');
  await app.expectText('Written by AI');
  await app.saveScreenshot('identify/bird-call-result', { includeSmall: true });

  await app.pressButton('None of these');
  await app.expectText('No sighting was saved.');
  await app.saveScreenshot('identify/bird-call-rejected');
});

test('explains a recording without a bird', async ({ app }) => {
  await stubEmptyResult(app, 'identifyBirdCall', 'no_organism');
  await openIdentify(app);
  await app.pressTab('Bird call');
  await app.pressButton('Start recording');
  await app.expectText('Long enough.');

  await app.pressButton('Stop and identify');

  await app.expectText('No bird heard');
  await app.saveScreenshot('identify/no-bird', { includeSmall: true });
});

test('identifies a gallery photo when every permission is denied', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.setSwitches({ camera: false, microphone: false, location: false });
  await app.pressButton('Identify a species');
  await app.pressTab('Bird call');
  await app.expectText('Microphone access is off');
  await app.saveScreenshot('identify/microphone-denied');
  await app.pressTab('Photo');
  await app.expectText('Camera access is off');
  await app.saveScreenshot('identify/camera-denied', { includeSmall: true });

  const buffer = await renderSpeciesPicture('Echinacea purpurea');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose from gallery');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.pressButton('Willow Slough');
  await app.saveScreenshot('identify/gallery-origin');

  await app.pressButton(/This photo has no date/);
  await app.typeText('Selected date', '2026-05-20');
  await app.pressButton('Done');
  await app.expectText('20 May 2026');
  await app.pressButton('Identify this photo');
  await app.expectText('Looks stressed');
  await app.saveScreenshot('identify/stressed');
});
