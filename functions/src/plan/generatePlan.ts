import type { CallableInput } from '@domain/callable';
import { buildPlan } from '@domain/plan/buildPlan';
import { PLAN_REFUSALS, type generatePlanContract } from '@domain/plan/contracts';
import { getPlanPath, planSchema, type Plan } from '@domain/plan/plan';
import { computeScores, findBestUse } from '@domain/scores/computeScores';
import { selectLandData } from '@domain/snapshots/snapshot';

import type { UserContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { requireFieldOwner } from '../fields/fieldAccess';
import { readSnapshots } from '../scores/readSnapshots';

/** Replaces the plan of the caller's field, keeping its completed actions. */
export async function generatePlan(
  context: UserContext,
  { fieldId, goal: requestedGoal }: CallableInput<typeof generatePlanContract>,
): Promise<Plan> {
  const planReference = context.firestore.doc(getPlanPath(fieldId));

  return context.firestore.runTransaction(async transaction => {
    const field = await requireFieldOwner(context, fieldId, transaction);
    const landData = selectLandData(await readSnapshots(context, field), field.boundaryVersion);
    const goal = requestedGoal ?? findBestUse(computeScores(landData));
    if (!goal || Object.keys(landData).length === 0) {
      throw new RefusalError(PLAN_REFUSALS.noLandData, `Too few ok snapshots of ${fieldId}`);
    }

    const previousPlan = parseDocument(planSchema, await transaction.get(planReference));
    const plan = buildPlan({ field, landData, goal, previousPlan, nowMs: context.getNowMs() });
    transaction.set(planReference, plan);
    return plan;
  });
}
