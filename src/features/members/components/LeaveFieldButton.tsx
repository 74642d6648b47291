import { useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';

import { ActionButton, showErrorToast, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCallable } from '@/hooks/useCallable';
import { useConfirm } from '@/hooks/useConfirm';
import { removeCachedField } from '@/offline/removeCachedField';
import type { Field } from '@domain/fields/field';
import { updateMembershipContract } from '@domain/members/member';

export function LeaveFieldButton({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const leave = useCallable(updateMembershipContract, {
    onSuccess() {
      showToast(`You left ${field.name}`);
      if (navigation.isFocused()) navigation.popToTop();
      removeCachedField(queryClient, field.id);
    },
    onError: showErrorToast,
  });

  function handlePress() {
    confirm({
      title: `Leave ${field.name}?`,
      message: 'You keep your own journal entries. To come back you need a new invitation.',
      confirmLabel: 'Leave',
      isDestructive: true,
      onConfirm: () => leave.mutate({ action: 'leave', fieldId: field.id }),
    });
  }

  return (
    <ActionButton
      label="Leave this field"
      icon={LogOut}
      variant="destructiveText"
      isLoading={leave.isPending}
      onPress={handlePress}
    />
  );
}
