import { onSchedule } from 'firebase-functions/v2/scheduler';

import { requestSignInCodeContract, verifySignInCodeContract } from '@domain/accounts/signIn';
import {
  deleteAccountContract,
  saveProfileContract,
  setAvatarContract,
} from '@domain/accounts/user';

import {
  defineAccountCallable,
  defineCallable,
  definePublicCallable,
  type FunctionDefinition,
} from '../core/callable';
import { SMTP_URL_SECRET } from '../providers/mail/smtpMailer';
import { deleteAccount, resumeAccountDeletions } from './deleteAccount';
import { requestSignInCode } from './requestSignInCode';
import { saveProfile } from './saveProfile';
import { setAvatar } from './setAvatar';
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
  defineCallable(setAvatarContract, setAvatar),
  defineAccountCallable(deleteAccountContract, deleteAccount, {
    secrets: [SIGN_IN_CODE_KEY_SECRET],
  }),
  {
    name: 'resumeAccountDeletions',
    create: dependencies =>
      onSchedule(
        {
          schedule: 'every 1 hours',
          timeoutSeconds: deleteAccountContract.timeoutSeconds,
          secrets: [SIGN_IN_CODE_KEY_SECRET],
        },
        () => resumeAccountDeletions(dependencies),
      ),
  },
];
