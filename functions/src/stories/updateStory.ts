import type { CallableInput } from '@domain/callable';
import { STORY_REFUSALS, type updateStoryContract } from '@domain/stories/story';
import type { VoteValue } from '@domain/stories/vote';

import type { AccountContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { deleteStory } from './deleteStory';
import { findStory } from './findStory';
import { setVote } from './setVote';

async function voteOnStory(context: AccountContext, storyId: string, value: VoteValue | null) {
  const result = await setVote(context, { storyId, userId: context.userId }, value);
  if (result === 'story_not_found') {
    throw new RefusalError(STORY_REFUSALS.notFound, `stories/${storyId} does not exist`);
  }
}

async function deleteOwnStory(context: AccountContext, storyId: string) {
  const story = await findStory(context, storyId);
  if (!story) return;
  if (story.userId !== context.userId) {
    throw new RefusalError(STORY_REFUSALS.notAuthor, `Caller is not the author of ${storyId}`);
  }
  await deleteStory(context, story);
}

export async function updateStory(
  context: AccountContext,
  input: CallableInput<typeof updateStoryContract>,
): Promise<null> {
  if (input.action === 'vote') await voteOnStory(context, input.storyId, input.value);
  else await deleteOwnStory(context, input.storyId);
  return null;
}
