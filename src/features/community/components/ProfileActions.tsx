import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { ActionButton, Column, Row, SkeletonBlock } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import type { User } from '@domain/accounts/user';
import { findRelation } from '@domain/community/friendship';

import { useFriendshipAction } from '../hooks/useFriendshipAction';
import { useRelations } from '../hooks/useRelations';

/** The friendship buttons of a public profile. */
export function ProfileActions({ user: { id: userId, displayName } }: { user: User }) {
  const relations = useRelations().data;
  const confirm = useConfirm();
  const request = useFriendshipAction({ action: 'request', userId });
  const accept = useFriendshipAction({ action: 'accept', userId });
  const remove = useFriendshipAction({ action: 'remove', userId });

  function handleRemoveFriend() {
    confirm({
      title: `Remove ${displayName}?`,
      message: 'They leave your friends and your leaderboard. Fields that you share stay shared.',
      confirmLabel: 'Remove friend',
      isDestructive: true,
      onConfirm: remove.onPress,
    });
  }

  if (!relations) return <SkeletonBlock height={52} />;
  switch (findRelation(relations, userId)) {
    case 'friend':
      return (
        <ActionButton
          label="Friends"
          accessibilityLabel="Friends. Remove friend"
          icon={UserCheck}
          trailingIcon={ChevronDown}
          variant="tint"
          isLoading={remove.isLoading}
          onPress={handleRemoveFriend}
        />
      );
    case 'incoming':
      return (
        <Row gap="sm">
          <ActionButton label="Decline" variant="outline" {...remove} />
          <Column flex={1}>
            <ActionButton label="Accept request" icon={UserCheck} {...accept} />
          </Column>
        </Row>
      );
    case 'outgoing':
      return <ActionButton label="Cancel friend request" variant="outline" {...remove} />;
    case null:
      return <ActionButton label="Add friend" icon={UserPlus} {...request} />;
  }
}
