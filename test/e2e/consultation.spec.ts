import { invokeCallable } from '@dev/functions/invokeCallable';
import { requestConsultationContract } from '@domain/consultations/consultation';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, setPoints, type TestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { CONNECTION_ERROR_TEXT, expect, test } from './fixtures';

const MESSAGE_LABEL = 'What would you like help with?';

let user: TestUser;

test.beforeEach(async ({ app }) => {
  user = await createTestUser();
  const name = 'Low Meadow and the long wet hollow below the old apple barns';
  const field = await createTestField(user, { name });
  await storeSnapshots(field.id, buildSnapshots(PARCELS.creekRowCrops));
  await setPoints(user, 640);
  await app.signIn(user);
  await app.expectText(name);
  await app.pressTab('Profile');
});

test('redeems a consultation with a field summary', async ({ app }) => {
  await expect(app.getButton('Redeem consultation')).toBeEnabled();
  await app.saveScreenshot('consultation/redeemable');
  await app.pressButton('Redeem consultation');
  await app.pressButton('Send request');
  await app.expectText('Tell the ecologist a little more');
  await app.saveScreenshot('consultation/form-invalid');

  await app.typeText(MESSAGE_LABEL, 'Reed canary grass is taking over the wet end.');
  await app.pressButton(/^Attach a field/);
  await app.expectText('No field');
  await app.saveScreenshot('consultation/field-picker');
  await app.pressButton(/^Low Meadow/);
  await app.expectText('What the ecologist will see');
  await app.saveScreenshot('consultation/form', { includeSmall: true });

  await app.network.failCallable('requestConsultation');
  await app.pressButton('Send request');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('consultation/send-failed');

  await app.network.stallCallable('requestConsultation');
  await app.pressButton('Send request');
  await expect(app.getButton('Send request')).toBeDisabled();
  await app.saveScreenshot('consultation/sending');
  await app.pressButton('Back');
  await app.expectText('it may still arrive and use your points');
  await app.pressButton('Keep editing');

  await app.network.clear();
  await app.expectText('Sent to the ecologist');
  await app.saveScreenshot('consultation/status', { includeSmall: true });

  await app.pressButton('Back');
  await app.expectText('See your open consultation');
  await app.saveScreenshot('consultation/open');
});

test('asks before discarding a request that cannot be sent offline', async ({ app }) => {
  await app.pressButton('Redeem consultation');
  await app.typeText(MESSAGE_LABEL, 'Where do I start?');
  await app.setSwitches({ online: false });
  await app.expectText('Reconnect to send your request.');
  await app.saveScreenshot('consultation/offline');

  await app.pressButton('Back');
  await app.expectText('Discard this request?');
  await app.saveScreenshot('consultation/discard');
});

test('offers a retry when the field summary fails to load', async ({ app }) => {
  await app.pressButton('Redeem consultation');
  await app.pressButton(/^Attach a field/);

  await captureQueryStates(app, {
    screenshotPrefix: 'consultation/summary',
    openScreen: () => app.pressButton(/^Low Meadow/),
    loadedText: 'What the ecologist will see',
  });
});

test('loads the status of an open request', async ({ app }) => {
  const input = { requestId: 'first', message: 'Where do I start?', field: null };
  await invokeCallable(user, requestConsultationContract, input);
  await app.expectText('See your open consultation');

  await captureQueryStates(app, {
    screenshotPrefix: 'consultation/status',
    openScreen: () => app.pressButton('See your open consultation'),
    loadedText: 'Sent to the ecologist',
  });
});
