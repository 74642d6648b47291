import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { fetchTopUsers } from '@/features/community/services/leaderboard';
import { fetchUsers, searchUsers } from '@/features/community/services/users';
import { fetchStoryPage } from '@/features/stories/services/storyPages';
import { readDevAddresses } from '@dev/addresses';
import { createEmptyProject } from '@dev/functions/createEmptyProject';
import { buildSearchTerms, toSearchTerm } from '@domain/accounts/searchTerms';

import { buildStory, buildUser } from '../fixtures/community';

const VIEWER_ID = 'viewer';
const GROWERS = Array.from({ length: 51 }, (_, index) =>
  buildUser({ id: `grower${index}`, lifetimePoints: index }),
);
const USERS = [
  ...GROWERS,
  buildUser({ id: 'grower' }),
  buildUser({ id: 'vineyard', displayName: 'Zoë Núñez' }),
];

const { host, ports } = readDevAddresses();
const { projectId, firestore: serverFirestore } = createEmptyProject();
const firestore = getFirestore(initializeApp({ projectId }));
connectFirestoreEmulator(firestore, host, ports.firestore, {
  mockUserToken: { sub: VIEWER_ID, email_verified: true },
});

const getIds = (documents: { id: string }[]) => documents.map(({ id }) => id);

beforeAll(async () => {
  const batch = serverFirestore.batch();
  const storeDocument = (path: string, data: object) => batch.set(serverFirestore.doc(path), data);
  for (const user of USERS) {
    storeDocument(`users/${user.id}`, { ...user, searchTerms: buildSearchTerms(user) });
  }
  for (const id of 'abcdefghijk')
    storeDocument(`stories/${id}`, buildStory({ id, userId: 'grower' }));
  storeDocument(`storyVotes/k:${VIEWER_ID}`, { storyId: 'k', userId: VIEWER_ID, value: -1 });
  storeDocument('storyVotes/j:grower', { storyId: 'j', userId: 'grower', value: 1 });
  await batch.commit();
});

afterAll(() => deleteApp(firestore.app));

describe('searchUsers', () => {
  test.each([' @VINEYARD', 'viney', 'ZOE  nunez', 'nuñ'])('finds Zoë Núñez by %j', async text => {
    expect(getIds(await searchUsers(firestore, toSearchTerm(text)))).toEqual(['vineyard']);
  });

  test('orders the exact handle first, and the other matches by points', async () => {
    const userIds = getIds(await searchUsers(firestore, 'grower'));

    expect(userIds.slice(0, 3)).toEqual(['grower', 'grower50', 'grower49']);
  });

  test('returns at most 20 prefix matches', async () => {
    expect(await searchUsers(firestore, 'grow')).toHaveLength(20);
  });
});

test('fetchUsers returns more users than one "in" filter accepts', async () => {
  expect(await fetchUsers(firestore, getIds(GROWERS))).toHaveLength(51);
});

test('fetchTopUsers returns the 50 users with the most points', async () => {
  const expectedIds = getIds(GROWERS.slice(-50).reverse());

  expect(getIds(await fetchTopUsers(firestore))).toEqual(expectedIds);
});

describe('fetchStoryPage', () => {
  const request = { viewerId: VIEWER_ID, authorId: null, cursor: null };

  test('continues by id among stories with equal createdAtMs', async () => {
    const { nextCursor } = await fetchStoryPage(firestore, request);

    const secondPage = await fetchStoryPage(firestore, { ...request, cursor: nextCursor });

    expect(secondPage).toMatchObject({ stories: [{ id: 'a' }], nextCursor: null });
  });

  test('sets ownVote only from the votes of the viewer', async () => {
    const { stories } = await fetchStoryPage(firestore, request);

    expect(stories.slice(0, 2)).toMatchObject([
      { id: 'k', ownVote: -1 },
      { id: 'j', ownVote: null },
    ]);
  });
});
