import ImagePlus from 'lucide-react-native/icons/image-plus';

import {
  ActionButton,
  Column,
  Row,
  ScreenLayout,
  ScreenScroll,
  showErrorToast,
  showToast,
} from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { ProfileInputs } from '@/features/accounts/components/ProfileInputs';
import { useProfileForm } from '@/features/accounts/hooks/useProfileForm';
import { useCallable } from '@/hooks/useCallable';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useCurrentUser } from '@/hooks/useUser';
import type { RootStackScreenProps } from '@/navigation/types';
import { setAvatarContract } from '@domain/accounts/user';

import { useAvatarChange } from '../hooks/useAvatarChange';

export function ProfileEditorScreen({ navigation }: RootStackScreenProps<'ProfileEditor'>) {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const avatarChange = useAvatarChange();
  const avatarRemoval = useCallable(setAvatarContract, { onError: showErrorToast });
  const { displayName, handle, region } = user;
  const form = useProfileForm({ displayName, handle, region });
  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: form.isDirty,
    title: 'Discard your changes?',
    message: 'Your name, handle and region will stay as they were.',
  });

  function handleSaved() {
    showToast('Your profile is saved.');
    allowLeaving();
    navigation.goBack();
  }

  function confirmAvatarRemoval() {
    confirm({
      title: 'Remove your photo?',
      message: 'People will see your initials instead.',
      confirmLabel: 'Remove photo',
      isDestructive: true,
      onConfirm: () => avatarRemoval.mutate({ mediaId: null }),
    });
  }

  return (
    <ScreenLayout title="Edit profile">
      <ScreenScroll>
        <Column align="center" gap="xs">
          <UserAvatar user={user} size={96} />
          <Row>
            <ActionButton
              label={user.avatarMediaId ? 'Change photo' : 'Add a photo'}
              icon={ImagePlus}
              variant="text"
              size="compact"
              isLoading={avatarChange.isPending}
              onPress={avatarChange.mutate}
            />
            {user.avatarMediaId !== null && (
              <ActionButton
                label="Remove"
                variant="destructiveText"
                size="compact"
                isLoading={avatarRemoval.isPending}
                onPress={confirmAvatarRemoval}
              />
            )}
          </Row>
        </Column>
        <ProfileInputs form={form} submitLabel="Save profile" onSaved={handleSaved} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
