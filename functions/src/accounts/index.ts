import { requestSignInCodeContract, verifySignInCodeContract } from '@domain/accounts/signIn';
import { saveProfileContract } from '@domain/accounts/user';

import {
  defineAccountCallable,
  definePublicCallable,
  type FunctionDefinition,
} from '../core/callable';
import { SMTP_URL_SECRET } from '../providers/mail/smtpMailer';
import { requestSignInCode } from './requestSignInCode';
import { saveProfile } from './saveProfile';
import { SIGN_IN_CODE_KEY_SECRET } from './signInCodeStore';
import { verifySignInCode } from './verifySignInCode';

export const ACCOUNT_FUNCTIONS: FunctionDefinition[] = [
  definePublicCallable(requestSignInCodeContract, requestSignInCode, {
    secrets: [SIGN_IN_CODE_KEY_SECRET, SMTP_URL_SECRET],
  }),
  definePublicCallable(verifySignInCodeContract, verifySignInCode, {
    secrets: [SIGN_IN_CODE_KEY_SECRET],
  }),
  defineAccountCallable(saveProfileContract, saveProfile),
];
