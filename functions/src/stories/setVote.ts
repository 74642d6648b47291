import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  computeVoteDeltas,
  storyVoteSchema,
  type StoryVote,
  type VoteValue,
} from '@domain/stories/vote';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';

const notFoundErrorSchema = z.object({ code: z.literal(GrpcStatus.NOT_FOUND) });

/**
 * Replaces the vote of `userId` (null withdraws it) and adjusts the story's totals. The transaction
 * never reads the story, because concurrent voters would contend for its lock.
 */
export async function setVote(
  { firestore }: FunctionDependencies,
  { storyId, userId }: Pick<StoryVote, 'storyId' | 'userId'>,
  value: VoteValue | null,
): Promise<'saved' | 'story_not_found'> {
  const voteReference = firestore.doc(`storyVotes/${storyId}:${userId}`);
  try {
    await firestore.runTransaction(async transaction => {
      const previousVote = parseDocument(storyVoteSchema, await transaction.get(voteReference));
      const { upvoteDelta, downvoteDelta } = computeVoteDeltas(previousVote?.value ?? null, value);
      transaction.update(firestore.doc(`stories/${storyId}`), {
        upvoteCount: FieldValue.increment(upvoteDelta),
        downvoteCount: FieldValue.increment(downvoteDelta),
      });
      if (value === null) transaction.delete(voteReference);
      else transaction.set(voteReference, { storyId, userId, value } satisfies StoryVote);
    });
    return 'saved';
  } catch (error) {
    if (notFoundErrorSchema.safeParse(error).success) return 'story_not_found';
    throw error;
  }
}
