import { z } from 'zod';

import type { User } from '../accounts/user';
import { defineContract } from '../callable';
import { formatNumber } from '../format/numbers';

/** Firestore bills one read per 1,000 entries that it counts, so counting stops there. */
export const MAX_COUNTED_RANK = 1000;

type RankableUser = Pick<User, 'displayName' | 'lifetimePoints'>;

export interface RankedUser<UserData extends RankableUser = User> {
  rank: number;
  user: UserData;
}

/** The viewer's rank, and the point difference to the next higher total. */
const standingSchema = z.object({
  rank: z.number(),
  /** Null at rank 1. */
  pointsToNextRank: z.number().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

/** The caller's standing among all users. The rules let a client count at most 100 users. */
export const getStandingContract = defineContract({
  name: 'getStanding',
  input: z.null(),
  output: standingSchema,
});

export interface Leaderboard {
  entries: RankedUser[];
  standing: Standing;
}

/** Sorts `users` by lifetime points. Equal totals share a rank: 1, 2, 2, 4. */
export function rankUsers<UserData extends RankableUser>(
  users: readonly UserData[],
): RankedUser<UserData>[] {
  const sortedUsers = [...users].sort(
    (first, second) =>
      second.lifetimePoints - first.lifetimePoints ||
      first.displayName.localeCompare(second.displayName),
  );
  const totals = sortedUsers.map(user => user.lifetimePoints);
  return sortedUsers.map(user => ({ rank: totals.indexOf(user.lifetimePoints) + 1, user }));
}

export function computeStanding(viewer: RankableUser, users: readonly RankableUser[]): Standing {
  const pointDifferences = users
    .map(user => user.lifetimePoints - viewer.lifetimePoints)
    .filter(difference => difference > 0);
  return {
    rank: pointDifferences.length + 1,
    pointsToNextRank: pointDifferences.length > 0 ? Math.min(...pointDifferences) : null,
  };
}

export function formatRank(rank: number): string {
  return rank > MAX_COUNTED_RANK ? `${formatNumber(MAX_COUNTED_RANK)}+` : formatNumber(rank);
}
