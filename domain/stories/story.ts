import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { waveformSchema } from '../media/waveform';
import { rewardSchema } from '../points/points';
import { defineRefusal } from '../refusal';
import { singleLineTextSchema } from '../text';
import { MINUTE_MS, SECOND_MS } from '../time';
import { voteValueSchema } from './vote';

export const MIN_STORY_DURATION_MS = 3 * SECOND_MS;
export const MAX_STORY_DURATION_MS = 3 * MINUTE_MS;
export const MAX_STORY_TITLE_LENGTH = 80;
export const DAILY_STORY_LIMIT = 10;

/** `stories/{storyId}`. It has the author's region and never coordinates. */
export const storySchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  mediaId: z.string(),
  region: z.string(),
  durationMs: z.number(),
  waveform: waveformSchema,
  upvoteCount: z.number(),
  downvoteCount: z.number(),
  createdAtMs: z.number(),
});
export type Story = z.infer<typeof storySchema>;

export const storyFormSchema = z.object({
  title: singleLineTextSchema
    .min(3, 'Use at least 3 characters.')
    .max(MAX_STORY_TITLE_LENGTH, `Use at most ${MAX_STORY_TITLE_LENGTH} characters.`),
});

/** Idempotent by `mediaId`, which also becomes the id of the story. */
export const publishStoryContract = defineContract({
  name: 'publishStory',
  input: storyFormSchema.extend({ mediaId: idSchema, waveform: waveformSchema }),
  output: z.object({ story: storySchema, reward: rewardSchema }),
});

export const updateStoryContract = defineContract({
  name: 'updateStory',
  input: z.discriminatedUnion('action', [
    // A null `value` withdraws the caller's vote.
    z.object({ action: z.literal('vote'), storyId: idSchema, value: voteValueSchema.nullable() }),
    z.object({ action: z.literal('delete'), storyId: idSchema }),
  ]),
  output: z.null(),
});

export const STORY_REFUSALS = {
  notFound: defineRefusal('not-found', 'story_not_found', 'This story was deleted.'),
  notAuthor: defineRefusal(
    'permission-denied',
    'not_story_author',
    'You can delete only your own stories.',
  ),
  invalidRecording: defineRefusal(
    'invalid-argument',
    'invalid_story_recording',
    'A story is a recording of 3 seconds to 3 minutes.',
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'story_daily_limit',
    `You can publish ${DAILY_STORY_LIMIT} stories a day. Try again tomorrow.`,
  ),
};
