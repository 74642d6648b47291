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

const LEADERBOARD_SIZE = 50;

export function fetchTopUsers(firestore: Firestore): Promise<User[]> {
  return queryUsers(firestore, [orderBy('lifetimePoints', 'desc'), limit(LEADERBOARD_SIZE)]);
}

export async function fetchGlobalLeaderboard(backend: Backend, viewer: User): Promise<Leaderboard> {
  const topUsers = await fetchTopUsers(backend.firestore);
  const listedViewer = topUsers.find(user => user.id === viewer.id);
  const standing = listedViewer
    ? computeStanding(listedViewer, topUsers)
    : await callFunction(backend, getStandingContract, null);
  return { entries: rankUsers(topUsers), standing };
}

export async function fetchFriendLeaderboard(
  { firestore }: Backend,
  viewer: User,
  friendIds: readonly string[],
): Promise<Leaderboard> {
  const friends = await fetchUsers(firestore, friendIds);
  return { entries: rankUsers([viewer, ...friends]), standing: computeStanding(viewer, friends) };
}
