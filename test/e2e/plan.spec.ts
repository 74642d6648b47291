import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor } from '@dev/functions/memberships';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { updateFieldContract } from '@domain/fields/fieldContracts';

import { buildSnapshots, omitKinds, PARCELS } from '../fixtures/parcels';
import { buildTestPlan } from '../fixtures/plans';
import { storePlan } from '../support/storeAdvice';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField, encodeSquare } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';
import { captureQueryStates } from './captureQueryStates';
import { expect, test, type AppDriver } from './fixtures';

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
  const user = await createTestUser();
  const field = await createTestField(user, { center: [35.95, -0.33] });
  await ingestTestField(user, field.id);
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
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
  await app.network.failCallable('generatePlan');
  await app.pressButton('Make new plan');
  await app.expectText('Couldn’t make the plan');
  await app.saveScreenshot('plan/new-plan-failed');
  await app.network.clear();
  await app.pressButton('Make new plan');
  await app.expectText('Hold off planting and save water');
  await app.expectText(/^1 of \d+ tasks done/);
  await app.saveScreenshot('plan/drought');
});

test('explains why a first plan cannot be generated', async ({ app }) => {
  const user = await createTestUser();
  await createTestField(user);
  await app.network.failCallable('refresh*');
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
  await app.pressButton('Plan');
  await expect(app.getButton('Choose a goal first')).toBeDisabled();
  await app.saveScreenshot('plan/first-goal-no-scores');

  await app.getText('Reforestation').click();
  await app.setSwitches({ online: false });
  await app.expectText(/^Reconnect to make a plan/);
  await app.saveScreenshot('plan/first-goal-offline');
  await app.setSwitches({ online: true });

  await app.network.stallCallable('generatePlan');
  await app.pressButton('Make my plan');
  await expect(app.getButton('Make my plan')).toBeDisabled();
  await app.saveScreenshot('plan/first-goal-saving');
  await app.network.clear();
  await app.expectText('There isn’t enough land data');
  await app.saveScreenshot('plan/first-goal-failed');
});

test('loads the missing plan of a shared field', async ({ app }) => {
  const [owner, editor] = await Promise.all([createTestUser(), createTestUser()]);
  await addEditor(owner, (await createTestField(owner)).id, editor);
  await app.network.failCallable('refresh*');
  await app.signIn(editor);
  await app.expectText('North Meadow');

  await captureQueryStates(app, {
    screenshotPrefix: 'plan/plan',
    async openScreen() {
      await app.pressButton(/North Meadow/);
      await app.pressButton('Plan');
    },
    loadedText: 'No plan yet',
  });
  await app.saveScreenshot('plan/editor-no-plan');
});

test('explains a changed boundary and an empty plant list', async ({ app }) => {
  const user = await createTestUser();
  const { id: fieldId } = await createTestField(user);
  const landData = omitKinds(PARCELS.uplandRowCrops, ['ecoregion']);
  const plan = {
    ...buildTestPlan(landData, 'reforestation'),
    createdAtMs: Date.now(),
  };
  await storePlan(fieldId, plan);
  await invokeCallable(user, updateFieldContract, {
    fieldId,
    name: 'North Meadow and the long wet hollow below the old hay barns',
    encodedPolygon: encodeSquare({ sideMeters: 300 }),
  });
  await app.network.failCallable('refresh*');
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
  await app.pressButton('Plan');

  await app.expectText('The boundary has changed');
  await app.saveScreenshot('plan/new-boundary-long-name', { includeSmall: true });
  await scrollToText(app, 'This field’s region was missing');
  await app.saveScreenshot('plan/region-unknown');

  await storePlan(fieldId, { ...plan, plantCoverage: 'covered' });
  await app.expectText('No plant in our list suits this site');
  await app.saveScreenshot('plan/no-suitable-plant');
});
