import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor } from '@dev/functions/memberships';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { generatePlanContract, PLAN_REFUSALS, updateTaskContract } from '@domain/plan/contracts';
import { countDoneActions } from '@domain/plan/plan';
import type { LandUse } from '@domain/scores/landUse';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { expectRefusal } from '../support/refusals';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

let owner: TestUser;
let fieldId: string;

function generatePlan(goal: LandUse | null = null, user = owner) {
  return invokeCallable(user, generatePlanContract, { fieldId, goal });
}

function updateTask({ actionId = 'sow_cover_crop', isDone = true, user = owner } = {}) {
  return invokeCallable(user, updateTaskContract, { fieldId, actionId, isDone });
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

test('checking a task earns 15 points', async () => {
  const { plan, reward } = await updateTask();

  expect(countDoneActions(plan)).toBe(1);
  expect(reward.points).toBe(15);
});

test('a task earns once across a retry, unchecking and regeneration', async () => {
  await updateTask();
  await updateTask();
  await updateTask({ isDone: false });
  await generatePlan('regenerative_agriculture');
  await updateTask();

  expect((await readUser(owner)).points).toBe(15);
});

test('a new goal keeps completed work', async () => {
  await updateTask();

  const plan = await generatePlan('renewable_energy');

  expect(plan.actions[0]).toMatchObject({ id: 'sow_cover_crop', isDone: true });
});

test('an action that is not in the plan is refused', async () => {
  await expectRefusal(updateTask({ actionId: 'plant_native_trees' }), PLAN_REFUSALS.taskNotFound);
});

test('an editor cannot change the plan', async () => {
  const editor = await createTestUser();
  await addEditor(owner, fieldId, editor);

  await expectRefusal(generatePlan(null, editor), FIELD_ACCESS_REFUSALS.notOwner);
  await expectRefusal(updateTask({ user: editor }), FIELD_ACCESS_REFUSALS.notOwner);
});
