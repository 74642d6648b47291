import { castVote, publishSampleStory } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { uploadMedia } from '@dev/functions/uploadMedia';
import { publishStoryContract, STORY_REFUSALS, updateStoryContract } from '@domain/stories/story';
import { deleteUserStories } from '@functions/stories/deleteUserStories';
import { findStory } from '@functions/stories/findStory';

import { setQuotaUsage } from '../support/dailyQuotas';
import { expectRefusal } from '../support/refusals';
import { createTestUser, createUniqueName, readUser, type TestUser } from '../support/testUsers';

const NOON_MS = Date.UTC(2026, 5, 1, 12);

const dependencies = createDevDependencies();
const { firestore } = dependencies;
let author: TestUser;

async function countVotes(storyId: string): Promise<number> {
  return (await firestore.collection('storyVotes').where('storyId', '==', storyId).get()).size;
}

/** Stores only profiles, because a callable never reads the caller's account. */
async function createVoters(voterCount: number): Promise<Caller[]> {
  const profile = await readUser(author);
  const voters = Array.from({ length: voterCount }, () => ({ userId: createUniqueName() }));
  const batch = firestore.batch();
  for (const { userId } of voters) {
    batch.create(firestore.doc(`users/${userId}`), { ...profile, id: userId, handle: userId });
  }
  await batch.commit();
  return voters;
}

function deleteStory(caller: Caller, storyId: string) {
  return invokeCallable(caller, updateStoryContract, { action: 'delete', storyId });
}

beforeEach(async () => {
  author = await createTestUser({ region: 'Nakuru, Kenya' });
});

describe('publishing', () => {
  test('stores the region of the author and the duration of the recording', async () => {
    const { story } = await publishSampleStory(author, { durationMs: 4000 });

    expect(await findStory(dependencies, story.id)).toMatchObject({
      region: 'Nakuru, Kenya',
      durationMs: 4000,
    });
  });

  test('a repeated request yields one story and 10 points', async () => {
    const { story } = await publishSampleStory(author);

    await invokeCallable(author, publishStoryContract, story);

    expect(await readUser(author)).toMatchObject({ storyCount: 1, points: 10 });
  });

  test('publishing a deleted recording again earns no points', async () => {
    const { story } = await publishSampleStory(author, { createdAtMs: NOON_MS });
    await deleteStory(author, story.id);

    await publishSampleStory(author, { createdAtMs: NOON_MS });

    expect(await readUser(author)).toMatchObject({ storyCount: 1, points: 10 });
  });

  test('the fifth story earns the badge', async () => {
    await firestore.doc(`users/${author.userId}`).update({ storyCount: 3 });
    await publishSampleStory(author, { createdAtMs: NOON_MS });

    const { reward } = await publishSampleStory(author);

    expect(reward).toEqual({ points: 10, badges: ['stories_5'] });
  });

  test('refuses the eleventh story of a day', async () => {
    await setQuotaUsage(author, 'stories', 9);
    await publishSampleStory(author);

    await expectRefusal(publishSampleStory(author), STORY_REFUSALS.dailyLimit);
  });

  test.each([
    ['image/jpeg', 5000],
    ['audio/mp4', null],
    ['audio/mp4', 2999],
    ['audio/mp4', 180_001],
  ] as const)('refuses %s with a duration of %s ms', async (mimeType, durationMs) => {
    const media = await uploadMedia(author, new Uint8Array(8), mimeType, durationMs);
    const input = { mediaId: media.id, title: 'Cover crops', waveform: [] };

    await expectRefusal(
      invokeCallable(author, publishStoryContract, input),
      STORY_REFUSALS.invalidRecording,
    );
  });
});

describe('voting', () => {
  test.each([
    { votes: [1, 1], upvoteCount: 1, downvoteCount: 0 },
    { votes: [1, -1], upvoteCount: 0, downvoteCount: 1 },
    { votes: [-1, null], upvoteCount: 0, downvoteCount: 0 },
  ] as const)('only the last of $votes counts', async ({ votes, ...expectedTotals }) => {
    const { story } = await publishSampleStory(author);

    for (const value of votes) await castVote(author, story.id, value);

    expect(await findStory(dependencies, story.id)).toMatchObject(expectedTotals);
  });

  test('50 concurrent voters give the exact totals', async () => {
    const { story } = await publishSampleStory(author);
    const voters = await createVoters(50);

    await Promise.all(voters.map((voter, index) => castVote(voter, story.id, index < 35 ? 1 : -1)));

    expect(await findStory(dependencies, story.id)).toMatchObject({
      upvoteCount: 35,
      downvoteCount: 15,
    });
  });

  test('refuses a vote on a story that does not exist, and stores nothing', async () => {
    await expectRefusal(castVote(author, 'absent', 1), STORY_REFUSALS.notFound);

    expect(await countVotes('absent')).toBe(0);
  });
});

describe('deletion', () => {
  test.each([
    ['the delete action', (storyId: string) => deleteStory(author, storyId)],
    ['deleteUserStories', () => deleteUserStories(dependencies, author.userId)],
  ])('%s deletes the story, its recording and its votes', async (_, runDeletion) => {
    const { story } = await publishSampleStory(author);
    await castVote(await createTestUser(), story.id, 1);

    await runDeletion(story.id);

    const recording = (await dependencies.loadBucket()).file(`media/${author.userId}/${story.id}`);
    expect(await findStory(dependencies, story.id)).toBeNull();
    expect(await recording.exists()).toEqual([false]);
    expect(await countVotes(story.id)).toBe(0);
  });

  test('a repeated deletion decrements storyCount once', async () => {
    const { story } = await publishSampleStory(author);

    await deleteStory(author, story.id);
    await deleteStory(author, story.id);

    expect((await readUser(author)).storyCount).toBe(0);
  });

  test('the author keeps the points of a deleted story', async () => {
    const { story } = await publishSampleStory(author);

    await deleteStory(author, story.id);

    expect((await readUser(author)).points).toBe(10);
  });

  test('deleteUserStories withdraws each vote of the user once', async () => {
    const { story } = await publishSampleStory(author);
    const voter = await createTestUser();
    await Promise.all([castVote(author, story.id, 1), castVote(voter, story.id, 1)]);

    await deleteUserStories(dependencies, voter.userId);
    await deleteUserStories(dependencies, voter.userId);

    expect((await findStory(dependencies, story.id))?.upvoteCount).toBe(1);
    expect(await countVotes(story.id)).toBe(1);
  });
});
