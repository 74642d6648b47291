import { z } from 'zod';

import { defineRefusal } from '../refusal';

/** `users/{userId}/blockedUsers/{blockedUserId}`. */
export const blockSchema = z.object({ blockedUserId: z.string() });
export type Block = z.infer<typeof blockSchema>;

/** Shared by a deleted account and a block, so that the message does not disclose the block. */
export const USER_UNAVAILABLE_REFUSAL = defineRefusal(
  'not-found',
  'user_unavailable',
  'This person isn’t available.',
);
