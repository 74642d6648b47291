import { userSchema } from '@domain/accounts/user';
import { POINTS_BY_REASON, type PointEvent } from '@domain/points/points';
import { DAY_MS, getUtcDay } from '@domain/time';

import { createDevDependencies } from '../functions/createDevDependencies';
import { SEED_USERS } from './seedUsers';

/** Returns past events that total `points`: task awards and one remainder. */
function buildEarlierEvents(points: number): PointEvent[] {
  const taskPoints = POINTS_BY_REASON.task_done;
  return Array.from({ length: Math.ceil(points / taskPoints) }, (_, index) => {
    const amount = Math.min(taskPoints, points - index * taskPoints);
    const createdAtMs = Date.now() - (index + 1) * 3 * DAY_MS;
    const reason = amount === taskPoints ? 'task_done' : 'journal';
    return { id: `seed_${index}`, reason, amount, utcDay: getUtcDay(createdAtMs), createdAtMs };
  });
}

/** Raises each sample user's balance to its stated value, with a ledger that adds up to it. */
export async function seedPoints(): Promise<void> {
  const { firestore } = createDevDependencies();
  for (const { userId, points } of Object.values(SEED_USERS)) {
    const reference = firestore.doc(`users/${userId}`);
    const missingPoints = points - userSchema.parse((await reference.get()).data()).points;
    if (missingPoints <= 0) continue;

    const batch = firestore.batch().update(reference, { points, lifetimePoints: points });
    for (const event of buildEarlierEvents(missingPoints)) {
      batch.create(reference.collection('pointEvents').doc(event.id), event);
    }
    await batch.commit();
  }
}
