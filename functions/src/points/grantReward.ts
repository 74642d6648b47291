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

async function countRemainingAwards(
  transaction: Transaction,
  ledger: CollectionReference,
  { reason, utcDay }: PointEvent,
): Promise<number> {
  const limit = DAILY_AWARD_LIMITS[reason];
  if (limit === undefined) return Infinity;
  const query = ledger.where('reason', '==', reason).where('utcDay', '==', utcDay);
  return limit - (await transaction.get(query)).size;
}

/** Returns the `candidates` that are not yet in `ledger` and that fit the daily limits. */
async function selectNewEvents(
  transaction: Transaction,
  ledger: CollectionReference,
  candidates: PointEvent[],
): Promise<PointEvent[]> {
  const remainingCounts = new Map<PointEvent['reason'], number>();
  const newEvents = new Map<string, PointEvent>();
  for (const event of candidates) {
    let remainingCount =
      remainingCounts.get(event.reason) ?? (await countRemainingAwards(transaction, ledger, event));
    const isEligible = remainingCount > 0 && !newEvents.has(event.id);
    if (isEligible && !(await transaction.get(ledger.doc(event.id))).exists) {
      newEvents.set(event.id, event);
      remainingCount -= 1;
    }
    remainingCounts.set(event.reason, remainingCount);
  }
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
  const candidates = awards.map(award => buildPointEvent(award, nowMs));
  const events = await selectNewEvents(transaction, ledger, candidates);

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
