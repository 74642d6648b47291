import { signOut } from 'firebase/auth';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui';
import { useBackend } from '@/hooks/useDependencies';

export function useSignOut(): () => void {
  const { auth } = useBackend();
  return () => void signOut(auth).catch(showErrorToast);
}

/** A missing profile means a new account, or one that another device deleted. */
export function useSignOutIfDeleted(isProfileMissing: boolean) {
  const { auth } = useBackend();
  useEffect(() => {
    if (!isProfileMissing) return;
    // The SDK signs out when the account is gone; any other failure must keep the session.
    auth
      .authStateReady()
      .then(() => auth.currentUser?.reload())
      .catch(() => undefined);
  }, [auth, isProfileMissing]);
}
