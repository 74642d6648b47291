import { useMutation } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import {
  ActionButton,
  AppText,
  Card,
  ErrorNotice,
  IconTile,
  InputField,
  ListRow,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { DELETION_CONFIRMATION } from '@domain/accounts/user';

import { deleteAccount } from '../services/deleteAccount';

const DELETED_CONTENT = [
  {
    icon: MapIcon,
    title: 'Your fields and plans',
    subtitle: 'Collaborators keep their own entries.',
  },
  {
    icon: NotebookPen,
    title: 'Your journal and Field Dex',
    subtitle: 'Photos and recordings too. Export the journal first to keep a copy.',
  },
  {
    icon: UsersRound,
    title: 'Your profile',
    subtitle: 'With your points, friends, stories and votes.',
  },
];

export function DeleteAccountScreen() {
  const dependencies = useDependencies();
  const { userId } = useAccount();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(dependencies, userId),
    onSuccess: () => showToast('Your account has been deleted.'),
  });

  return (
    <ScreenLayout title="Delete account">
      <ScreenScroll>
        <AppText variant="title" role="heading">
          This can’t be undone
        </AppText>
        <AppText color="textSecondary">
          All of this is erased, from this phone and from our servers.
        </AppText>
        <Card padding="rows">
          {DELETED_CONTENT.map(({ icon, ...text }) => (
            <ListRow key={text.title} leading={<IconTile icon={icon} tone="red" />} {...text} />
          ))}
        </Card>
        <InputField
          label={`Type ${DELETION_CONFIRMATION} to confirm`}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ErrorNotice title="The deletion didn’t finish" error={deletion.error} />
        <ActionButton
          label="Delete my account"
          variant="destructive"
          isDisabled={confirmation.trim().toUpperCase() !== DELETION_CONFIRMATION}
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}
