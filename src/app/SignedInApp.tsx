import { useEffect } from 'react';

import { ActionButton, QueryBoundary } from '@/components/ui';
import { usePendingPasswordReset } from '@/features/accounts/hooks/usePendingPasswordReset';
import { useSignOut, useSignOutIfDeleted } from '@/features/accounts/hooks/useSignOut';
import { useAccount } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDependencies';
import { CurrentUserContext, useUser } from '@/hooks/useUser';
import { AccountSetupNavigator } from '@/navigation/AccountNavigators';
import { MainNavigator } from '@/navigation/MainNavigator';

import { NavigationShell } from './NavigationShell';
import { StartupPage } from './StartupPage';
import { UserProviders } from './UserProviders';

/** Loads the profile, completes any remaining account step, and then renders the main app. */
export function SignedInApp() {
  const { splashScreen } = useDevice();
  const { isResetPending } = usePendingPasswordReset();
  const userQuery = useUser(useAccount().userId);
  const signOut = useSignOut();
  const user = userQuery.data;

  useSignOutIfDeleted(user === null);
  useEffect(() => splashScreen.hide(), [splashScreen]);

  if (userQuery.isLoading) return <StartupPage />;
  if (user === undefined) {
    return (
      <StartupPage>
        <QueryBoundary
          query={userQuery}
          skeleton={null}
          offlineMessage="Your profile isn’t on this phone yet. Wildacre will open when you reconnect."
        >
          {() => null}
        </QueryBoundary>
        <ActionButton label="Sign out" variant="text" onPress={signOut} />
      </StartupPage>
    );
  }
  if (isResetPending || user === null) {
    return (
      <NavigationShell>
        <AccountSetupNavigator step={isResetPending ? 'password' : 'profile'} />
      </NavigationShell>
    );
  }
  return (
    <CurrentUserContext value={user}>
      <UserProviders>
        <NavigationShell>
          <MainNavigator />
        </NavigationShell>
      </UserProviders>
    </CurrentUserContext>
  );
}
