import { collection } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { blockSchema } from '@domain/community/block';

export function useBlocksQuery() {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  return useLiveQuery({
    queryKey: ['blocks'],
    source: createQuerySource(collection(firestore, 'users', userId, 'blockedUsers'), blockSchema),
  });
}

/** The users whose stories, requests, invitations and list rows are hidden. */
export function useBlockedUserIds(): ReadonlySet<string> {
  return new Set(useBlocksQuery().data?.map(block => block.blockedUserId));
}
