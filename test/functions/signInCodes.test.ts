import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import {
  requestSignInCodeContract,
  SIGN_IN_REFUSALS,
  verifySignInCodeContract,
} from '@domain/accounts/signIn';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { getSignInStateReference } from '@functions/accounts/signInCodeStore';

import { readSignInCode } from '../support/fakeServices';
import { expectRefusal } from '../support/refusals';
import { createTestUser, createUniqueName } from '../support/testUsers';

const START_MS = Date.parse('2027-03-01T08:00:00Z');
const dependencies = createDevDependencies();

let email: string;
let nowMs: number;

beforeEach(() => {
  email = `${createUniqueName()}@wildacre.example`;
  nowMs = START_MS;
});

async function requestCode(): Promise<string> {
  await invokeCallable(null, requestSignInCodeContract, { email }, { getNowMs: () => nowMs });
  return readSignInCode(email);
}

function verifyCode(code: string) {
  const input = { email, code, password: null };
  return invokeCallable(null, verifySignInCodeContract, input, { getNowMs: () => nowMs });
}

async function submitWrongCodes(correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expectRefusal(verifyCode(wrongCode), SIGN_IN_REFUSALS.wrongCode);
  }
}

test('a correct code creates a verified account', async () => {
  await verifyCode(await requestCode());

  expect((await dependencies.auth.getUserByEmail(email)).emailVerified).toBe(true);
});

test('a correct code keeps an existing verified account', async () => {
  const user = await createTestUser();
  email = user.email;

  await verifyCode(await requestCode());

  expect((await dependencies.auth.getUserByEmail(email)).uid).toBe(user.userId);
});

test('a correct code replaces an unverified account', async () => {
  const unverifiedAccount = await dependencies.auth.createUser({
    email,
    password: 'other-password',
  });

  await verifyCode(await requestCode());

  expect((await dependencies.auth.getUserByEmail(email)).uid).not.toBe(unverifiedAccount.uid);
});

test('stores neither the code nor the address', async () => {
  const code = await requestCode();

  const state = (await getSignInStateReference(dependencies, email).get()).data();

  expect(JSON.stringify(state)).not.toMatch(new RegExp(`"${code}"|${email}`));
});

test('refuses a code that was already used', async () => {
  const code = await requestCode();
  await verifyCode(code);

  await expectRefusal(verifyCode(code), SIGN_IN_REFUSALS.expiredCode);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  nowMs += 10 * MINUTE_MS;

  await expectRefusal(verifyCode(code), SIGN_IN_REFUSALS.expiredCode);
});

test('refuses the correct code after 5 wrong attempts', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);

  await expectRefusal(verifyCode(code), SIGN_IN_REFUSALS.attemptLimit);
});

describe('after 10 failures in a day', () => {
  beforeEach(async () => {
    await submitWrongCodes(await requestCode(), 5);
    nowMs += MINUTE_MS;
    await submitWrongCodes(await requestCode(), 5);
    nowMs += MINUTE_MS;
  });

  test('refuses another code', async () => {
    await expectRefusal(requestCode(), SIGN_IN_REFUSALS.dailyLimit);
  });

  test('accepts a code on the next day', async () => {
    nowMs += DAY_MS;

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('customToken');
  });
});

test('refuses the 11th code of a day', async () => {
  await requestCode();
  await getSignInStateReference(dependencies, email).update({ sendCount: 9, sentAtMs: 0 });
  await requestCode();
  nowMs += MINUTE_MS;

  await expectRefusal(requestCode(), SIGN_IN_REFUSALS.dailyLimit);
});

test('refuses a resend within 30 seconds', async () => {
  await requestCode();

  await expectRefusal(requestCode(), SIGN_IN_REFUSALS.resendInterval);
});

test('a failed delivery allows an immediate resend', async () => {
  const mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };
  await expectRefusal(
    invokeCallable(null, requestSignInCodeContract, { email }, { mailer, getNowMs: () => nowMs }),
    SIGN_IN_REFUSALS.mailFailure,
  );

  await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
});
