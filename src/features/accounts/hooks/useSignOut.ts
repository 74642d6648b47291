import { signOut } from 'firebase/auth';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useBackend, useDependencies } from '@/hooks/useDependencies';

import { signOutIfDeleted } from '../services/deleteAccount';

export function useSignOut(): () => void {
  const { auth } = useBackend();
  return () => void signOut(auth).catch(showErrorToast);
}

/** A missing profile means a new account, or one that another device deleted. */
export function useSignOutIfDeleted(isProfileMissing: boolean) {
  const dependencies = useDependencies();
  const { userId } = useAccount();
  useEffect(() => {
    if (!isProfileMissing) return;
    signOutIfDeleted(dependencies, userId).catch(dependencies.device.crashReporter.captureError);
  }, [dependencies, userId, isProfileMissing]);
}
