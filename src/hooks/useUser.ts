import { doc } from 'firebase/firestore';

import { createDocumentSource } from '@/api/firestoreReads';
import { getUserQueryKey } from '@/api/queryKeys';
import { userSchema, type User } from '@domain/accounts/user';

import { createRequiredContext } from './createRequiredContext';
import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

/** The live profile of the signed-in user. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');

/** The public profile of any user; the data is null when there is none. */
export function useUser(userId: string) {
  const { firestore } = useBackend();
  return useLiveQuery({
    queryKey: getUserQueryKey(userId),
    source: createDocumentSource(doc(firestore, 'users', userId), userSchema),
  });
}
