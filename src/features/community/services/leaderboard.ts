import {
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { User } from '@domain/accounts/user';
import {
  computeStanding,
  MAX_COUNTED_RANK,
  rankUsers,
  type Leaderboard,
} from '@domain/community/leaderboard';

import { fetchUsers, queryUsers } from './users';

const LEADER_COUNT = 50;

export async function fetchGlobalLeaderboard(
  firestore: Firestore,
  viewer: User,
): Promise<Leaderboard> {
  const aheadFilter = where('lifetimePoints', '>', viewer.lifetimePoints);
  const [leaders, nearestUsersAhead, aheadCount] = await Promise.all([
    queryUsers(firestore, [orderBy('lifetimePoints', 'desc'), limit(LEADER_COUNT)]),
    queryUsers(firestore, [aheadFilter, orderBy('lifetimePoints'), limit(1)]),
    getCountFromServer(query(collection(firestore, 'users'), aheadFilter, limit(MAX_COUNTED_RANK))),
  ]);
  const { pointsToNextRank } = computeStanding(viewer, nearestUsersAhead);
  return {
    entries: rankUsers(leaders),
    standing: { rank: aheadCount.data().count + 1, pointsToNextRank },
  };
}

export async function fetchFriendLeaderboard(
  firestore: Firestore,
  viewer: User,
  friendIds: readonly string[],
): Promise<Leaderboard> {
  const friends = await fetchUsers(firestore, friendIds);
  return { entries: rankUsers([viewer, ...friends]), standing: computeStanding(viewer, friends) };
}
