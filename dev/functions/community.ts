import { updateFriendshipContract } from '@domain/community/friendship';
import { publishStoryContract, updateStoryContract } from '@domain/stories/story';
import type { VoteValue } from '@domain/stories/vote';

import { buildSampleWav, buildSampleWaveform } from '../samples/sampleAudio';
import { invokeCallable, type Caller } from './invokeCallable';
import { uploadMedia } from './uploadMedia';

export async function requestFriendship(requester: Caller, { userId }: Caller): Promise<void> {
  await invokeCallable(requester, updateFriendshipContract, { action: 'request', userId });
}

export async function createFriendship(requester: Caller, addressee: Caller): Promise<void> {
  const { userId } = requester;
  await requestFriendship(requester, addressee);
  await invokeCallable(addressee, updateFriendshipContract, { action: 'accept', userId });
}

/** Publishes a synthetic recording. The same `createdAtMs` produces the same audio. */
export async function publishSampleStory(
  author: Caller,
  { title = 'Cover crops', durationMs = 3000, createdAtMs = Date.now() } = {},
) {
  const bytes = buildSampleWav('speech', createdAtMs, durationMs);
  const media = await uploadMedia(author, bytes, 'audio/wav', durationMs);
  const waveform = buildSampleWaveform('speech', createdAtMs, durationMs);
  const input = { title, mediaId: media.id, waveform };
  return invokeCallable(author, publishStoryContract, input, { getNowMs: () => createdAtMs });
}

export async function castVote(voter: Caller, storyId: string, value: VoteValue | null) {
  await invokeCallable(voter, updateStoryContract, { action: 'vote', storyId, value });
}
