import { askAdvisorContract } from '@domain/advisors/chat';
import { generatePlanContract, updateTaskContract } from '@domain/plan/contracts';

import { invokeCallable } from '../functions/invokeCallable';
import { SEED_FIELDS } from './sampleFields';

/** Gives Willow Slough a plan with one task done and a chat, and Home Eighty a plan that Maya reads. */
export async function seedAdvice(): Promise<void> {
  const { willowSlough, homeEighty } = SEED_FIELDS;
  for (const { owner, id } of [willowSlough, homeEighty]) {
    await invokeCallable(owner, generatePlanContract, { fieldId: id, goal: null });
  }
  await invokeCallable(willowSlough.owner, updateTaskContract, {
    fieldId: willowSlough.id,
    actionId: 'contact_nrcs',
    isDone: true,
  });
  await invokeCallable(willowSlough.owner, askAdvisorContract, {
    fieldId: willowSlough.id,
    agent: 'soil_water',
    requestId: 'seed-drought',
    question: 'Is drought a problem here? I want to plant a strip along the lake.',
    unitSystem: 'metric',
  });
}
