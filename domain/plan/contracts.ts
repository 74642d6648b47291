import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { rewardSchema } from '../points/points';
import { defineRefusal } from '../refusal';
import { landUseSchema } from '../scores/landUse';
import { planSchema } from './plan';

export const generatePlanContract = defineContract({
  name: 'generatePlan',
  /** A null `goal` selects the best-scoring use. */
  input: z.object({ fieldId: idSchema, goal: landUseSchema.nullable() }),
  output: planSchema,
});

export const taskUpdateSchema = z.object({
  fieldId: idSchema,
  actionId: idSchema,
  isDone: z.boolean(),
});
export type TaskUpdate = z.infer<typeof taskUpdateSchema>;

export const updateTaskContract = defineContract({
  name: 'updateTask',
  input: taskUpdateSchema,
  output: z.object({ plan: planSchema, reward: rewardSchema }),
});

export const PLAN_REFUSALS = {
  noLandData: defineRefusal(
    'failed-precondition',
    'no_land_data',
    'There isn’t enough land data for a plan yet. Let the field’s cards load, then try again.',
  ),
  taskNotFound: defineRefusal(
    'not-found',
    'task_not_found',
    'A task that you checked is no longer in the plan.',
  ),
};
