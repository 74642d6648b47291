import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';

import { FieldGate } from '@/components/FieldGate';
import {
  MessagePanel,
  Notice,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
  SkeletonRows,
} from '@/components/ui';
import { UserSearch } from '@/features/community/components/UserSearch';
import { UserSectionList } from '@/features/community/components/UserSectionList';
import { useRelations } from '@/features/community/hooks/useRelations';
import { useUsers } from '@/features/community/hooks/useUsers';
import type { RootStackScreenProps } from '@/navigation/types';
import type { User } from '@domain/accounts/user';
import type { Field } from '@domain/fields/field';

import { InviteControl } from '../components/InviteControl';
import { useMembers } from '../hooks/useMembers';

interface FriendPickerProps {
  friendIds: readonly string[];
  renderTrailing: (user: User) => ReactNode;
}

function FriendPicker({ friendIds, renderTrailing }: FriendPickerProps) {
  const friendsQuery = useUsers(friendIds);

  if (friendIds.length === 0) {
    return (
      <ScreenScroll>
        <MessagePanel
          icon={AtSign}
          title="Who works this land with you?"
          message="Search by name or handle. Friends that you add in Community appear here too."
        />
      </ScreenScroll>
    );
  }
  return (
    <QueryBoundary
      query={friendsQuery}
      skeleton={<SkeletonRows rowCount={3} />}
      offlineMessage="Reconnect to invite someone."
    >
      {users => (
        <UserSectionList
          sections={[{ title: 'Your friends', users, renderTrailing }]}
          footer={<Notice message="Until they accept, they see only the field’s name and yours." />}
          onRefresh={friendsQuery.refetch}
        />
      )}
    </QueryBoundary>
  );
}

function InviteeSearch({ field }: { field: Field }) {
  const members = useMembers(field.id).data ?? [];
  const relationsQuery = useRelations();
  const renderTrailing = (user: User) => (
    <InviteControl fieldId={field.id} members={members} user={user} />
  );

  return (
    <ScreenLayout title="Invite an editor" subtitle={field.name}>
      <UserSearch renderTrailing={renderTrailing}>
        <QueryBoundary query={relationsQuery} skeleton={<SkeletonRows rowCount={3} />}>
          {({ friend }) => <FriendPicker friendIds={friend} renderTrailing={renderTrailing} />}
        </QueryBoundary>
      </UserSearch>
    </ScreenLayout>
  );
}

export function InviteMemberScreen({ route }: RootStackScreenProps<'InviteMember'>) {
  return (
    <FieldGate fieldId={route.params.fieldId}>{field => <InviteeSearch field={field} />}</FieldGate>
  );
}
