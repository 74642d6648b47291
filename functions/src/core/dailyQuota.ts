import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Refusal } from '@domain/refusal';
import { DAY_MS, getUtcDay } from '@domain/time';

import type { AccountContext } from './context';
import { parseDocument } from './documents';
import { RefusalError } from './RefusalError';
import { retryOnWriteConflict } from './writeConflicts';

export interface DailyQuota {
  name: string;
  limit: number;
  refusal: Refusal;
}

const counterSchema = z.object({ count: z.number() });

function getCounterReference(context: AccountContext, quota: DailyQuota): DocumentReference {
  const utcDay = getUtcDay(context.getNowMs());
  return context.firestore.doc(`rateLimits/${quota.name}_${utcDay}_${context.userId}`);
}

// Transactions on one shared document abort under load; a write precondition stays exact.
async function incrementCounter(
  context: AccountContext,
  quota: DailyQuota,
  reference: DocumentReference,
): Promise<number> {
  const snapshot = await reference.get();
  const count = (parseDocument(counterSchema, snapshot)?.count ?? 0) + 1;
  if (count > quota.limit) {
    throw new RefusalError(quota.refusal, `Daily quota ${quota.name} of ${quota.limit} is used up`);
  }
  if (snapshot.exists) {
    await reference.update({ count }, { lastUpdateTime: snapshot.updateTime });
  } else {
    const expiresAt = Timestamp.fromMillis(context.getNowMs() + 2 * DAY_MS);
    await reference.create({ count, userId: context.userId, expiresAt });
  }
  return count;
}

/** Counts `operation` against the caller's `quota` for this UTC day, unless it throws. */
export async function runWithinDailyQuota<Result>(
  context: AccountContext,
  quota: DailyQuota,
  operation: (remainingCount: number) => Promise<Result>,
): Promise<Result> {
  const reference = getCounterReference(context, quota);
  const count = await retryOnWriteConflict(() => incrementCounter(context, quota, reference));
  try {
    return await operation(quota.limit - count);
  } catch (error) {
    await reference.update({ count: FieldValue.increment(-1) });
    throw error;
  }
}

export async function readRemainingQuota(
  context: AccountContext,
  quota: DailyQuota,
): Promise<number> {
  const counter = parseDocument(counterSchema, await getCounterReference(context, quota).get());
  return quota.limit - (counter?.count ?? 0);
}
