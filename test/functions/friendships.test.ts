import { createFriendship, requestFriendship } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { USER_UNAVAILABLE_REFUSAL } from '@domain/community/block';
import {
  FRIENDSHIP_REFUSALS,
  friendshipSchema,
  getFriendshipId,
  updateFriendshipContract,
} from '@domain/community/friendship';
import { deleteUserRelations } from '@functions/community/deleteUserRelations';
import { parseDocuments } from '@functions/core/documents';

import { setQuotaUsage } from '../support/dailyQuotas';
import { expectRefusal } from '../support/refusals';
import { blockUser } from '../support/testBlocks';
import { createTestUser, type TestUser } from '../support/testUsers';

const dependencies = createDevDependencies();
const { firestore } = dependencies;
let requester: TestUser;
let addressee: TestUser;

async function listFriendshipStatuses({ userId }: TestUser): Promise<string[]> {
  const query = firestore.collection('friendships').where('userIds', 'array-contains', userId);
  return parseDocuments(friendshipSchema, await query.get()).map(({ status }) => status);
}

function sendAction(caller: TestUser, action: 'accept' | 'remove', { userId }: TestUser) {
  return invokeCallable(caller, updateFriendshipContract, { action, userId });
}

async function storeFriendships({ userId }: TestUser, friendshipCount: number): Promise<void> {
  const batch = firestore.batch();
  for (let index = 0; index < friendshipCount; index++) {
    const friendId = `friend${index}`;
    batch.create(firestore.doc(`friendships/${getFriendshipId(userId, friendId)}`), {
      userIds: [userId, friendId],
    });
  }
  await batch.commit();
}

beforeEach(async () => {
  [requester, addressee] = await Promise.all([createTestUser(), createTestUser()]);
});

test('a repeated request is idempotent', async () => {
  await requestFriendship(requester, addressee);
  await requestFriendship(requester, addressee);

  expect(await listFriendshipStatuses(addressee)).toEqual(['pending']);
});

test('two concurrent mutual requests become one friendship', async () => {
  await Promise.all([
    requestFriendship(requester, addressee),
    requestFriendship(addressee, requester),
  ]);

  expect(await listFriendshipStatuses(requester)).toEqual(['accepted']);
});

test('the requester cannot accept their own request', async () => {
  await requestFriendship(requester, addressee);

  await expectRefusal(
    sendAction(requester, 'accept', addressee),
    FRIENDSHIP_REFUSALS.requestNotFound,
  );
});

test('removal ends the friendship for both users', async () => {
  await createFriendship(requester, addressee);

  await sendAction(addressee, 'remove', requester);

  expect(await listFriendshipStatuses(requester)).toEqual([]);
});

test('refuses a request to oneself', async () => {
  await expectRefusal(requestFriendship(requester, requester), USER_UNAVAILABLE_REFUSAL);
});

test('refuses a request to a user who does not exist', async () => {
  await expectRefusal(requestFriendship(requester, { userId: 'absent' }), USER_UNAVAILABLE_REFUSAL);
});

test('refuses a request from a blocked user', async () => {
  await blockUser(addressee, requester);

  await expectRefusal(requestFriendship(requester, addressee), USER_UNAVAILABLE_REFUSAL);
});

test('an addressee whom the requester has since blocked cannot accept', async () => {
  await requestFriendship(requester, addressee);
  await blockUser(requester, addressee);

  await expectRefusal(sendAction(addressee, 'accept', requester), USER_UNAVAILABLE_REFUSAL);
});

test('refuses request 101 of a day', async () => {
  await setQuotaUsage(requester, 'friendRequests', 99);
  await requestFriendship(requester, await createTestUser());

  await expectRefusal(requestFriendship(requester, addressee), FRIENDSHIP_REFUSALS.dailyLimit);
});

describe('a user with 500 friendships', () => {
  const { friendshipLimit } = FRIENDSHIP_REFUSALS;
  let userAtLimit: TestUser;
  let lastAddressee: TestUser;

  beforeAll(async () => {
    [userAtLimit, lastAddressee] = await Promise.all([createTestUser(), createTestUser()]);
    await storeFriendships(userAtLimit, 499);
    await requestFriendship(userAtLimit, lastAddressee);
  });

  // The emulator scans the whole collection for each query, also in other test files.
  afterAll(() => deleteUserRelations(dependencies, userAtLimit.userId));

  test('cannot send a request', async () => {
    await expectRefusal(requestFriendship(userAtLimit, addressee), friendshipLimit);
  });

  test('cannot receive a request', async () => {
    await expectRefusal(requestFriendship(requester, userAtLimit), friendshipLimit);
  });

  test('can retry a request that is already stored', async () => {
    await expect(requestFriendship(userAtLimit, lastAddressee)).resolves.toBeUndefined();
  });
});

describe('deleteUserRelations', () => {
  test('deletes the friendships of the user', async () => {
    await createFriendship(requester, addressee);

    await deleteUserRelations(dependencies, requester.userId);

    expect(await listFriendshipStatuses(addressee)).toEqual([]);
  });

  test('deletes the user from the block lists of others', async () => {
    await blockUser(addressee, requester);

    await deleteUserRelations(dependencies, requester.userId);

    const blocks = await firestore.collection(`users/${addressee.userId}/blockedUsers`).get();
    expect(blocks.size).toBe(0);
  });
});
