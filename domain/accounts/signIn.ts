import { z } from 'zod';

import { defineContract } from '../callable';
import { defineRefusal } from '../refusal';
import { MINUTE_MS, SECOND_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, like you@example.com.'));

export const passwordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

export const requestSignInCodeContract = defineContract({
  name: 'requestSignInCode',
  input: z.object({ email: emailSchema }),
  output: z.null(),
});

export const verifySignInCodeContract = defineContract({
  name: 'verifySignInCode',
  input: z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
    /** Set by password sign-up: becomes the password once `code` confirms the address. */
    password: passwordSchema.nullable(),
  }),
  output: z.object({ customToken: z.string() }),
});

export const SIGN_IN_REFUSALS = {
  wrongCode: defineRefusal(
    'invalid-argument',
    'wrong_code',
    'That code isn’t right. Check the latest e-mail and try again.',
  ),
  expiredCode: defineRefusal(
    'failed-precondition',
    'expired_code',
    'That code has expired. Ask for a new one.',
  ),
  attemptLimit: defineRefusal(
    'resource-exhausted',
    'code_attempt_limit',
    'Too many wrong tries with this code. Ask for a new one.',
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'code_daily_limit',
    'Too many tries for this address today. Use your password, or try again tomorrow.',
  ),
  resendInterval: defineRefusal(
    'resource-exhausted',
    'code_resend_interval',
    'We just sent a code. Wait half a minute before asking for another.',
  ),
  mailFailure: defineRefusal(
    'unavailable',
    'code_mail_failure',
    'We couldn’t send the e-mail. Try again in a moment.',
  ),
};
