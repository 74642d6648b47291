import { useMutation } from '@tanstack/react-query';

import { ActionButton, ScreenLayout, ScreenScroll, showToast } from '@/components/ui';
import { useBackend } from '@/hooks/useDependencies';

import { NewPasswordForm } from '../components/NewPasswordForm';
import { usePendingPasswordReset } from '../hooks/usePendingPasswordReset';
import { changePassword } from '../services/signIn';

export function NewPasswordScreen() {
  const backend = useBackend();
  const { setIsResetPending } = usePendingPasswordReset();
  const passwordChange = useMutation({
    mutationFn: (password: string) => changePassword(backend, password),
    onSuccess() {
      showToast('Your password is saved.');
      setIsResetPending(false);
    },
  });

  return (
    <ScreenLayout title="Welcome back" isRoot>
      <ScreenScroll>
        <NewPasswordForm
          message="You’re signed in. Use this password next time."
          submitLabel="Save password"
          submission={passwordChange}
        />
        <ActionButton
          label="Not now"
          variant="text"
          size="compact"
          onPress={() => setIsResetPending(false)}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
