import type { CallableOutput } from '@domain/callable';
import { PLAN_REFUSALS, type TaskUpdate, type updateTaskContract } from '@domain/plan/contracts';
import { getPlanPath, planSchema, setActionDone } from '@domain/plan/plan';

import type { UserContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { requireFieldOwner } from '../fields/fieldAccess';
import { grantReward } from '../points/grantReward';

/** Checks or unchecks an action. Points are awarded once per field and action. */
export function updateTask(
  context: UserContext,
  { fieldId, actionId, isDone }: TaskUpdate,
): Promise<CallableOutput<typeof updateTaskContract>> {
  const planReference = context.firestore.doc(getPlanPath(fieldId));

  return context.firestore.runTransaction(async transaction => {
    await requireFieldOwner(context, fieldId, transaction);
    const storedPlan = parseDocument(planSchema, await transaction.get(planReference));
    if (!storedPlan?.actions.some(({ id }) => id === actionId)) {
      const message = `${planReference.path} has no action ${actionId}`;
      throw new RefusalError(PLAN_REFUSALS.taskNotFound, message);
    }

    const reward = await grantReward(transaction, context, {
      awards: isDone ? [{ reason: 'task_done', idempotencyKey: `${fieldId}/${actionId}` }] : [],
    });
    const plan = {
      ...setActionDone(storedPlan, { actionId, isDone }),
      rewardedActionIds: [...storedPlan.rewardedActionIds, ...(reward.points ? [actionId] : [])],
    };
    transaction.set(planReference, plan);
    return { plan, reward };
  });
}
