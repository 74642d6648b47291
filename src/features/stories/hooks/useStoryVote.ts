import { useMutation, useQueryClient } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { isRefusal } from '@/api/errors';
import { showErrorToast } from '@/components/ui';
import { useBackend } from '@/hooks/useDependencies';
import { STORY_REFUSALS, updateStoryContract } from '@domain/stories/story';
import { applyVote, type VoteTally, type VoteValue } from '@domain/stories/vote';

import { removeCachedStory, updateCachedStory } from '../services/storyCache';
import type { StreamStory } from '../services/storyPages';

/** `tally` includes a vote that is still being sent, and reverts if that vote fails. */
export function useStoryVote(story: StreamStory) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const storyId = story.id;
  const vote = useMutation({
    // Mutations of one scope run in order, so the server keeps the last vote that was pressed.
    scope: { id: `vote/${storyId}` },
    mutationFn: (value: VoteValue | null) =>
      callFunction(backend, updateStoryContract, { action: 'vote', storyId, value }),
    onSuccess: (_, value) =>
      updateCachedStory(queryClient, storyId, cached => ({
        ...cached,
        ...applyVote(cached, value),
      })),
    onError(error) {
      showErrorToast(error);
      if (isRefusal(error, STORY_REFUSALS.notFound)) removeCachedStory(queryClient, storyId);
    },
  });

  const tally: VoteTally = vote.isPending ? applyVote(story, vote.variables) : story;
  const toggleVote = (value: VoteValue) => vote.mutate(tally.ownVote === value ? null : value);
  return { tally, toggleVote };
}
