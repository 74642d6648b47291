import type { Transaction } from 'firebase-admin/firestore';

import { MEDIA_REFUSALS, mediaSchema, type Media, type MediaAttachment } from '@domain/media/media';

import type { AccountContext, FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';

export async function findMedia(
  context: FunctionDependencies,
  mediaId: string,
  transaction?: Transaction,
): Promise<Media | null> {
  const reference = context.firestore.doc(`media/${mediaId}`);
  return parseDocument(mediaSchema, await (transaction?.get(reference) ?? reference.get()));
}

/** Returns the caller's media document, provided that its object is in the bucket. */
export async function requireUploadedMedia(
  context: AccountContext,
  mediaId: string,
  transaction?: Transaction,
): Promise<Media> {
  const media = await findMedia(context, mediaId, transaction);
  if (media && media.ownerId !== context.userId) {
    throw new RefusalError(MEDIA_REFUSALS.accessDenied, `Caller does not own media/${mediaId}`);
  }
  const bucket = await context.loadBucket();
  if (!media || !(await bucket.file(media.objectKey).exists())[0]) {
    throw new RefusalError(MEDIA_REFUSALS.notUploaded, `media/${mediaId} has no stored object`);
  }
  return media;
}

/** Binds `media` to one document, which exempts it from expiry and sets who may read it. */
export function attachMedia(
  transaction: Transaction,
  context: FunctionDependencies,
  media: Media,
  attachment: MediaAttachment,
): void {
  const { type, documentId } = media.attachment ?? attachment;
  if (type !== attachment.type || documentId !== attachment.documentId) {
    throw new RefusalError(MEDIA_REFUSALS.alreadyAttached, `media/${media.id} is attached`);
  }
  transaction.update(context.firestore.doc(`media/${media.id}`), { attachment });
}

export async function readMediaBytes(context: FunctionDependencies, media: Media): Promise<Buffer> {
  const [bytes] = await (await context.loadBucket()).file(media.objectKey).download();
  return bytes;
}

/** Deletes the object and then its document, so a failed attempt can be repeated. */
export async function deleteMedia(context: FunctionDependencies, mediaId: string): Promise<void> {
  const media = await findMedia(context, mediaId);
  if (!media) return;
  await (await context.loadBucket()).file(media.objectKey).delete({ ignoreNotFound: true });
  await context.firestore.doc(`media/${mediaId}`).delete();
}
