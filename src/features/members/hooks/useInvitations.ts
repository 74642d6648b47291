import { collection, limit, orderBy, query } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { useBlockedUserIds } from '@/features/community/hooks/useBlockedUserIds';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { invitationSchema, type Invitation } from '@domain/members/member';

const PAGE_SIZE = 50;

/** The newest pending invitations, except those from blocked users. */
export function useInvitations(): Invitation[] {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const blockedUserIds = useBlockedUserIds();
  const newestInvitations = query(
    collection(firestore, 'users', userId, 'invitations'),
    orderBy('createdAtMs', 'desc'),
    limit(PAGE_SIZE),
  );
  const { data: invitations = [] } = useLiveQuery({
    queryKey: ['invitations'],
    source: createQuerySource(newestInvitations, invitationSchema),
  });
  return invitations.filter(invitation => !blockedUserIds.has(invitation.inviterId));
}
