import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

import { ActionButton, showErrorToast, Tag } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import type { User } from '@domain/accounts/user';
import { updateMembershipContract, type Member } from '@domain/members/member';

interface InviteControlProps {
  fieldId: string;
  members: readonly Member[];
  user: User;
}

/** Invites `user`, or shows that they are already invited or a member. */
export function InviteControl({ fieldId, members, user }: InviteControlProps) {
  const invite = useCallable(updateMembershipContract, { onError: showErrorToast });
  const status = members.find(member => member.userId === user.id)?.status;

  if (status === 'active') return <Tag label="Member" icon={Check} />;
  if (status === 'invited') return <Tag label="Invited" tone="amber" icon={Clock} />;
  return (
    <ActionButton
      label="Invite"
      accessibilityLabel={`Invite ${user.displayName}`}
      variant="tint"
      size="compact"
      isLoading={invite.isPending}
      onPress={() => invite.mutate({ action: 'invite', fieldId, userId: user.id })}
    />
  );
}
