import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { ActionButton, IconButton, Row, Tag } from '@/components/ui';
import { spacing } from '@/theme';
import type { User } from '@domain/accounts/user';
import type { Relation } from '@domain/community/friendship';

import { useFriendshipAction } from '../hooks/useFriendshipAction';

interface FriendshipControlProps {
  user: User;
  relation: Relation | null;
}

/** The actions that `relation` allows, sized for a list row. */
export function FriendshipControl({ user, relation }: FriendshipControlProps) {
  const { id: userId, displayName } = user;
  const request = useFriendshipAction({ action: 'request', userId });
  const accept = useFriendshipAction({ action: 'accept', userId });
  const remove = useFriendshipAction({ action: 'remove', userId });

  switch (relation) {
    case 'friend':
      return <Tag label="Friends" icon={Check} />;
    case 'incoming':
      return (
        <Row style={styles.responses}>
          <ActionButton
            label="Accept"
            accessibilityLabel={`Accept ${displayName}`}
            size="compact"
            {...accept}
          />
          <IconButton icon={X} label={`Decline ${displayName}`} {...remove} />
        </Row>
      );
    case 'outgoing':
      return (
        <Row style={styles.responses}>
          <Tag label="Sent" tone="neutral" />
          <IconButton icon={X} label={`Cancel request to ${displayName}`} {...remove} />
        </Row>
      );
    case null:
      return (
        <ActionButton
          label="Add"
          accessibilityLabel={`Add ${displayName} as a friend`}
          icon={UserPlus}
          variant="tint"
          size="compact"
          {...request}
        />
      );
  }
}

const styles = StyleSheet.create({
  responses: { marginRight: -spacing.md },
});
