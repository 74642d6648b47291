import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { SEED_USERS } from '@dev/seed/seedUsers';
import type { ChatMessage } from '@domain/advisors/chat';
import type { Position } from '@domain/geo/position';
import { getUtcDay } from '@domain/time';

import { buildSnapshots } from '../fixtures/parcels';
import { runWithFault } from '../support/fakeServices';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

async function openNewField(app: AppDriver, center?: Position) {
  const user = await createTestUser();
  const field = await createTestField(user, { center });
  await ingestTestField(user, field.id);
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
  return { user, field };
}

async function scrollToText(app: AppDriver, text: string | RegExp) {
  await app.getText(text).evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test('reads the sample plan', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Willow Slough/);
  await app.pressButton('Plan');
  await app.expectText(/^1 of \d+ tasks done/);
  await app.saveScreenshot('plan/tasks', { includeSmall: true });

  await app.pressButton(/^Sow a native wildflower mix/);
  await app.expectText('NRCS practice 420');
  await app.saveScreenshot('plan/task-steps', { includeSmall: true });
  await app.pressButton('Close');

  await scrollToText(app, 'Months in bloom');
  await expect(app.getButton(/Blooms from/).locator('img')).toBeAttached();
  await app.saveScreenshot('plan/plants', { includeSmall: true });
});

test('reads a shared plan without changing it', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Home Eighty/);
  await app.pressButton('Plan');

  await expect(app.page.getByRole('checkbox').first()).toBeDisabled();
  await app.saveScreenshot('plan/editor');
});

test('makes a plan, checks a task offline and updates the plan in a drought', async ({ app }) => {
  const { field } = await openNewField(app, [35.95, -0.33]);
  await app.pressButton('Plan');
  await app.expectText(/Best use/);
  await app.saveScreenshot('plan/first-goal', { includeSmall: true });
  await app.pressButton('Make my plan');
  await app.expectText(/^0 of \d+ tasks done/);

  await app.setSwitches({ online: false });
  await app.page.getByRole('checkbox').first().click();
  await app.expectText('Pending');
  await app.saveScreenshot('plan/pending');
  await app.setSwitches({ online: true });
  await app.expectText(/^\+15$/);

  await scrollToText(app, /^Native plants$/);
  await app.expectText('Not covered here');
  await app.saveScreenshot('plan/not-covered');

  await storeSnapshots(
    field.id,
    buildSnapshots({ drought: { method: 'drought_monitor', level: 'severe' } }),
  );
  await app.getText('Newer data has arrived').scrollIntoViewIfNeeded();
  await app.saveScreenshot('plan/newer-data');
  await app.pressButton('Update the plan');
  await app.saveScreenshot('plan/new-plan', { includeSmall: true });
  await app.pressButton('Make new plan');
  await app.expectText('Hold off planting and save water');
  await app.expectText(/^1 of \d+ tasks done/);
  await app.saveScreenshot('plan/drought');
});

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
  const counterPath = `rateLimits/chat_${getUtcDay(Date.now())}_${user.userId}`;
  await createDevDependencies().firestore.doc(counterPath).set({ count: 49 });
  await app.pressButton('Advisors');
  await app.pressButton(/^Entomologist/);
  await app.expectText('1 message left today');
  await app.saveScreenshot('advisors/empty', { includeSmall: true });

  const question = 'How do I feed bees all season?';
  const fault = { pathPrefix: '/model', match: question, delayMs: 1500, response: { status: 400 } };
  await runWithFault(fault, async () => {
    await app.pressButton(question);
    await app.saveScreenshot('advisors/waiting');
    await app.expectText('The advisor couldn’t answer');
  });
  await app.saveScreenshot('advisors/failed');

  await app.pressButton('Retry');
  await app.expectText('You’ve used today’s 50 messages');
  await app.saveScreenshot('advisors/daily-limit');
});

test('scrolls back through a long thread', async ({ app }) => {
  const { user, field } = await openNewField(app);
  const { firestore } = createDevDependencies();
  const batch = firestore.batch();
  for (let index = 0; index < 46; index++) {
    batch.set(firestore.doc(`fields/${field.id}/chatMessages/${index}`), {
      id: String(index),
      requestId: String(Math.floor(index / 2)),
      userId: user.userId,
      agent: 'entomologist',
      role: index % 2 === 0 ? 'user' : 'agent',
      text: `Message ${index}`,
      citations: [],
      createdAtMs: Date.UTC(2026, 6, 14) + index,
    } satisfies ChatMessage);
  }
  await batch.commit();
  await app.pressButton('Advisors');
  await app.pressButton('Continue with the entomologist');
  await app.getText('Message 44').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -2000);
    await expect(app.getText('Message 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
