import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {
  ActionButton,
  MessagePanel,
  Notice,
  QueryBoundary,
  ScreenLayout,
  SkeletonRows,
} from '@/components/ui';
import { formatCount } from '@domain/format/numbers';

import { UserSectionList } from '../components/UserSectionList';
import { useBlockActions } from '../hooks/useBlockActions';
import { useBlocksQuery } from '../hooks/useBlockedUserIds';
import { useUsers } from '../hooks/useUsers';

function BlockedUserList({ userIds }: { userIds: readonly string[] }) {
  const usersQuery = useUsers(userIds);
  const { unblockUser } = useBlockActions();

  if (userIds.length === 0) {
    return (
      <MessagePanel
        icon={ShieldCheck}
        title="No one is blocked"
        message="To block someone, open the menu on their story or profile."
      />
    );
  }
  return (
    <QueryBoundary query={usersQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {users => (
        <UserSectionList
          sections={[
            {
              title: formatCount(userIds.length, 'person', 'people'),
              users: users.filter(user => userIds.includes(user.id)),
              renderTrailing: user => (
                <ActionButton
                  label="Unblock"
                  accessibilityLabel={`Unblock ${user.displayName}`}
                  variant="tint"
                  size="compact"
                  onPress={() => unblockUser(user)}
                />
              ),
            },
          ]}
          footer={
            <Notice message="You don’t see their stories, and they can’t send you friend requests or invitations." />
          }
          onRefresh={usersQuery.refetch}
        />
      )}
    </QueryBoundary>
  );
}

export function BlockedUsersScreen() {
  return (
    <ScreenLayout title="Blocked people">
      <QueryBoundary query={useBlocksQuery()} skeleton={<SkeletonRows rowCount={2} />}>
        {blocks => <BlockedUserList userIds={blocks.map(block => block.blockedUserId)} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
