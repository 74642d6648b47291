import { limit, orderBy, type Firestore } from 'firebase/firestore';

import type { Backend } from '@/api/backend';
import { callFunction } from '@/api/callFunction';
import type { User } from '@domain/accounts/user';
import {
  computeStanding,
  getStandingContract,
  rankUsers,
  type Leaderboard,
} from '@domain/community/leaderboard';

import { fetchUsers, queryUsers } from './users';

const LEADER_COUNT = 50;

export function fetchLeaders(firestore: Firestore): Promise<User[]> {
  return queryUsers(firestore, [orderBy('lifetimePoints', 'desc'), limit(LEADER_COUNT)]);
}

export async function fetchGlobalLeaderboard(backend: Backend, viewer: User): Promise<Leaderboard> {
  const leaders = await fetchLeaders(backend.firestore);
  const listedViewer = leaders.find(leader => leader.id === viewer.id);
  const standing = listedViewer
    ? computeStanding(listedViewer, leaders)
    : await callFunction(backend, getStandingContract, null);
  return { entries: rankUsers(leaders), standing };
}

export async function fetchFriendLeaderboard(
  { firestore }: Backend,
  viewer: User,
  friendIds: readonly string[],
): Promise<Leaderboard> {
  const friends = await fetchUsers(firestore, friendIds);
  return { entries: rankUsers([viewer, ...friends]), standing: computeStanding(viewer, friends) };
}
