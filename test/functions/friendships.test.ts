import { createFriendship, requestFriendship } from '@dev/functions/community';
import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { USER_UNAVAILABLE_REFUSAL } from '@domain/community/block';
import {
  FRIENDSHIP_REFUSALS,
  friendshipSchema,
  updateFriendshipContract,
} from '@domain/community/friendship';
import { deleteUserRelations } from '@functions/community/deleteUserRelations';
import { parseDocuments } from '@functions/core/documents';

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

beforeEach(async () => {
  [requester, addressee] = await Promise.all([createTestUser(), createTestUser()]);
});

test('a repeated request stays one pending request', async () => {
  await requestFriendship(requester, addressee);
  await requestFriendship(requester, addressee);

  expect(await listFriendshipStatuses(addressee)).toEqual(['pending']);
});

test('two concurrent crossing requests become one friendship', async () => {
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
