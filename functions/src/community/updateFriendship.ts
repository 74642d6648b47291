import type { DocumentReference } from 'firebase-admin/firestore';

import type { CallableInput } from '@domain/callable';
import {
  DAILY_FRIEND_REQUEST_LIMIT,
  FRIENDSHIP_REFUSALS,
  friendshipSchema,
  getFriendshipId,
  MAX_FRIENDSHIP_COUNT,
  type Friendship,
  type updateFriendshipContract,
} from '@domain/community/friendship';

import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { requireContactableUser } from './requireContactableUser';

const FRIEND_REQUEST_QUOTA: DailyQuota = {
  name: 'friendRequests',
  limit: DAILY_FRIEND_REQUEST_LIMIT,
  refusal: FRIENDSHIP_REFUSALS.dailyLimit,
};

function getFriendshipReference(context: AccountContext, otherUserId: string): DocumentReference {
  return context.firestore.doc(`friendships/${getFriendshipId(context.userId, otherUserId)}`);
}

async function requireFriendshipCapacity(context: AccountContext, userId: string): Promise<void> {
  const query = context.firestore
    .collection('friendships')
    .where('userIds', 'array-contains', userId);
  if ((await query.count().get()).data().count >= MAX_FRIENDSHIP_COUNT) {
    const message = `User ${userId} has ${MAX_FRIENDSHIP_COUNT} friendships`;
    throw new RefusalError(FRIENDSHIP_REFUSALS.friendshipLimit, message);
  }
}

/** Creates a pending friendship, or accepts the one that `addresseeId` has already requested. */
async function requestFriendship(context: AccountContext, addresseeId: string): Promise<void> {
  const userIds = [context.userId, addresseeId];
  await requireContactableUser(context, addresseeId);

  const reference = getFriendshipReference(context, addresseeId);
  await context.firestore.runTransaction(async transaction => {
    const friendship = parseDocument(friendshipSchema, await transaction.get(reference));
    if (!friendship) {
      await Promise.all(userIds.map(userId => requireFriendshipCapacity(context, userId)));
      transaction.create(reference, {
        userIds,
        requesterId: context.userId,
        addresseeId,
        status: 'pending',
        createdAtMs: context.getNowMs(),
      } satisfies Friendship);
    } else if (friendship.addresseeId === context.userId) {
      transaction.update(reference, { status: 'accepted' });
    }
  });
}

function acceptFriendship(context: AccountContext, requesterId: string): Promise<void> {
  const reference = getFriendshipReference(context, requesterId);
  return context.firestore.runTransaction(async transaction => {
    const friendship = parseDocument(friendshipSchema, await transaction.get(reference));
    if (friendship?.addresseeId !== context.userId) {
      const message = `User ${requesterId} has no request to the caller`;
      throw new RefusalError(FRIENDSHIP_REFUSALS.requestNotFound, message);
    }
    // The requester may have blocked the caller since sending the request.
    await requireContactableUser(context, requesterId);
    transaction.update(reference, { status: 'accepted' });
  });
}

export async function updateFriendship(
  context: AccountContext,
  { action, userId }: CallableInput<typeof updateFriendshipContract>,
): Promise<null> {
  switch (action) {
    case 'request':
      await runWithinDailyQuota(context, FRIEND_REQUEST_QUOTA, () =>
        requestFriendship(context, userId),
      );
      break;
    case 'accept':
      await acceptFriendship(context, userId);
      break;
    case 'remove':
      await getFriendshipReference(context, userId).delete();
      break;
  }
  return null;
}
