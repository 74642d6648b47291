import type { CallableOutput } from '@domain/callable';
import {
  MEDIA_REFUSALS,
  mediaSchema,
  SIGNED_URL_LIFETIME_MS,
  type createMediaUploadContract,
  type Media,
  type MediaFile,
} from '@domain/media/media';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';

function findOrCreateMedia(context: AccountContext, file: MediaFile): Promise<Media> {
  const reference = context.firestore.doc(`media/${file.id}`);
  return context.firestore.runTransaction(async transaction => {
    const storedMedia = parseDocument(mediaSchema, await transaction.get(reference));
    if (storedMedia) return storedMedia;

    const media: Media = {
      ...file,
      ownerId: context.userId,
      objectKey: `media/${context.userId}/${file.id}`,
      attachment: null,
      createdAtMs: context.getNowMs(),
    };
    transaction.create(reference, media);
    return media;
  });
}

/** Idempotent by `file.id`. The URL fixes the content type and size, and cannot overwrite. */
export async function createMediaUpload(
  context: AccountContext,
  file: MediaFile,
): Promise<CallableOutput<typeof createMediaUploadContract>> {
  const { ownerId, objectKey, mimeType, sizeBytes } = await findOrCreateMedia(context, file);
  if (ownerId !== context.userId) {
    throw new RefusalError(MEDIA_REFUSALS.accessDenied, `Caller does not own media/${file.id}`);
  }

  const object = (await context.loadBucket()).file(objectKey);
  const [isStored] = await object.exists();
  if (isStored) return { objectKey, upload: null };

  const extensionHeaders = {
    'x-goog-content-length-range': `${sizeBytes},${sizeBytes}`,
    'x-goog-if-generation-match': '0',
  };
  const headers = { ...extensionHeaders, 'content-type': mimeType };
  const [url] = await object.getSignedUrl({
    version: 'v4',
    action: 'write',
    // The signer measures the lifetime against the system clock, not `context.getNowMs`.
    expires: Date.now() + SIGNED_URL_LIFETIME_MS,
    contentType: mimeType,
    extensionHeaders,
  });
  return { objectKey, upload: { url, headers } };
}
