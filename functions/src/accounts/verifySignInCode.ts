import type { Auth } from 'firebase-admin/auth';

import {
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_REFUSALS,
  type verifySignInCodeContract,
} from '@domain/accounts/signIn';
import type { CallableInput } from '@domain/callable';
import type { Refusal } from '@domain/refusal';

import type { FunctionDependencies } from '../core/context';
import { areHashesEqual } from '../core/hash';
import { RefusalError } from '../core/RefusalError';
import {
  hashSignInCode,
  MAX_FAILURES_PER_DAY,
  readSignInState,
  writeSignInState,
} from './signInCodeStore';

const MAX_ATTEMPTS_PER_CODE = 5;

// Returns the refusal instead of throwing it, because a throw would roll back the failure count.
function consumeCode(
  context: FunctionDependencies,
  email: string,
  code: string,
): Promise<Refusal | null> {
  return context.firestore.runTransaction(async transaction => {
    const state = await readSignInState(transaction, context, email);
    const isExpired = context.getNowMs() - state.sentAtMs >= SIGN_IN_CODE_LIFETIME_MS;
    if (state.failureCount >= MAX_FAILURES_PER_DAY) return SIGN_IN_REFUSALS.dailyLimit;
    if (state.codeHash === null || isExpired) return SIGN_IN_REFUSALS.expiredCode;
    if (state.attemptCount >= MAX_ATTEMPTS_PER_CODE) return SIGN_IN_REFUSALS.attemptLimit;

    if (areHashesEqual(hashSignInCode(context, email, code), state.codeHash)) {
      writeSignInState(transaction, context, email, { ...state, codeHash: null, sentAtMs: 0 });
      return null;
    }
    writeSignInState(transaction, context, email, {
      ...state,
      attemptCount: state.attemptCount + 1,
      failureCount: state.failureCount + 1,
    });
    return SIGN_IN_REFUSALS.wrongCode;
  });
}

async function findOrCreateVerifiedAccount(auth: Auth, email: string): Promise<string> {
  const [account] = (await auth.getUsers([{ email }])).users;
  if (account?.emailVerified) return account.uid;

  // Anyone can register an address through the Auth API. Replacing the account discards the
  // password and the sessions of whoever did.
  if (account) await auth.deleteUser(account.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function verifySignInCode(
  context: FunctionDependencies,
  { email, code, password }: CallableInput<typeof verifySignInCodeContract>,
): Promise<{ customToken: string }> {
  const refusal = await consumeCode(context, email, code);
  if (refusal) throw new RefusalError(refusal, `Sign-in code rejected: ${refusal.reason}`);

  const userId = await findOrCreateVerifiedAccount(context.auth, email);
  if (password !== null) await context.auth.updateUser(userId, { password });
  return { customToken: await context.auth.createCustomToken(userId) };
}
