import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { Card, Divider, SectionHeader, showErrorToast } from '@/components/ui';
import { useSignOut } from '@/features/accounts/hooks/useSignOut';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import { useDevice } from '@/hooks/useDependencies';
import { countUnsyncedItems } from '@/offline/outboxStore';
import { formatCount } from '@domain/format/numbers';

import { SettingRow } from './SettingRow';

function getSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your fields and journal stay safe in your account.';
  return `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced yet. Unsynced work stays on this phone only, until you sign in here again.`;
}

export function AccountSettings() {
  const navigation = useAppNavigation();
  const { userId, email } = useAccount();
  const { storage } = useDevice();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const unsyncedCount = await countUnsyncedItems(storage, userId);
    confirm({
      title: 'Sign out?',
      message: getSignOutMessage(unsyncedCount),
      confirmLabel: 'Sign out',
      isDestructive: unsyncedCount > 0,
      onConfirm: signOut,
    });
  }

  return (
    <>
      <SectionHeader title="Account" caption={email} />
      <Card padding="rows">
        <SettingRow
          icon={KeyRound}
          title="Password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Divider />
        <SettingRow
          icon={UserRoundX}
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <Divider />
        <SettingRow
          icon={LogOut}
          title="Sign out"
          onPress={() => void confirmSignOut().catch(showErrorToast)}
        />
        <Divider />
        <SettingRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
