import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  Card,
  Column,
  IconButton,
  ListRow,
  Row,
  showErrorToast,
  showToast,
  SkeletonBlock,
} from '@/components/ui';
import { UserAvatar } from '@/components/UserAvatar';
import { useCallable } from '@/hooks/useCallable';
import { useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import { updateMembershipContract, type Invitation } from '@domain/members/member';

import { useInvitations } from '../hooks/useInvitations';

function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { fieldId, fieldName, inviterId } = invitation;
  const inviter = useUser(inviterId).data;
  const inviterName = inviter?.displayName ?? 'The owner';
  const confirm = useConfirm();
  const accept = useCallable(updateMembershipContract, {
    onSuccess: () => showToast(`You joined ${fieldName}`),
    onError: showErrorToast,
  });
  const decline = useCallable(updateMembershipContract, { onError: showErrorToast });

  function handleDecline() {
    confirm({
      title: 'Decline this invitation?',
      message: `${inviterName} would have to invite you to ${fieldName} again.`,
      confirmLabel: 'Decline',
      isDestructive: true,
      onConfirm: () => decline.mutate({ action: 'decline', fieldId }),
    });
  }

  return (
    <Card padding="rows" style={styles.card}>
      <ListRow
        title={fieldName}
        subtitle={`${inviterName} invited you`}
        subtitleLineCount={3}
        leading={
          inviter ? (
            <UserAvatar user={inviter} />
          ) : (
            <SkeletonBlock width={40} height={40} radius="pill" />
          )
        }
        trailing={
          <Row>
            <ActionButton
              label="Join"
              accessibilityLabel={`Join ${fieldName}`}
              variant="tint"
              size="compact"
              isLoading={accept.isPending}
              onPress={() => accept.mutate({ action: 'accept', fieldId })}
              style={styles.joinButton}
            />
            <IconButton
              icon={X}
              label={`Decline invitation to ${fieldName}`}
              isLoading={decline.isPending}
              onPress={handleDecline}
            />
          </Row>
        }
      />
    </Card>
  );
}

/** The user's pending field invitations. Renders nothing when there are none. */
export function InvitationList() {
  const invitations = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <Column gap="md">
      {invitations.map(invitation => (
        <InvitationCard key={invitation.fieldId} invitation={invitation} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xxs },
  joinButton: { minWidth: 64 },
});
