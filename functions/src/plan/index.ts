import { generatePlanContract, updateTaskContract } from '@domain/plan/contracts';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { generatePlan } from './generatePlan';
import { updateTask } from './updateTask';

export const PLAN_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(generatePlanContract, generatePlan),
  defineCallable(updateTaskContract, updateTask),
];
