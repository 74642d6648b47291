import { userSchema } from '@domain/accounts/user';
import { computeStanding, MAX_COUNTED_RANK, type Standing } from '@domain/community/leaderboard';

import type { UserContext } from '../core/context';
import { parseDocuments } from '../core/documents';

export async function getStanding({ firestore, user }: UserContext): Promise<Standing> {
  const higherRankedUsers = firestore
    .collection('users')
    .where('lifetimePoints', '>', user.lifetimePoints);
  const [aggregate, nearestUsers] = await Promise.all([
    higherRankedUsers.limit(MAX_COUNTED_RANK).count().get(),
    higherRankedUsers.orderBy('lifetimePoints').limit(1).get(),
  ]);
  const { pointsToNextRank } = computeStanding(user, parseDocuments(userSchema, nearestUsers));
  return { rank: aggregate.data().count + 1, pointsToNextRank };
}
