import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { unitSystemSchema } from '../format/units';
import { badgeCodeSchema } from '../points/badges';
import { defineRefusal } from '../refusal';
import { singleLineTextSchema } from '../text';

/** `users/{userId}`: the public profile. It holds no e-mail address and no coordinates. */
export const userSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  region: z.string(),
  avatarMediaId: z.string().nullable(),
  /** Spendable balance. */
  points: z.number(),
  /** Total ever earned; the leaderboard ranks by it. */
  lifetimePoints: z.number(),
  badges: z.array(z.object({ code: badgeCodeSchema, earnedAtMs: z.number() })),
  speciesCount: z.number(),
  storyCount: z.number(),
  /** Id of the open consultation request. */
  openRequestId: z.string().nullable(),
  createdAtMs: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** `users/{userId}/settings/preferences`. */
export const preferencesSchema = z.object({ unitSystem: unitSystemSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

export const profileSchema = z.object({
  displayName: singleLineTextSchema
    .min(1, 'Enter your name.')
    .max(60, 'Use at most 60 characters.'),
  handle: z
    .string()
    .overwrite(handle => handle.trim().replace(/^@/, '').toLowerCase())
    .min(3, 'Use at least 3 characters.')
    .max(20, 'Use at most 20 characters.')
    .regex(/^[a-z0-9][a-z0-9_]*$/, 'Use letters, numbers and _, starting with a letter or number.'),
  region: singleLineTextSchema
    .min(2, 'Enter your county, state or country.')
    .max(60, 'Use at most 60 characters.'),
});
export type Profile = z.infer<typeof profileSchema>;

export const saveProfileContract = defineContract({
  name: 'saveProfile',
  input: profileSchema,
  output: userSchema,
});

export const setAvatarContract = defineContract({
  name: 'setAvatar',
  input: z.object({ mediaId: idSchema.nullable() }),
  output: z.null(),
});

export const DELETION_CONFIRMATION = 'DELETE';

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  input: z.object({ confirmation: z.literal(DELETION_CONFIRMATION) }),
  output: z.null(),
  timeoutSeconds: 540,
});

export const PROFILE_REFUSALS = {
  handleTaken: defineRefusal(
    'already-exists',
    'handle_taken',
    'That handle is taken. Try another.',
  ),
};
