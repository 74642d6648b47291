import { useMutation } from '@tanstack/react-query';

import { ScreenLayout, ScreenScroll, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import type { RootStackScreenProps } from '@/navigation/types';

import { CodeForm } from '../components/CodeForm';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { ensureSignInCode } from '../services/signIn';

/** A mailed code confirms the change, so it also works for an account that has no password yet. */
export function ChangePasswordScreen({ navigation }: RootStackScreenProps<'ChangePassword'>) {
  const backend = useBackend();
  const { email } = useAccount();
  const codeRequest = useMutation({
    mutationFn: (_password: string) => ensureSignInCode(backend, email),
  });

  function handleSignedIn() {
    showToast('Your password is saved.');
    navigation.goBack();
  }

  return (
    <ScreenLayout title="Password">
      <ScreenScroll>
        {codeRequest.isSuccess ? (
          <CodeForm email={email} password={codeRequest.variables} onSignedIn={handleSignedIn} />
        ) : (
          <NewPasswordForm
            message="We’ll e-mail you a code to confirm that it’s you."
            submitLabel="Send me a code"
            submission={codeRequest}
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
