import { z } from 'zod';

import type { User } from '../accounts/user';
import { defineContract } from '../callable';
import { formatNumber } from '../format/numbers';

/** Firestore bills one read per 1,000 entries that it counts, so counting stops there. */
export const MAX_COUNTED_RANK = 1000;

type Competitor = Pick<User, 'displayName' | 'lifetimePoints'>;

export interface RankedUser<Entrant extends Competitor = User> {
  rank: number;
  user: Entrant;
}

/** The viewer's own position. */
const standingSchema = z.object({
  rank: z.number(),
  /** Null at rank 1. */
  pointsToNextRank: z.number().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

/** The caller's standing among everyone. The rules let a client count at most 100 users. */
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
export function rankUsers<Entrant extends Competitor>(
  users: readonly Entrant[],
): RankedUser<Entrant>[] {
  const sortedUsers = [...users].sort(
    (first, second) =>
      second.lifetimePoints - first.lifetimePoints ||
      first.displayName.localeCompare(second.displayName),
  );
  const totals = sortedUsers.map(user => user.lifetimePoints);
  return sortedUsers.map(user => ({ rank: totals.indexOf(user.lifetimePoints) + 1, user }));
}

export function computeStanding(viewer: Competitor, users: readonly Competitor[]): Standing {
  const leads = users
    .map(user => user.lifetimePoints - viewer.lifetimePoints)
    .filter(lead => lead > 0);
  return { rank: leads.length + 1, pointsToNextRank: leads.length > 0 ? Math.min(...leads) : null };
}

export function formatRank(rank: number): string {
  return rank > MAX_COUNTED_RANK ? `${formatNumber(MAX_COUNTED_RANK)}+` : formatNumber(rank);
}
