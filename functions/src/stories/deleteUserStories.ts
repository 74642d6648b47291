import { storySchema } from '@domain/stories/story';
import { storyVoteSchema } from '@domain/stories/vote';

import type { FunctionDependencies } from '../core/context';
import { parseDocuments } from '../core/documents';
import { deleteStory } from './deleteStory';
import { setVote } from './setVote';

/** Deletes the stories of `userId` and withdraws that user's votes. Safe to retry. */
export async function deleteUserStories(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const stories = await firestore.collection('stories').where('userId', '==', userId).get();
  for (const story of parseDocuments(storySchema, stories)) await deleteStory(dependencies, story);

  const votes = await firestore.collection('storyVotes').where('userId', '==', userId).get();
  for (const vote of votes.docs) {
    const result = await setVote(dependencies, storyVoteSchema.parse(vote.data()), null);
    if (result === 'story_not_found') await vote.ref.delete();
  }
}
