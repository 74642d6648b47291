import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { userSchema } from '@domain/accounts/user';
import { sumValues } from '@domain/math';
import { listQualifyingBadges, type BadgeCounter } from '@domain/points/badges';
import {
  DAILY_AWARD_LIMITS,
  POINTS_BY_REASON,
  type PointEvent,
  type PointReason,
  type Reward,
} from '@domain/points/points';
import { getUtcDay } from '@domain/time';

import type { AccountContext } from '../core/context';
import { computeSha256 } from '../core/hash';

export interface Award {
  reason: PointReason;
  /** Identifies what earned the points. A user is awarded once per reason and key, ever. */
  idempotencyKey: string;
  /** Considered only when this award is newly granted. */
  bonus?: Award;
}

interface RewardRequest {
  awards?: Award[];
  /** The user's totals once the transaction commits; they decide the badges. */
  counts?: Partial<Record<BadgeCounter, number>>;
}

export function getPointEventId({ reason, idempotencyKey }: Award): string {
  return `${reason}_${computeSha256(idempotencyKey)}`;
}

function buildPointEvent(award: Award, nowMs: number): PointEvent {
  return {
    id: getPointEventId(award),
    reason: award.reason,
    amount: POINTS_BY_REASON[award.reason],
    utcDay: getUtcDay(nowMs),
    createdAtMs: nowMs,
  };
}

/**
 * Reads outside the transaction, which avoids a lock on the query's range. The count is exact,
 * because every award writes the user document that the transaction has already read.
 */
async function countRemainingAwards(
  ledger: CollectionReference,
  { reason, utcDay }: PointEvent,
): Promise<number> {
  const limit = DAILY_AWARD_LIMITS[reason];
  if (limit === undefined) return Infinity;
  const query = ledger.where('reason', '==', reason).where('utcDay', '==', utcDay);
  return limit - (await query.get()).size;
}

/** Returns the events of the `awards` that are not yet in `ledger` and fit the daily limits. */
async function selectNewEvents(
  transaction: Transaction,
  ledger: CollectionReference,
  awards: Award[],
  nowMs: number,
): Promise<PointEvent[]> {
  const remainingCounts = new Map<PointEvent['reason'], number>();
  const newEvents = new Map<string, PointEvent>();

  async function addEventIfNew(award: Award): Promise<void> {
    const event = buildPointEvent(award, nowMs);
    const remainingCount =
      remainingCounts.get(event.reason) ?? (await countRemainingAwards(ledger, event));
    remainingCounts.set(event.reason, remainingCount);
    if (remainingCount <= 0 || newEvents.has(event.id)) return;
    if ((await transaction.get(ledger.doc(event.id))).exists) return;

    newEvents.set(event.id, event);
    remainingCounts.set(event.reason, remainingCount - 1);
    if (award.bonus) await addEventIfNew(award.bonus);
  }

  for (const award of awards) await addEventIfNew(award);
  return [...newEvents.values()];
}

/**
 * Adds points and badges to the caller inside `transaction`, and returns what was newly earned.
 * It reads and then writes, so call it after the transaction's other reads and before its writes.
 */
export async function grantReward(
  transaction: Transaction,
  context: AccountContext,
  { awards = [], counts = {} }: RewardRequest,
): Promise<Reward> {
  const nowMs = context.getNowMs();
  const userReference = context.firestore.doc(`users/${context.userId}`);
  const ledger = userReference.collection('pointEvents');
  const user = userSchema.parse((await transaction.get(userReference)).data());
  const events = await selectNewEvents(transaction, ledger, awards, nowMs);

  const points = sumValues(events.map(event => event.amount));
  const badges = listQualifyingBadges(counts).filter(
    code => !user.badges.some(badge => badge.code === code),
  );
  for (const event of events) transaction.create(ledger.doc(event.id), event);
  if (points > 0 || badges.length > 0) {
    transaction.update(userReference, {
      points: user.points + points,
      lifetimePoints: user.lifetimePoints + points,
      badges: [...user.badges, ...badges.map(code => ({ code, earnedAtMs: nowMs }))],
    });
  }
  return { points, badges };
}
