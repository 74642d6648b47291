import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
  SIGN_IN_REFUSALS,
} from '@domain/accounts/signIn';
import { MINUTE_MS } from '@domain/time';

import type { FunctionDependencies } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import type { MailMessage } from '../providers/mail/smtpMailer';
import {
  getSignInStateReference,
  hashSignInCode,
  MAX_FAILURES_PER_DAY,
  readSignInState,
  writeSignInState,
} from './signInCodeStore';

const MAX_SENDS_PER_DAY = 10;

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Wildacre code`,
    text: [
      `Your Wildacre code is ${code}.`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      'If you didn’t ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

function storeCode(context: FunctionDependencies, email: string, code: string): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const state = await readSignInState(transaction, context, email);
    const nowMs = context.getNowMs();
    if (state.sendCount >= MAX_SENDS_PER_DAY || state.failureCount >= MAX_FAILURES_PER_DAY) {
      throw new RefusalError(SIGN_IN_REFUSALS.dailyLimit, 'Daily send or failure limit reached');
    }
    if (nowMs - state.sentAtMs < SIGN_IN_CODE_RESEND_INTERVAL_MS) {
      throw new RefusalError(SIGN_IN_REFUSALS.resendInterval, 'Resend interval has not elapsed');
    }
    writeSignInState(transaction, context, email, {
      ...state,
      codeHash: hashSignInCode(context, email, code),
      sentAtMs: nowMs,
      attemptCount: 0,
      sendCount: state.sendCount + 1,
    });
  });
}

/** Never looks up the account, so neither the response nor its timing reveals whether one exists. */
export async function requestSignInCode(
  context: FunctionDependencies,
  { email }: { email: string },
): Promise<null> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await storeCode(context, email, code);
  try {
    await context.mailer.sendMail(buildCodeMessage(email, code));
  } catch (error) {
    // An undelivered code must not start the resend interval or count toward `sendCount`.
    await getSignInStateReference(context, email).update({
      codeHash: null,
      sentAtMs: 0,
      sendCount: FieldValue.increment(-1),
    });
    if (error instanceof RefusalError) throw error;
    logger.error('SMTP delivery of a sign-in code failed', error);
    throw new RefusalError(SIGN_IN_REFUSALS.mailFailure, 'SMTP delivery failed');
  }
  return null;
}
