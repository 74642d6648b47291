import type { User } from '../accounts/user';
import { formatNumber } from '../format/numbers';

/** Firestore bills one read per 1,000 entries that it counts, so counting stops there. */
export const MAX_COUNTED_RANK = 1000;

type Competitor = Pick<User, 'displayName' | 'lifetimePoints'>;

export interface RankedUser<Entrant extends Competitor = User> {
  rank: number;
  user: Entrant;
}

/** The viewer's own position. */
export interface Standing {
  rank: number;
  /** Null in first place. */
  pointsToNextRank: number | null;
}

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
