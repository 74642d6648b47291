import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { DAY_MS, getUtcDay } from '@domain/time';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { computeHmac } from '../core/hash';
import { parseSettings } from '../core/settings';

export const SIGN_IN_CODE_KEY_SECRET = defineSecret('SIGN_IN_CODE_KEY');
export const MAX_FAILURES_PER_DAY = 10;

const settingsSchema = z.object({ SIGN_IN_CODE_KEY: z.string().min(32) });

/** `signInCodes/{keyed hash of the address}`. `sendCount` and `failureCount` cover `utcDay`. */
const signInStateSchema = z.object({
  codeHash: z.string().nullable(),
  sentAtMs: z.number(),
  attemptCount: z.number(),
  utcDay: z.string(),
  sendCount: z.number(),
  failureCount: z.number(),
});
type SignInState = z.infer<typeof signInStateSchema>;

function computeKeyedHash(context: FunctionDependencies, message: string): string {
  const { SIGN_IN_CODE_KEY } = parseSettings(settingsSchema, context.getEnvironment());
  return computeHmac(SIGN_IN_CODE_KEY, message);
}

export function hashSignInCode(context: FunctionDependencies, email: string, code: string): string {
  return computeKeyedHash(context, `code:${email}:${code}`);
}

export function getSignInStateReference(
  context: FunctionDependencies,
  email: string,
): DocumentReference {
  return context.firestore.doc(`signInCodes/${computeKeyedHash(context, `email:${email}`)}`);
}

/** Reads the state of `email`, with the daily counters reset when the UTC day has changed. */
export async function readSignInState(
  transaction: Transaction,
  context: FunctionDependencies,
  email: string,
): Promise<SignInState> {
  const snapshot = await transaction.get(getSignInStateReference(context, email));
  const state = parseDocument(signInStateSchema, snapshot);
  const utcDay = getUtcDay(context.getNowMs());
  if (state?.utcDay === utcDay) return state;
  return {
    codeHash: null,
    sentAtMs: 0,
    attemptCount: 0,
    ...state,
    utcDay,
    sendCount: 0,
    failureCount: 0,
  };
}

export function writeSignInState(
  transaction: Transaction,
  context: FunctionDependencies,
  email: string,
  state: SignInState,
): void {
  const expiresAt = Timestamp.fromMillis(context.getNowMs() + DAY_MS);
  transaction.set(getSignInStateReference(context, email), { ...state, expiresAt });
}
