import { useQuery, useQueryClient } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { useBackend } from '@/hooks/useDependencies';
import { useNowMs } from '@/hooks/useNowMs';
import { getChatQuotaContract } from '@domain/advisors/chat';
import { formatCount } from '@domain/format/numbers';
import { DAY_MS, getUtcDay } from '@domain/time';

/** The daily message quota. `remainingLabel` is undefined until the server has answered. */
export function useChatQuota() {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const utcDay = getUtcDay(useNowMs());
  const queryKey = ['chatQuota', utcDay];
  const { data: remainingCount } = useQuery({
    queryKey,
    queryFn: async () => (await callFunction(backend, getChatQuotaContract, {})).remainingCount,
  });

  async function setRemainingCount(count: number) {
    // A read that is still in flight holds an older count.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, count);
  }

  return {
    remainingLabel:
      remainingCount === undefined
        ? undefined
        : `${formatCount(remainingCount, 'message')} left today`,
    isExhausted: remainingCount === 0,
    resetsAtMs: Date.parse(utcDay) + DAY_MS,
    setRemainingCount,
  };
}
