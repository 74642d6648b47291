import { useState } from 'react';

import { PasswordResetContext } from '@/features/accounts/hooks/usePendingPasswordReset';
import { useSession } from '@/features/accounts/hooks/useSession';
import { AccountContext } from '@/hooks/useAccount';
import { SignInNavigator } from '@/navigation/AccountNavigators';

import { NavigationShell } from './NavigationShell';
import { QueryProvider } from './QueryProvider';
import { SignedInApp } from './SignedInApp';
import { StartupPage } from './StartupPage';

/** Renders the sign-in flow or the app. Each account gets a query client of its own. */
export function SessionSwitch() {
  const account = useSession();
  const [isResetPending, setIsResetPending] = useState(false);

  if (account === undefined) return <StartupPage />;
  return (
    <PasswordResetContext value={{ isResetPending, setIsResetPending }}>
      <QueryProvider key={account?.userId} userId={account?.userId ?? null}>
        {account ? (
          <AccountContext value={account}>
            <SignedInApp />
          </AccountContext>
        ) : (
          <NavigationShell>
            <SignInNavigator />
          </NavigationShell>
        )}
      </QueryProvider>
    </PasswordResetContext>
  );
}
