import { z } from 'zod';

import { formatNumber } from '../format/numbers';

export const voteValueSchema = z.literal([1, -1]);
export type VoteValue = z.infer<typeof voteValueSchema>;

/** `storyVotes/{storyId}:{userId}`. */
export const storyVoteSchema = z.object({
  storyId: z.string(),
  userId: z.string(),
  value: voteValueSchema,
});
export type StoryVote = z.infer<typeof storyVoteSchema>;

/** The vote counts of a story. They include `ownVote`, the viewer's vote. */
export interface VoteTally {
  upvoteCount: number;
  downvoteCount: number;
  ownVote: VoteValue | null;
}

/** Returns how a story's totals change when one user's vote changes. Null is no vote. */
export function computeVoteDeltas(previousValue: VoteValue | null, nextValue: VoteValue | null) {
  return {
    upvoteDelta: Number(nextValue === 1) - Number(previousValue === 1),
    downvoteDelta: Number(nextValue === -1) - Number(previousValue === -1),
  };
}

export function applyVote(tally: VoteTally, value: VoteValue | null): VoteTally {
  const { upvoteDelta, downvoteDelta } = computeVoteDeltas(tally.ownVote, value);
  return {
    upvoteCount: tally.upvoteCount + upvoteDelta,
    downvoteCount: tally.downvoteCount + downvoteDelta,
    ownVote: value,
  };
}

/** Formats upvotes minus downvotes with a sign: "+3", "0", "−1". */
export function formatNetScore({ upvoteCount, downvoteCount }: VoteTally): string {
  const netScore = upvoteCount - downvoteCount;
  return `${netScore > 0 ? '+' : ''}${formatNumber(netScore)}`;
}
