import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

/** Deletes every document that `query` matches, without its subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) return;

  const batch = query.firestore.batch();
  for (const document of docs) batch.delete(document.ref);
  await batch.commit();
  if (docs.length === BATCH_SIZE) await deleteQueryResults(query);
}
