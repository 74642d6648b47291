import { onAuthStateChanged, type User } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { accountSchema, type Account } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import type { KeyValueStorage } from '@/platform/storage';

const ACCOUNT_STORAGE_KEY = 'session/account';

/** An account without a verified address counts as signed out, because the rules deny it everything. */
function toAccount(user: User | null): Account | null {
  return user?.emailVerified && user.email ? { userId: user.uid, email: user.email } : null;
}

async function readStoredAccount(storage: KeyValueStorage): Promise<Account | undefined> {
  const json = await storage.getItem(ACCOUNT_STORAGE_KEY);
  return json === null ? undefined : accountSchema.parse(JSON.parse(json));
}

function writeStoredAccount(storage: KeyValueStorage, account: Account | null): Promise<void> {
  return account
    ? storage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account))
    : storage.removeItem(ACCOUNT_STORAGE_KEY);
}

/** Returns the signed-in account, null when signed out, or undefined until that is known. */
export function useSession(): Account | null | undefined {
  const { backend, device } = useDependencies();
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    const { crashReporter, storage } = device;
    // Firebase Auth contacts its server before it reports the restored user, which takes up to a
    // minute on a weak signal. The stored account opens the app in the meantime.
    readStoredAccount(storage)
      .then(storedAccount =>
        setAccount(current => (current === undefined ? storedAccount : current)),
      )
      .catch(crashReporter.captureError);

    return onAuthStateChanged(backend.auth, user => {
      setAccount(toAccount(user));
      writeStoredAccount(storage, toAccount(user)).catch(crashReporter.captureError);
    });
  }, [backend, device]);

  return account;
}
