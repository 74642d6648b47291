import { z } from 'zod';

type RefusalStatus =
  | 'already-exists'
  | 'deadline-exceeded'
  | 'failed-precondition'
  | 'invalid-argument'
  | 'not-found'
  | 'permission-denied'
  | 'resource-exhausted'
  | 'unauthenticated'
  | 'unavailable';

/** An expected rejection of a request. The app displays `userMessage` and branches on `reason`. */
export interface Refusal {
  status: RefusalStatus;
  reason: string;
  userMessage: string;
}

export const refusalDetailsSchema = z.object({ reason: z.string(), userMessage: z.string() });

export function defineRefusal(status: RefusalStatus, reason: string, userMessage: string): Refusal {
  return { status, reason, userMessage };
}

export const COMMON_REFUSALS = {
  signInRequired: defineRefusal('unauthenticated', 'sign_in_required', 'Please sign in again.'),
  profileRequired: defineRefusal(
    'failed-precondition',
    'profile_required',
    'Finish setting up your profile first.',
  ),
  invalidInput: defineRefusal(
    'invalid-argument',
    'invalid_input',
    'Some of this information isn’t valid. Check it and try again.',
  ),
  notConfigured: defineRefusal(
    'failed-precondition',
    'not_configured',
    'This feature hasn’t been set up on the server yet.',
  ),
};
