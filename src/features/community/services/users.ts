import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { userSchema, type User } from '@domain/accounts/user';

const MAX_IN_FILTER_SIZE = 30;
const SEARCH_RESULT_LIMIT = 20;

/** The rules reject a list of users unless `constraints` has a limit of at most 100. */
export function queryUsers(firestore: Firestore, constraints: QueryConstraint[]): Promise<User[]> {
  const usersQuery = query(collection(firestore, 'users'), ...constraints);
  return createQuerySource(usersQuery, userSchema).fetch();
}

/** Returns the profiles of `userIds` that exist, sorted by name. */
export async function fetchUsers(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<User[]> {
  const requests = [];
  for (let offset = 0; offset < userIds.length; offset += MAX_IN_FILTER_SIZE) {
    const batch = userIds.slice(offset, offset + MAX_IN_FILTER_SIZE);
    requests.push(queryUsers(firestore, [where(documentId(), 'in', batch), limit(batch.length)]));
  }
  const users = (await Promise.all(requests)).flat();
  return users.sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Returns the user whose handle is `searchTerm`, then the top-ranked users who match its prefix. */
export async function searchUsers(firestore: Firestore, searchTerm: string): Promise<User[]> {
  const [handleMatches, prefixMatches] = await Promise.all([
    queryUsers(firestore, [where('handle', '==', searchTerm), limit(1)]),
    queryUsers(firestore, [
      where('searchTerms', 'array-contains', searchTerm),
      orderBy('lifetimePoints', 'desc'),
      limit(SEARCH_RESULT_LIMIT),
    ]),
  ]);
  return [...handleMatches, ...prefixMatches.filter(user => user.handle !== searchTerm)];
}
