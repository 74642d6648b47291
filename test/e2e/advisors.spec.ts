import { SEED_USERS } from '@dev/seed/seedUsers';

import { setQuotaUsage } from '../support/dailyQuotas';
import { runWithFault } from '../support/fakeServices';
import { storeChatThread, storeUnavailableSnapshots } from '../support/storeAdvice';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { expect, test, type AppDriver } from './fixtures';

const LONG_FIELD_NAME = 'North Meadow and the long wet hollow below the old hay barns';

async function openNewField(app: AppDriver, { hasLandData = true } = {}) {
  const user = await createTestUser();
  const field = await createTestField(user, { name: LONG_FIELD_NAME });
  if (hasLandData) await ingestTestField(user, field.id);
  else await storeUnavailableSnapshots(field.id);
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
  return { user, field };
}

test('reads the sample chat and a citation', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton('Advisors');
  await app.expectText('messages left today');
  await app.saveScreenshot('advisors/picker', { includeSmall: true });

  await app.pressButton('Continue with the soil and water scientist');
  await app.expectText('Based on');
  await app.saveScreenshot('advisors/thread', { includeSmall: true });

  await app.pressButton(/^Soil · /);
  await app.expectText('As it was when you asked');
  await app.saveScreenshot('advisors/citation');
  await app.pressButton('Close');

  await app.setSwitches({ online: false });
  await app.expectText('Reconnect to ask an advisor.');
  await app.saveScreenshot('advisors/offline');
});

test('retries a failed question and reaches the daily limit', async ({ app }) => {
  const { user } = await openNewField(app);
  await setQuotaUsage(user, 'chat', 49);
  await app.pressButton('Advisors');
  await app.pressButton(/^Entomologist/);
  await app.expectText('1 message left today');
  await app.saveScreenshot('advisors/empty', { includeSmall: true });

  const question = 'How do I feed bees all season?';
  await app.network.stallCallable('askAdvisor');
  await app.pressButton(question);
  await app.expectText('Reading your field’s data…');
  await app.saveScreenshot('advisors/waiting');
  const fault = { pathPrefix: '/model', match: question, response: { status: 400 } };
  await runWithFault(fault, async () => {
    await app.network.clear();
    await app.expectText('The advisor couldn’t answer');
  });
  await app.saveScreenshot('advisors/failed');

  await app.pressButton('Retry');
  await app.expectText('You’ve used today’s 50 messages');
  await app.saveScreenshot('advisors/daily-limit');
});

test('scrolls back through a long thread', async ({ app }) => {
  const { field } = await openNewField(app, { hasLandData: false });
  const texts = Array.from({ length: 46 }, (_, index) => `Message ${index}`);
  await storeChatThread(field, 'entomologist', texts);
  await app.pressButton('Advisors');
  await app.pressButton('Continue with the entomologist');
  await app.getText('Message 44').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -2000);
    await expect(app.getText('Message 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('loads an empty thread of a field without data', async ({ app }) => {
  await openNewField(app, { hasLandData: false });
  await app.expectText('Not covered here');

  await captureQueryStates(app, {
    screenshotPrefix: 'advisors/thread',
    async openScreen() {
      await app.pressButton('Advisors');
      await app.expectText('Recent chats');
      await app.saveScreenshot('advisors/picker-loading');
      await app.pressButton(/^Conservation biologist/);
    },
    loadedText: 'Missing data',
  });
  await app.saveScreenshot('advisors/missing-data');

  await app.typeText('Your question', 'Which birds nest here? '.repeat(44));
  await app.expectText('Shorten your question by 11 characters.');
  await app.saveScreenshot('advisors/question-too-long');
  await app.pressButton('Back');
  await app.expectText('Discard your question?');
  await app.saveScreenshot('advisors/discard');

  await app.pressButton('Discard');
  await app.expectText('Choose an advisor to start.');
  await app.saveScreenshot('advisors/picker-empty');
  await app.setSwitches({ online: false });
  await app.expectText('Reconnect to ask an advisor.');
  await app.saveScreenshot('advisors/picker-offline');
});

test('clears the input when the answer to a disconnected request arrives', async ({ app }) => {
  await openNewField(app, { hasLandData: false });
  await app.pressButton('Advisors');
  await app.pressButton(/^Soil and water scientist/);
  await app.network.failCallable('askAdvisor');
  const abortedRequest = app.page.waitForRequest('**/askAdvisor');
  await app.typeText('Your question', 'Is it dry?');
  await app.pressButton('Send');
  await app.expectText('The advisor couldn’t answer');

  await app.page.request.fetch(await abortedRequest);

  await app.expectText('This answer cites none of this field’s data.');
  await expect(app.page.getByLabel('Your question')).toBeEmpty();
  await app.saveScreenshot('advisors/no-citation');
});
