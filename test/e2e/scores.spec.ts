import { SEED_USERS } from '@dev/seed/seedUsers';

import { buildSnapshots, omitKinds, PARCELS } from '../fixtures/parcels';
import { expect, test, type AppDriver } from './fixtures';
import { LONG_FIELD_NAME, scrollToText, signInWithField } from './landDataSteps';

const DATA_WITHOUT_ECOREGION = omitKinds(PARCELS.creekRowCrops, ['ecoregion']);

async function openScores(app: AppDriver, fieldName: RegExp): Promise<void> {
  await app.pressButton(fieldName);
  await app.pressButton('Scores');
}

test('a score opens its factors', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await openScores(app, /Willow Slough/);
  await app.expectText('Best use');
  await app.saveScreenshot('scores/overview', { includeSmall: true });

  await app.pressButton(/^Regenerative agriculture:/);

  await app.expectText(/of this field counts as farmland/);
  await app.saveScreenshot('scores/factors', { includeSmall: true });
});

test('the scoring method is available while the scores load', async ({ app }) => {
  await signInWithField(app, []);
  await app.network.stallCallable('refresh*');
  await openScores(app, /North Meadow/);
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(1);
  await app.saveScreenshot('scores/loading');

  await app.pressButton('How scores work');

  await app.expectText('Factors add up');
  await app.saveScreenshot('scores/method');
});

test('Retry loads scores whose read failed', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PARCELS.creekRowCrops));
  await app.network.failReads();
  await openScores(app, /North Meadow/);
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('scores/read-error');
  await app.network.clear();

  await app.pressButton('Retry');

  await app.expectText('Renewable energy');
});

test('scores are marked as provisional while a snapshot loads', async ({ app }) => {
  await signInWithField(app, buildSnapshots(DATA_WITHOUT_ECOREGION), LONG_FIELD_NAME);
  await app.network.stallCallable('refreshEcoregion');

  await openScores(app, /Grandmother/);

  await app.expectText(/these scores may change/);
  await app.saveScreenshot('scores/provisional');
});

test('a use without enough data names the missing snapshot', async ({ app }) => {
  await signInWithField(app, buildSnapshots(DATA_WITHOUT_ECOREGION));
  await app.network.failCallable('refreshEcoregion');
  await openScores(app, /North Meadow/);
  await scrollToText(app, 'Not enough data');
  await app.saveScreenshot('scores/not-enough-data');

  await app.pressButton(/^Reforestation: Not enough data/);

  await app.expectText('Ecoregion data is missing');
  await app.saveScreenshot('scores/missing-factor');
});

test('Retry completes the scores after a failed snapshot', async ({ app }) => {
  await signInWithField(app, buildSnapshots(DATA_WITHOUT_ECOREGION));
  await app.network.failCallable('refreshEcoregion');
  await openScores(app, /North Meadow/);
  await app.expectText('These scores leave out ecoregion data.');
  await expect(app.getButton('Retry')).toBeEnabled();
  await app.saveScreenshot('scores/incomplete', { includeSmall: true });
  await app.network.clear();

  await app.pressButton('Retry');

  await expect(app.getButton(/^Reforestation: 0 of 100/)).toBeVisible();
});

test('a field without any land data offers Retry instead of scores', async ({ app }) => {
  await signInWithField(app, []);
  await app.network.failCallable('refresh*');

  await openScores(app, /North Meadow/);

  await app.expectText('No scores yet');
  await expect(app.getButton('Retry')).toBeEnabled();
  await app.saveScreenshot('scores/error');
});

test('scores open offline after only Field Detail was opened online', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PARCELS.clearedPasture));
  await app.pressButton(/North Meadow/);
  await app.expectText('plant cover');
  await app.setSwitches({ online: false });

  await app.pressButton('Scores');

  await app.expectText(/^These scores were updated/);
  await app.saveScreenshot('scores/offline', { includeSmall: true });
});

test('scores that are not cached show the offline panel', async ({ app }) => {
  await signInWithField(app, []);
  await app.setSwitches({ online: false });

  await openScores(app, /North Meadow/);

  await app.expectText('Scores will load when you reconnect.');
  await app.saveScreenshot('scores/offline-uncached');
});
