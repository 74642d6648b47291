import { useSyncExternalStore } from 'react';

import { showErrorToast } from '@/components/ui';
import type { Plan, PlanAction } from '@domain/plan/plan';

import { useTaskOutbox } from './useTaskOutbox';

export interface Task extends PlanAction {
  /** True while `isDone` has not reached the server. */
  isPending: boolean;
  isRewarded: boolean;
}

/** The actions of `plan`, with the unsynced check-offs applied. */
export function useTasks(fieldId: string, plan: Plan) {
  const outbox = useTaskOutbox();
  const updates = useSyncExternalStore(outbox.subscribe, outbox.getItems)
    .map(item => item.payload)
    .filter(update => update.fieldId === fieldId);

  const tasks = plan.actions.map((action): Task => {
    const update = updates.find(({ actionId }) => actionId === action.id);
    return {
      ...action,
      isDone: update?.isDone ?? action.isDone,
      isPending: update !== undefined,
      isRewarded: plan.rewardedActionIds.includes(action.id),
    };
  });

  function toggleTask({ id: actionId, isDone }: Task) {
    outbox
      .enqueue(`${fieldId}/${actionId}`, () => ({ fieldId, actionId, isDone: !isDone }))
      .catch(showErrorToast);
  }

  return { tasks, toggleTask };
}
