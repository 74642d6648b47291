import type { QueryClient } from '@tanstack/react-query';

import type { Backend } from '@/api/backend';
import { callFunction } from '@/api/callFunction';
import { isRefusal } from '@/api/errors';
import { showErrorToast, showRewardToast } from '@/components/ui';
import { getPlanQueryKey } from '@/hooks/usePlan';
import type { Delivery } from '@/offline/outbox';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { PLAN_REFUSALS, updateTaskContract, type TaskUpdate } from '@domain/plan/contracts';

/** The task or its field no longer exists, so no retry can succeed. */
const PERMANENT_REFUSALS = [PLAN_REFUSALS.taskNotFound, ...Object.values(FIELD_ACCESS_REFUSALS)];

export async function sendTaskUpdates(
  { backend, queryClient }: { backend: Backend; queryClient: QueryClient },
  deliveries: Delivery<TaskUpdate>[],
  signal: AbortSignal,
): Promise<void> {
  for (const { payload, acknowledge } of deliveries) {
    if (signal.aborted) return;
    try {
      const { plan, reward } = await callFunction(backend, updateTaskContract, payload);
      if (signal.aborted) return;
      // The listener may lag, and the checkbox must not flip back once the item is acknowledged.
      queryClient.setQueryData(getPlanQueryKey(payload.fieldId), plan);
      showRewardToast(reward);
    } catch (error) {
      if (!PERMANENT_REFUSALS.some(refusal => isRefusal(error, refusal))) throw error;
      showErrorToast(error);
    }
    await acknowledge();
  }
}
