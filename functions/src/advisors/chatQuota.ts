import { CHAT_REFUSALS, DAILY_MESSAGE_LIMIT } from '@domain/advisors/chat';

import type { UserContext } from '../core/context';
import { readRemainingQuota, type DailyQuota } from '../core/dailyQuota';

export const CHAT_QUOTA: DailyQuota = {
  name: 'chat',
  limit: DAILY_MESSAGE_LIMIT,
  refusal: CHAT_REFUSALS.dailyLimit,
};

export async function getChatQuota(context: UserContext): Promise<{ remainingCount: number }> {
  return { remainingCount: await readRemainingQuota(context, CHAT_QUOTA) };
}
