import pLimit from 'p-limit';

import { deleteUserRelations } from '../community/deleteUserRelations';
import type { AccountContext, FunctionDependencies } from '../core/context';
import { deleteQueryResults } from '../core/deleteQueryResults';
import { deleteFieldData } from '../fields/deleteField';
import { deleteUserMemberships } from '../members/deleteUserMemberships';
import { deleteUserStories } from '../stories/deleteUserStories';
import { getSignInStateReference } from './signInCodeStore';

/** Each field takes about a dozen requests in sequence. */
const FIELD_DELETION_CONCURRENCY = 10;

async function deleteUserContent(context: AccountContext): Promise<void> {
  const { firestore, userId } = context;
  const ownedQueries = [
    firestore.collection('journalRecords').where('userId', '==', userId),
    firestore.collection('consultationRequests').where('userId', '==', userId),
    firestore.collection('rateLimits').where('userId', '==', userId),
    firestore.collectionGroup('chatMessages').where('userId', '==', userId),
  ];
  await Promise.all([
    ...ownedQueries.map(query => deleteQueryResults(query)),
    deleteUserMemberships(context, userId),
    deleteUserRelations(context, userId),
    deleteUserStories(context, userId),
  ]);

  const fields = await firestore.collection('fields').where('ownerId', '==', userId).select().get();
  const limitConcurrency = pLimit(FIELD_DELETION_CONCURRENCY);
  await Promise.all(
    fields.docs.map(field => limitConcurrency(() => deleteFieldData(context, field))),
  );

  await (await context.loadBucket()).deleteFiles({ prefix: `media/${userId}/` });
  await deleteQueryResults(firestore.collection('media').where('ownerId', '==', userId));
}

async function deleteCredentials(context: AccountContext): Promise<void> {
  const [account] = (await context.auth.getUsers([{ uid: context.userId }])).users;
  if (!account) return;
  if (account.email) await getSignInStateReference(context, account.email).delete();
  await context.auth.deleteUser(account.uid);
}

/** Every step is idempotent. A marker lets the scheduler resume an interrupted deletion. */
export async function deleteAccount(context: AccountContext): Promise<null> {
  const { firestore, userId } = context;
  const marker = firestore.doc(`accountDeletions/${userId}`);
  await marker.set({ requestedAtMs: context.getNowMs() });

  // The account outlives the first pass, so that its owner can retry after a failure.
  await deleteUserContent(context);
  await deleteCredentials(context);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await deleteQueryResults(firestore.collection('handles').where('userId', '==', userId));
  // Without a profile no callable accepts the user, so the second pass is final.
  await deleteUserContent(context);

  await marker.delete();
  return null;
}

/** Attempts every interrupted deletion, and then rejects if any of them failed. */
export async function resumeAccountDeletions(dependencies: FunctionDependencies): Promise<void> {
  const markers = await dependencies.firestore.collection('accountDeletions').listDocuments();
  const errors: unknown[] = [];
  for (const marker of markers) {
    await deleteAccount({ ...dependencies, userId: marker.id }).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${markers.length} deletions failed`);
  }
}
