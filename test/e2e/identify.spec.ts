import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { renderSpeciesPicture } from '@dev/samples/pictures';
import { SEED_USERS } from '@dev/seed/seedUsers';

import { runWithFault } from '../support/fakeServices';
import { collectSpecies } from '../support/identifications';
import { expect, test, type AppDriver } from './fixtures';
import { openIdentify, overrideResult } from './speciesSteps';

async function skipCameraSamples(app: AppDriver, sampleCount: number) {
  for (let index = 0; index < sampleCount; index++) {
    await app.page.getByAltText('Sample camera').click();
  }
}

test('identifies a plant, corrects it and saves it as a new species', async ({ app }) => {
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

test('returns to the camera after saving a collected species', async ({ app }) => {
  await collectSpecies(await openIdentify(app), 'Lythrum salicaria');
  await skipCameraSamples(app, 2);
  await app.pressButton('Take photo');
  await app.expectText('Invasive in Iowa');
  await app.expectText('Written by AI');
  await app.saveScreenshot('identify/invasive');

  await app.pressButton('Save, +5 points');

  await expect(app.getButton('Take photo')).toBeVisible();
});

test('shows an uncertain result and a result without an organism', async ({ app }) => {
  await openIdentify(app);
  await skipCameraSamples(app, 4);
  await app.pressButton('Take photo');
  await app.expectText('We’re not sure about this one.');
  await app.saveScreenshot('identify/uncertain');

  await app.pressButton('Back');
  await app.expectText('Discard this photo?');
  await app.saveScreenshot('identify/discard');
  await app.pressButton('Discard');
  await skipCameraSamples(app, 2);
  await app.pressButton('Take photo');
  await app.expectText('No organism found');
  await app.saveScreenshot('identify/no-organism', { includeSmall: true });
});

test('shows no match when no species name resolves', async ({ app }) => {
  await overrideResult(app, 'identifyPhoto', { outcome: 'no_match', candidates: [] });
  await openIdentify(app);

  await app.pressButton('Take photo');

  await app.expectText('We couldn’t name this one');
  await app.saveScreenshot('identify/no-match', { includeSmall: true });

  await app.pressButton('I know what it is');
  await app.typeText('Common or scientific name', 'Moon orchid');
  await app.pressButton('Identify again');
  await app.expectText('We couldn’t find that species');
  await app.saveScreenshot('identify/wrong-id-unknown-name');
});

test('saves a photo to the journal after a model failure and a disconnection', async ({ app }) => {
  await openIdentify(app);
  const slowFailure = {
    pathPrefix: '/model',
    match: 'image_url',
    delayMs: 700,
    response: { status: 429 },
  };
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

  await app.pressTab('Bird call');
  await app.expectText('Record it now, identify it later.');
  await app.saveScreenshot('identify/bird-call-offline');

  await app.pressButton('Close');
  await app.pressTab('Journal');
  await app.pressButton(/Field photo/);
  await app.pressButton('Identify the species');
  await app.expectText('This entry is safe in your journal.');
  await app.saveScreenshot('identify/entry-offline');
});

test('records a bird call, rejects its candidates and then confirms one', async ({ app }) => {
  const { userId } = await openIdentify(app);
  await createDevDependencies().firestore.doc(`users/${userId}`).update({ speciesCount: 9 });
  await app.pressTab('Bird call');
  await app.saveScreenshot('identify/bird-call');

  await app.pressButton('Start recording');
  await app.expectText('Keep going for at least 5 seconds.');
  await app.saveScreenshot('identify/bird-call-too-short');
  await app.expectText('Long enough.');
  await app.saveScreenshot('identify/bird-call-recording', { includeSmall: true });

  await app.pressButton('Stop and identify');
  await app.expectText('Written by AI');
  await app.saveScreenshot('identify/bird-call-result', { includeSmall: true });

  await app.pressButton('None of these');
  await app.expectText('No sighting was saved.');
  await app.saveScreenshot('identify/bird-call-rejected');

  await app.pressButton('Show the matches again');
  await app.setSwitches({ online: false });
  await app.pressButton('Confirm, +25 points');
  await app.expectText('will join your Field Dex when you reconnect');
  await app.expectText('Badge earned: 10 species');
  await app.saveScreenshot('identify/new-species-offline');
});

test('shows a result without a bird', async ({ app }) => {
  await overrideResult(app, 'identifyBirdCall', { outcome: 'no_organism', candidates: [] });
  await openIdentify(app);
  await app.pressTab('Bird call');
  await app.pressButton('Start recording');
  await app.expectText('Long enough.');

  await app.network.stallCallable('identifyBirdCall');
  await app.pressButton('Stop and identify');
  await app.expectText('Listening closely…');
  await app.saveScreenshot('identify/bird-call-pending');

  await app.network.clear();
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
  await app.chooseFile('Choose from gallery', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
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
