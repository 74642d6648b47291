import { z } from 'zod';

export const voteValueSchema = z.literal([1, -1]);
export type VoteValue = z.infer<typeof voteValueSchema>;

/** `storyVotes/{storyId}:{userId}`. */
export const storyVoteSchema = z.object({
  storyId: z.string(),
  userId: z.string(),
  value: voteValueSchema,
});
export type StoryVote = z.infer<typeof storyVoteSchema>;

/** Returns how a story's totals change when one user's vote changes. Null is no vote. */
export function computeVoteDeltas(previousValue: VoteValue | null, nextValue: VoteValue | null) {
  return {
    upvoteDelta: Number(nextValue === 1) - Number(previousValue === 1),
    downvoteDelta: Number(nextValue === -1) - Number(previousValue === -1),
  };
}
