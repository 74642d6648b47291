import { userSchema } from '@domain/accounts/user';
import type { CallableInput, CallableOutput } from '@domain/callable';
import type { Media } from '@domain/media/media';
import type { Reward } from '@domain/points/points';
import {
  DAILY_STORY_LIMIT,
  MAX_STORY_DURATION_MS,
  MIN_STORY_DURATION_MS,
  STORY_REFUSALS,
  type publishStoryContract,
  type Story,
} from '@domain/stories/story';

import type { UserContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { computeSha256 } from '../core/hash';
import { RefusalError } from '../core/RefusalError';
import { attachMedia, readMediaBytes, requireUploadedMedia } from '../media/mediaObjects';
import { grantReward } from '../points/grantReward';
import { findStory } from './findStory';

const STORY_QUOTA: DailyQuota = {
  name: 'stories',
  limit: DAILY_STORY_LIMIT,
  refusal: STORY_REFUSALS.dailyLimit,
};

const NO_REWARD: Reward = { points: 0, badges: [] };

function requireStoryDurationMs({ id, mimeType, durationMs }: Media): number {
  if (
    !mimeType.startsWith('audio/') ||
    durationMs === null ||
    durationMs < MIN_STORY_DURATION_MS ||
    durationMs > MAX_STORY_DURATION_MS
  ) {
    const message = `media/${id} has mimeType ${mimeType} and durationMs ${durationMs}`;
    throw new RefusalError(STORY_REFUSALS.invalidRecording, message);
  }
  return durationMs;
}

async function createStory(context: UserContext, story: Story, media: Media): Promise<Reward> {
  const { firestore } = context;
  // Keyed by content, so deleting a story and publishing its recording again earns nothing.
  const idempotencyKey = computeSha256(await readMediaBytes(context, media));
  const userReference = firestore.doc(`users/${context.userId}`);

  return firestore.runTransaction(async transaction => {
    const storyCount =
      userSchema.parse((await transaction.get(userReference)).data()).storyCount + 1;
    if (await findStory(context, story.id, transaction)) return NO_REWARD;

    const reward = await grantReward(transaction, context, {
      awards: [{ reason: 'story', idempotencyKey }],
      counts: { storyCount },
    });
    attachMedia(transaction, context, media, { type: 'story', documentId: story.id });
    transaction.create(firestore.doc(`stories/${story.id}`), story);
    transaction.update(userReference, { storyCount });
    return reward;
  });
}

export async function publishStory(
  context: UserContext,
  input: CallableInput<typeof publishStoryContract>,
): Promise<CallableOutput<typeof publishStoryContract>> {
  const media = await requireUploadedMedia(context, input.mediaId);
  // A retry after a lost response must not count against the quota.
  const publishedStory = await findStory(context, media.id);
  if (publishedStory) return { story: publishedStory, reward: NO_REWARD };

  const story: Story = {
    ...input,
    id: media.id,
    userId: context.userId,
    region: context.user.region,
    durationMs: requireStoryDurationMs(media),
    upvoteCount: 0,
    downvoteCount: 0,
    createdAtMs: context.getNowMs(),
  };
  const reward = await runWithinDailyQuota(context, STORY_QUOTA, () =>
    createStory(context, story, media),
  );
  return { story, reward };
}
