import { invokeCallable } from '@dev/functions/invokeCallable';
import { generatePlanContract, PLAN_REFUSALS, updateTaskContract } from '@domain/plan/contracts';
import type { LandUse } from '@domain/scores/landUse';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { expectRefusal } from '../support/refusals';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

let owner: TestUser;
let fieldId: string;

function generatePlan(goal: LandUse | null = null) {
  return invokeCallable(owner, generatePlanContract, { fieldId, goal });
}

function updateTask({ actionId = 'sow_cover_crop', isDone = true } = {}) {
  return invokeCallable(owner, updateTaskContract, { fieldId, actionId, isDone });
}

beforeEach(async () => {
  owner = await createTestUser();
  fieldId = (await createTestField(owner)).id;
  await storeSnapshots(fieldId, buildSnapshots(PARCELS.creekRowCrops));
  await generatePlan();
});

test('the default goal is the best-scoring use', async () => {
  expect((await generatePlan()).goal).toBe('riparian_restoration');
});

test('a field without land data gets no plan', async () => {
  fieldId = (await createTestField(owner)).id;

  await expectRefusal(generatePlan('reforestation'), PLAN_REFUSALS.noLandData);
});

test('checking a task completes only its action', async () => {
  const { plan } = await updateTask();

  expect(plan.actions.filter(action => action.isDone)).toMatchObject([{ id: 'sow_cover_crop' }]);
});

test('checking a task awards 15 points', async () => {
  expect((await updateTask()).reward.points).toBe(15);
});

test('a task is awarded once across a retry, unchecking and regeneration', async () => {
  await updateTask();
  await updateTask();
  await updateTask({ isDone: false });
  await generatePlan('regenerative_agriculture');
  await updateTask();

  expect((await readUser(owner)).points).toBe(15);
});

test('a new goal keeps the completed actions', async () => {
  await updateTask();

  const plan = await generatePlan('renewable_energy');

  expect(plan.actions[0]).toMatchObject({ id: 'sow_cover_crop', isDone: true });
});

test('an action that is not in the plan is refused', async () => {
  await expectRefusal(updateTask({ actionId: 'plant_native_trees' }), PLAN_REFUSALS.taskNotFound);
});
