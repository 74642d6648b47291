import { ScreenLayout, ScreenScroll } from '@/components/ui';
import type { SignInScreenProps } from '@/navigation/types';

import { CodeForm } from '../components/CodeForm';
import { usePendingPasswordReset } from '../hooks/usePendingPasswordReset';

export function CodeScreen({ route }: SignInScreenProps<'Code'>) {
  const { email, password, isPasswordReset } = route.params;
  const { setIsResetPending } = usePendingPasswordReset();

  return (
    <ScreenLayout title="Enter your code">
      <ScreenScroll>
        <CodeForm
          email={email}
          password={password}
          onSubmit={() => setIsResetPending(isPasswordReset)}
          onError={() => setIsResetPending(false)}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
