import { useMutation, useQueryClient } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { ConnectionError } from '@/api/errors';
import { useBackend } from '@/hooks/useDependencies';
import { getPlanQueryKey } from '@/hooks/usePlan';
import { generatePlanContract } from '@domain/plan/contracts';
import type { LandUse } from '@domain/scores/landUse';

import { useTaskOutbox } from './useTaskOutbox';

export function useGeneratePlan(fieldId: string) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const outbox = useTaskOutbox();

  return useMutation({
    async mutationFn(goal: LandUse) {
      // Regeneration keeps only the completed tasks that have synced.
      await outbox.flush();
      if (outbox.getItems().some(item => item.payload.fieldId === fieldId)) {
        throw new ConnectionError(`Task updates of field ${fieldId} are still pending`);
      }
      return callFunction(backend, generatePlanContract, { fieldId, goal });
    },
    onSuccess: plan => queryClient.setQueryData(getPlanQueryKey(fieldId), plan),
  });
}
