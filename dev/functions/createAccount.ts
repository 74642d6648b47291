import { saveProfileContract, type Profile } from '@domain/accounts/user';

import { createDevDependencies } from './createDevDependencies';
import { invokeCallable } from './invokeCallable';

export interface AccountDefinition extends Profile {
  userId: string;
  email: string;
}

/** Creates a verified account and its profile. */
export async function createAccount(account: AccountDefinition, password: string): Promise<void> {
  const { userId, email } = account;
  await createDevDependencies().auth.createUser({
    uid: userId,
    email,
    password,
    emailVerified: true,
  });
  await invokeCallable(account, saveProfileContract, account);
}
