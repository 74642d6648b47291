import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';

import { searchUsers } from '../services/users';
import { useBlockedUserIds } from './useBlockedUserIds';

const DEBOUNCE_DELAY_MS = 250;

/** The users who match `searchTerm`, except the viewer and blocked users. */
export function useUserSearch(searchTerm: string) {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const blockedUserIds = useBlockedUserIds();
  const [debouncedTerm, setDebouncedTerm] = useState(searchTerm);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTerm(searchTerm), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchTerm]);

  return useQuery({
    queryKey: ['userSearch', debouncedTerm],
    queryFn: () => searchUsers(firestore, debouncedTerm),
    placeholderData: keepPreviousData,
    select: users => users.filter(user => user.id !== userId && !blockedUserIds.has(user.id)),
  });
}
