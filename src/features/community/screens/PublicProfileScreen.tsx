import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Headphones from 'lucide-react-native/icons/headphones';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { BadgesCard } from '@/components/BadgesCard';
import {
  ActionButton,
  Card,
  IconButton,
  IconTile,
  ListRow,
  MessagePanel,
  OptionSheet,
  QueryBoundary,
  ScreenLayout,
  ScreenScroll,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useUser';
import type { RootStackScreenProps } from '@/navigation/types';
import type { User } from '@domain/accounts/user';
import { formatCount } from '@domain/format/numbers';

import { ProfileActions } from '../components/ProfileActions';
import { PublicProfileCard } from '../components/PublicProfileCard';
import { PublicProfileSkeleton } from '../components/PublicProfileSkeleton';
import { useBlockActions } from '../hooks/useBlockActions';
import { useBlockedUserIds } from '../hooks/useBlockedUserIds';
import { useModerationOptions } from '../hooks/useModerationOptions';

function ProfileMenu({ user, onClose }: { user: User; onClose: () => void }) {
  const isBlocked = useBlockedUserIds().has(user.id);
  const { reportOption, blockOption } = useModerationOptions(
    { type: 'profile', id: user.id },
    user,
  );
  const options = isBlocked ? [reportOption] : [reportOption, blockOption];
  return <OptionSheet title={user.displayName} options={options} onClose={onClose} />;
}

function ProfileContent({ user, isOwnProfile }: { user: User | null; isOwnProfile: boolean }) {
  const navigation = useAppNavigation();
  const blockedUserIds = useBlockedUserIds();
  const { unblockUser } = useBlockActions();

  if (!user) {
    return (
      <MessagePanel
        icon={UserX}
        tone="neutral"
        title="This profile is gone"
        message="The account was deleted."
      />
    );
  }
  if (blockedUserIds.has(user.id)) {
    return (
      <MessagePanel
        icon={Ban}
        tone="neutral"
        title="You blocked this person"
        message={`You don’t see stories from @${user.handle}, and they can’t send you requests or invitations.`}
      >
        <ActionButton label="Unblock" variant="outline" onPress={() => unblockUser(user)} />
      </MessagePanel>
    );
  }
  return (
    <ScreenScroll>
      <PublicProfileCard user={user}>
        {!isOwnProfile && <ProfileActions user={user} />}
      </PublicProfileCard>
      {user.storyCount > 0 && (
        <Card padding="rows">
          <ListRow
            title={`Listen to ${formatCount(user.storyCount, 'story', 'stories')}`}
            leading={<IconTile icon={Headphones} tone="gold" />}
            onPress={() => navigation.navigate('UserStories', { userId: user.id })}
          />
        </Card>
      )}
      <BadgesCard user={user} />
    </ScreenScroll>
  );
}

export function PublicProfileScreen({ route }: RootStackScreenProps<'PublicProfile'>) {
  const userQuery = useUser(route.params.userId);
  const isOwnProfile = route.params.userId === useAccount().userId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherUser = isOwnProfile ? null : userQuery.data;

  return (
    <ScreenLayout
      title="Profile"
      subtitle={isOwnProfile ? 'As others see it' : undefined}
      actions={
        otherUser && (
          <IconButton
            icon={Ellipsis}
            label="Profile options"
            variant="onDark"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <QueryBoundary query={userQuery} skeleton={<PublicProfileSkeleton />}>
        {user => <ProfileContent user={user} isOwnProfile={isOwnProfile} />}
      </QueryBoundary>
      {isMenuOpen && otherUser && (
        <ProfileMenu user={otherUser} onClose={() => setIsMenuOpen(false)} />
      )}
    </ScreenLayout>
  );
}
