import { signInWithCustomToken, signInWithEmailAndPassword, updatePassword } from 'firebase/auth';

import type { Backend } from '@/api/backend';
import { callFunction, requireConnection } from '@/api/callFunction';
import { getErrorCode, isRefusal, UserFacingError } from '@/api/errors';
import {
  requestSignInCodeContract,
  SIGN_IN_REFUSALS,
  verifySignInCodeContract,
} from '@domain/accounts/signIn';
import type { CallableInput } from '@domain/callable';

// One message for all three codes, so that it does not reveal whether the address has an account.
const WRONG_CREDENTIALS_MESSAGE = 'That e-mail and password don’t match. Try again, or use a code.';

const USER_MESSAGE_BY_AUTH_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or sign in with a code.',
  'auth/user-disabled': 'This account has been suspended.',
  'auth/requires-recent-login': 'That took too long. Ask for a new code to set your password.',
};

function rethrowAuthError(error: unknown): never {
  const code = getErrorCode(error) ?? '';
  const userMessage = USER_MESSAGE_BY_AUTH_CODE[code];
  throw userMessage ? new UserFacingError(userMessage, `Firebase Auth failed: ${code}`) : error;
}

/** Requests a code. A `resendInterval` refusal is ignored, because the previous code is valid. */
export async function ensureSignInCode(backend: Backend, email: string): Promise<void> {
  try {
    await callFunction(backend, requestSignInCodeContract, { email });
  } catch (error) {
    if (!isRefusal(error, SIGN_IN_REFUSALS.resendInterval)) throw error;
  }
}

export async function signInWithCode(
  backend: Backend,
  input: CallableInput<typeof verifySignInCodeContract>,
): Promise<void> {
  const { customToken } = await callFunction(backend, verifySignInCodeContract, input);
  await signInWithCustomToken(backend.auth, customToken).catch(rethrowAuthError);
}

export async function signInWithPassword(
  { auth }: Backend,
  email: string,
  password: string,
): Promise<void> {
  requireConnection('signInWithPassword');
  const { user } = await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
  if (!user.emailVerified) {
    throw new UserFacingError(
      'This address isn’t confirmed yet. Choose “I’m new here” to confirm it.',
      'user.emailVerified is false',
    );
  }
}

export async function changePassword({ auth }: Backend, password: string): Promise<void> {
  requireConnection('changePassword');
  if (!auth.currentUser) throw new Error('changePassword requires auth.currentUser');
  await updatePassword(auth.currentUser, password).catch(rethrowAuthError);
}
