import UsersRound from 'lucide-react-native/icons/users-round';

import { MessagePanel, QueryBoundary, ScreenScroll, SkeletonRows, Tag } from '@/components/ui';
import type { User } from '@domain/accounts/user';
import type { Relation, UserIdsByRelation } from '@domain/community/friendship';
import { formatCount } from '@domain/format/numbers';

import { useRelations } from '../hooks/useRelations';
import { useUsers } from '../hooks/useUsers';
import { FindFriendsButton } from './FindFriendsButton';
import { FriendshipControl } from './FriendshipControl';
import { UserSectionList } from './UserSectionList';

const OFFLINE_MESSAGE = 'Reconnect to see your friends and requests.';

const SECTIONS: { relation: Relation; title: string }[] = [
  { relation: 'incoming', title: 'Friend requests' },
  { relation: 'friend', title: 'Your friends' },
  { relation: 'outgoing', title: 'Waiting for a reply' },
];

function RowAccessory({ user, relation }: { user: User; relation: Relation }) {
  if (relation !== 'friend') return <FriendshipControl user={user} relation={relation} />;
  return <Tag label={formatCount(user.lifetimePoints, 'point')} tone="gold" />;
}

function FriendList({ relations }: { relations: UserIdsByRelation }) {
  const userIds = Object.values(relations).flat();
  const usersQuery = useUsers(userIds);

  if (userIds.length === 0) {
    return (
      <ScreenScroll>
        <MessagePanel
          icon={UsersRound}
          title="Better with neighbors"
          message="Add friends to compare points and invite them to your fields."
        >
          <FindFriendsButton />
        </MessagePanel>
      </ScreenScroll>
    );
  }
  return (
    <QueryBoundary query={usersQuery} skeleton={<SkeletonRows />} offlineMessage={OFFLINE_MESSAGE}>
      {users => (
        <UserSectionList
          sections={SECTIONS.map(({ relation, title }) => ({
            title,
            users: users.filter(user => relations[relation].includes(user.id)),
            renderTrailing: user => <RowAccessory user={user} relation={relation} />,
          }))}
          footer={<FindFriendsButton variant="outline" />}
          onRefresh={usersQuery.refetch}
        />
      )}
    </QueryBoundary>
  );
}

export function FriendsTab() {
  return (
    <QueryBoundary
      query={useRelations()}
      skeleton={<SkeletonRows />}
      offlineMessage={OFFLINE_MESSAGE}
    >
      {relations => <FriendList relations={relations} />}
    </QueryBoundary>
  );
}
