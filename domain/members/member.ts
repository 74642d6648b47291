import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { defineRefusal } from '../refusal';

/** Includes the owner and pending invitations. */
export const MAX_MEMBER_COUNT = 25;
export const DAILY_INVITATION_LIMIT = 100;

/** `fields/{fieldId}/members/{userId}`. */
export const memberSchema = z.object({
  userId: z.string(),
  role: z.enum(['owner', 'editor']),
  status: z.enum(['invited', 'active']),
  createdAtMs: z.number(),
});
export type Member = z.infer<typeof memberSchema>;

/** `users/{userId}/invitations/{fieldId}`: all that an invitee can read about the field. */
export const invitationSchema = z.object({
  userId: z.string(),
  fieldId: z.string(),
  fieldName: z.string(),
  inviterId: z.string(),
  createdAtMs: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** The owner invites and removes `userId`. The other actions apply to the caller. */
export const updateMembershipContract = defineContract({
  name: 'updateMembership',
  input: z.discriminatedUnion('action', [
    z.object({ action: z.enum(['invite', 'remove']), fieldId: idSchema, userId: idSchema }),
    z.object({ action: z.enum(['accept', 'decline', 'leave']), fieldId: idSchema }),
  ]),
  output: z.null(),
});

export const MEMBER_REFUSALS = {
  invitationNotFound: defineRefusal(
    'not-found',
    'invitation_not_found',
    'This invitation was withdrawn.',
  ),
  ownerCannotLeave: defineRefusal(
    'failed-precondition',
    'owner_cannot_leave',
    'You own this field, so you can’t leave it. You can delete it instead.',
  ),
  memberLimit: defineRefusal(
    'resource-exhausted',
    'member_limit',
    `A field can have at most ${MAX_MEMBER_COUNT} members. Remove someone first.`,
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'invitation_daily_limit',
    `You can send ${DAILY_INVITATION_LIMIT} invitations a day. Try again tomorrow.`,
  ),
};
