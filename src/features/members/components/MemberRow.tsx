import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row, showErrorToast, SkeletonBlock, Tag } from '@/components/ui';
import { UserRow } from '@/features/community/components/UserRow';
import { useAccount } from '@/hooks/useAccount';
import { useCallable } from '@/hooks/useCallable';
import { useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import type { Field } from '@domain/fields/field';
import { updateMembershipContract, type Member } from '@domain/members/member';

interface MemberRowProps {
  field: Field;
  member: Member;
}

function RoleTag({ member }: { member: Member }) {
  if (member.role === 'owner') return <Tag label="Owner" tone="gold" />;
  return member.status === 'active' ? <Tag label="Editor" /> : <Tag label="Invited" tone="amber" />;
}

function RemoveMemberButton({ field, member, name }: MemberRowProps & { name: string }) {
  const confirm = useConfirm();
  const removal = useCallable(updateMembershipContract, { onError: showErrorToast });
  const confirmation = {
    active: {
      title: `Remove ${name}`,
      message: `They lose access to ${field.name} at once. Their entries stay in its journal.`,
      confirmLabel: 'Remove',
    },
    invited: {
      title: `Withdraw the invitation to ${name}`,
      message: `They won’t be able to join ${field.name}.`,
      confirmLabel: 'Withdraw',
    },
  }[member.status];

  function handlePress() {
    confirm({
      ...confirmation,
      title: `${confirmation.title}?`,
      isDestructive: true,
      onConfirm: () =>
        removal.mutate({ action: 'remove', fieldId: field.id, userId: member.userId }),
    });
  }

  return (
    <IconButton
      icon={X}
      label={confirmation.title}
      isLoading={removal.isPending}
      onPress={handlePress}
      style={styles.removeButton}
    />
  );
}

export function MemberRow({ field, member }: MemberRowProps) {
  const viewerId = useAccount().userId;
  const user = useUser(member.userId).data;
  const canRemove = viewerId === field.ownerId && member.role === 'editor';
  const trailing = (
    <Row>
      <RoleTag member={member} />
      {canRemove && (
        <RemoveMemberButton
          field={field}
          member={member}
          name={user?.displayName ?? 'this member'}
        />
      )}
    </Row>
  );

  if (!user) {
    const placeholder = <SkeletonBlock width={40} height={40} radius="pill" />;
    return <ListRow title="Member" leading={placeholder} trailing={trailing} />;
  }
  return (
    <UserRow user={user} subtitle={user.id === viewerId ? 'You' : undefined} trailing={trailing} />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
