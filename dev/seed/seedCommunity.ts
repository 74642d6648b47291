import { HOUR_MS, SECOND_MS } from '@domain/time';

import {
  castVote,
  createFriendship,
  publishSampleStory,
  requestFriendship,
} from '../functions/community';
import { addEditor, inviteEditor } from '../functions/memberships';
import { SEED_FIELDS } from './sampleFields';
import { SEED_USERS } from './seedUsers';

const { ana, david, eli, grace, jonas, lena, maya, ruth, tom, wanjiru } = SEED_USERS;

const STORIES = [
  { author: ruth, title: 'Cover crops saved my topsoil this spring', ageHours: 3, votes: [9, 1] },
  { author: wanjiru, title: 'Our hedgerow brought the bees back', ageHours: 20, votes: [8, 0] },
  {
    author: tom,
    title: 'What thirty feet of prairie did for my creek',
    ageHours: 54,
    votes: [6, 1],
  },
  { author: maya, title: 'The first monarchs on our milkweed', ageHours: 100, votes: [5, 0] },
  { author: ana, title: 'Why I let sheep mow the vineyard', ageHours: 170, votes: [4, 2] },
  {
    author: grace,
    title: 'Three winters of cutting buckthorn, and what came up underneath it',
    ageHours: 290,
    votes: [3, 0],
  },
] as const;

async function seedStory(
  { author, title, ageHours, votes }: (typeof STORIES)[number],
  index: number,
) {
  // The milliseconds select the landscape, so adding `index` gives each story a different one.
  const createdAtMs = (Math.floor(Date.now() / HOUR_MS) - ageHours) * HOUR_MS + index;
  const durationMs = (52 - index * 5) * SECOND_MS;
  const { story } = await publishSampleStory(author, { title, durationMs, createdAtMs });

  const [upvoteCount, downvoteCount] = votes;
  const voters = Object.values(SEED_USERS)
    .filter(user => user !== maya)
    .slice(0, upvoteCount + downvoteCount);
  await Promise.all(
    voters.map((voter, voterIndex) => castVote(voter, story.id, voterIndex < upvoteCount ? 1 : -1)),
  );
}

// The steps share documents, and the emulator fails transactions that wait long for a lock.
export async function seedCommunity(): Promise<void> {
  await addEditor(tom, SEED_FIELDS.homeEighty.id, maya);
  await addEditor(maya, SEED_FIELDS.blueRidge.id, ruth);
  await inviteEditor(ruth, SEED_FIELDS.oakRidge.id, maya);
  for (const friend of [ruth, tom, david, lena, eli]) await createFriendship(friend, maya);
  for (const friend of [ana, grace]) await createFriendship(friend, ruth);
  for (const requester of [ana, jonas]) await requestFriendship(requester, maya);
  await requestFriendship(maya, wanjiru);
  for (const [index, story] of STORIES.entries()) await seedStory(story, index);
}
