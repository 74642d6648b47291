import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { defineRefusal } from '../refusal';

/** Per user, including pending requests in both directions. */
export const MAX_FRIENDSHIP_COUNT = 500;
export const DAILY_FRIEND_REQUEST_LIMIT = 100;

/** `friendships/{friendshipId}`. */
export const friendshipSchema = z.object({
  /** The requester and the addressee. The rules grant read access by this array. */
  userIds: z.array(z.string()),
  requesterId: z.string(),
  addresseeId: z.string(),
  status: z.enum(['pending', 'accepted']),
  createdAtMs: z.number(),
});
export type Friendship = z.infer<typeof friendshipSchema>;

const RELATIONS = ['friend', 'incoming', 'outgoing'] as const;

/** How another user relates to the viewer. */
export type Relation = (typeof RELATIONS)[number];
export type UserIdsByRelation = Record<Relation, string[]>;

/** The id is symmetric in its arguments, so two mutual requests address one document. */
export function getFriendshipId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join(':');
}

function getRelation({ status, requesterId }: Friendship, viewerId: string): Relation {
  if (status === 'accepted') return 'friend';
  return requesterId === viewerId ? 'outgoing' : 'incoming';
}

/** Groups the ids of the other users in `friendships` by their relation to `viewerId`. */
export function groupUserIdsByRelation(
  friendships: readonly Friendship[],
  viewerId: string,
): UserIdsByRelation {
  const userIds: UserIdsByRelation = { friend: [], incoming: [], outgoing: [] };
  for (const friendship of friendships) {
    const { requesterId, addresseeId } = friendship;
    const otherUserId = requesterId === viewerId ? addresseeId : requesterId;
    userIds[getRelation(friendship, viewerId)].push(otherUserId);
  }
  return userIds;
}

export function findRelation(relations: UserIdsByRelation, userId: string): Relation | null {
  return RELATIONS.find(relation => relations[relation].includes(userId)) ?? null;
}

/** `remove` also declines an incoming request and cancels an outgoing one. */
export const updateFriendshipContract = defineContract({
  name: 'updateFriendship',
  input: z.object({ action: z.enum(['request', 'accept', 'remove']), userId: idSchema }),
  output: z.null(),
});

export const FRIENDSHIP_REFUSALS = {
  requestNotFound: defineRefusal(
    'not-found',
    'friend_request_not_found',
    'This friend request was withdrawn.',
  ),
  friendshipLimit: defineRefusal(
    'resource-exhausted',
    'friendship_limit',
    `One of you has reached the limit of ${MAX_FRIENDSHIP_COUNT} friends and requests.`,
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'friend_request_daily_limit',
    `You can send ${DAILY_FRIEND_REQUEST_LIMIT} friend requests a day. Try again tomorrow.`,
  ),
};
