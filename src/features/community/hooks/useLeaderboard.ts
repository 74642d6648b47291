import { useQuery } from '@tanstack/react-query';

import { useBackend } from '@/hooks/useDependencies';
import { useIsScreenActive } from '@/hooks/useIsForeground';
import { useCurrentUser } from '@/hooks/useUser';

import { fetchFriendLeaderboard, fetchGlobalLeaderboard } from '../services/leaderboard';
import { useBlockedUserIds } from './useBlockedUserIds';

/** Ranks the user among `friendIds`, or among everyone when it is null. */
export function useLeaderboard(friendIds: readonly string[] | null) {
  const backend = useBackend();
  const viewer = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  return useQuery({
    queryKey: ['leaderboard', friendIds, viewer],
    queryFn: () =>
      friendIds
        ? fetchFriendLeaderboard(backend, viewer, friendIds)
        : fetchGlobalLeaderboard(backend, viewer),
    // The tab stays mounted, and would otherwise reload for each award earned on another screen.
    enabled: useIsScreenActive(),
    select: ({ entries, standing }) => ({
      entries: entries.filter(entry => !blockedUserIds.has(entry.user.id)),
      standing,
    }),
  });
}
