import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import { MessagePanel, ScreenLayout, ScreenScroll } from '@/components/ui';
import { findRelation } from '@domain/community/friendship';

import { FriendshipControl } from '../components/FriendshipControl';
import { UserSearch } from '../components/UserSearch';
import { useRelations } from '../hooks/useRelations';

export function UserSearchScreen() {
  const relations = useRelations().data;
  return (
    <ScreenLayout title="Find people">
      <UserSearch
        autoFocus
        renderTrailing={user =>
          relations && <FriendshipControl user={user} relation={findRelation(relations, user.id)} />
        }
      >
        <ScreenScroll>
          <MessagePanel
            icon={UserRoundSearch}
            title="Who are you looking for?"
            message="Search growers and naturalists by first name, last name or handle."
          />
        </ScreenScroll>
      </UserSearch>
    </ScreenLayout>
  );
}
