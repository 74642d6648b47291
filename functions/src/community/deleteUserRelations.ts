import type { FunctionDependencies } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';

/** Deletes the friendships, reports and other users' blocks that name `userId`. Safe to retry. */
export async function deleteUserRelations(
  { firestore }: FunctionDependencies,
  userId: string,
): Promise<void> {
  const queries = [
    firestore.collection('friendships').where('userIds', 'array-contains', userId),
    firestore.collection('contentReports').where('userIds', 'array-contains', userId),
    firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', userId),
  ];
  await Promise.all(queries.map(query => deleteQueryResults(query)));
}
