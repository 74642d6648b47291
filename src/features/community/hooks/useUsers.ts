import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useBackend } from '@/hooks/useDependencies';

import { fetchUsers } from '../services/users';

/** While a change of `userIds` loads, the data is the previous list: filter it by id. */
export function useUsers(userIds: readonly string[]) {
  const { firestore } = useBackend();
  return useQuery({
    queryKey: ['users', [...userIds].sort()],
    queryFn: () => fetchUsers(firestore, userIds),
    placeholderData: keepPreviousData,
  });
}
