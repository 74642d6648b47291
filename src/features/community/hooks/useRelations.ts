import { collection, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { friendshipSchema, groupUserIdsByRelation } from '@domain/community/friendship';

import { useBlockedUserIds } from './useBlockedUserIds';

/** The ids of the user's friends and pending requests, except blocked users. */
export function useRelations() {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const blockedUserIds = useBlockedUserIds();
  // The server bounds this list at MAX_FRIENDSHIP_COUNT.
  const ownFriendships = query(
    collection(firestore, 'friendships'),
    where('userIds', 'array-contains', userId),
  );
  const { data, error, refetch } = useLiveQuery({
    queryKey: ['friendships'],
    source: createQuerySource(ownFriendships, friendshipSchema),
  });
  const friendships = data?.filter(({ userIds }) => !userIds.some(id => blockedUserIds.has(id)));
  return { data: friendships && groupUserIdsByRelation(friendships, userId), error, refetch };
}
