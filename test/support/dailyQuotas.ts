import { createDevDependencies } from '@dev/functions/createDevDependencies';
import type { Caller } from '@dev/functions/invokeCallable';
import { getUtcDay } from '@domain/time';

/** Sets how often `user` has used the daily quota `quotaName` on the current UTC day. */
export async function setQuotaUsage(user: Caller, quotaName: string, count: number): Promise<void> {
  const counterPath = `rateLimits/${quotaName}_${getUtcDay(Date.now())}_${user.userId}`;
  await createDevDependencies().firestore.doc(counterPath).set({ count });
}
