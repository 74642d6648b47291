import { MEDIA_REFUSALS } from '@domain/media/media';
import { DAY_MS } from '@domain/time';

import type { AccountContext, FunctionDependencies } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { deleteMedia, findMedia } from './mediaObjects';

const UNATTACHED_MEDIA_LIFETIME_MS = 7 * DAY_MS;
const DELETION_BATCH_SIZE = 200;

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
  await deleteMedia(context, mediaId);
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
  await Promise.all(expiredMedia.docs.map(document => deleteMedia(context, document.id)));
}
