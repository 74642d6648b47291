import { ActionButton, ScreenLayout, ScreenScroll } from '@/components/ui';
import { useSignOut } from '@/features/accounts/hooks/useSignOut';
import { useConfirm } from '@/hooks/useConfirm';

export function OwnProfileScreen() {
  const confirm = useConfirm();
  const signOut = useSignOut();

  function handleSignOut() {
    confirm({
      title: 'Sign out?',
      message: 'Your fields and journal stay in your account.',
      confirmLabel: 'Sign out',
      onConfirm: signOut,
    });
  }

  return (
    <ScreenLayout title="Profile" isRoot>
      <ScreenScroll>
        <ActionButton label="Sign out" variant="outline" onPress={handleSignOut} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
