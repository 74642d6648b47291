import { MEDIA_REFUSALS } from '@domain/media/media';
import { DAY_MS } from '@domain/time';

import type { AccountContext, FunctionDependencies } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { findMedia } from './mediaObjects';

const UNATTACHED_MEDIA_LIFETIME_MS = 7 * DAY_MS;
const DELETION_BATCH_SIZE = 200;

/** Reads the attachment again under a lock, because a concurrent sync can attach the media. */
async function deleteUnlessAttached(context: FunctionDependencies, mediaId: string): Promise<void> {
  const bucket = await context.loadBucket();
  await context.firestore.runTransaction(async transaction => {
    const media = await findMedia(context, mediaId, transaction);
    if (!media || media.attachment) return;
    await bucket.file(media.objectKey).delete({ ignoreNotFound: true });
    transaction.delete(context.firestore.doc(`media/${mediaId}`));
  });
}

export async function deleteUnattachedMedia(
  context: AccountContext,
  { mediaId }: { mediaId: string },
): Promise<null> {
  const media = await findMedia(context, mediaId);
  if (!media) return null;
  if (media.ownerId !== context.userId) {
    throw new RefusalError(MEDIA_REFUSALS.accessDenied, `Caller does not own media/${mediaId}`);
  }
  if (media.attachment) {
    throw new RefusalError(MEDIA_REFUSALS.alreadyAttached, `media/${mediaId} is attached`);
  }
  await deleteUnlessAttached(context, mediaId);
  return null;
}

/** Deletes uploads that no document uses, such as the photo of a discarded identification. */
export async function deleteExpiredMedia(context: FunctionDependencies): Promise<void> {
  const expiredMedia = await context.firestore
    .collection('media')
    .where('attachment', '==', null)
    .where('createdAtMs', '<', context.getNowMs() - UNATTACHED_MEDIA_LIFETIME_MS)
    .limit(DELETION_BATCH_SIZE)
    .get();
  await Promise.all(expiredMedia.docs.map(document => deleteUnlessAttached(context, document.id)));
}
