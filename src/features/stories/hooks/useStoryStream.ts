import { useInfiniteQuery } from '@tanstack/react-query';

import { useBlockedUserIds } from '@/features/community/hooks/useBlockedUserIds';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';

import { getStoryQueryKey } from '../services/storyCache';
import { fetchStoryPage, type StoryCursor } from '../services/storyPages';

/** The stories of `authorId`, or of everyone when it is null, except those of blocked users. */
export function useStoryStream(authorId: string | null) {
  const { firestore } = useBackend();
  const viewerId = useAccount().userId;
  const blockedUserIds = useBlockedUserIds();
  return useInfiniteQuery({
    queryKey: getStoryQueryKey(authorId),
    queryFn: ({ pageParam: cursor }) => fetchStoryPage(firestore, { viewerId, authorId, cursor }),
    initialPageParam: null as StoryCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap(page => page.stories).filter(story => !blockedUserIds.has(story.userId)),
    // Newer stories would displace the one on screen.
    refetchOnWindowFocus: false,
  });
}
export type StoryStreamQuery = ReturnType<typeof useStoryStream>;
