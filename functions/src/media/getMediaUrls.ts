import { z } from 'zod';

import { SIGNED_URL_LIFETIME_MS, type Media } from '@domain/media/media';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { findMemberField } from '../fields/fieldAccess';
import { findMedia } from './mediaObjects';

const recordFieldSchema = z.object({ fieldId: z.string().nullish() });

async function canReadMedia(context: AccountContext, media: Media): Promise<boolean> {
  if (media.ownerId === context.userId) return true;
  if (media.attachment === null) return false;
  if (media.attachment.type !== 'journal_record') return true;

  const recordReference = context.firestore.doc(`journalRecords/${media.attachment.documentId}`);
  const fieldId = parseDocument(recordFieldSchema, await recordReference.get())?.fieldId;
  return Boolean(fieldId && (await findMemberField(context, fieldId)));
}

export async function getMediaUrls(
  context: AccountContext,
  { mediaIds }: { mediaIds: string[] },
): Promise<{ urlByMediaId: Record<string, string> }> {
  const bucket = await context.loadBucket();
  const urlByMediaId: Record<string, string> = {};
  await Promise.all(
    mediaIds.map(async mediaId => {
      const media = await findMedia(context, mediaId);
      if (!media || !(await canReadMedia(context, media))) return;
      [urlByMediaId[mediaId]] = await bucket.file(media.objectKey).getSignedUrl({
        version: 'v4',
        action: 'read',
        expires: Date.now() + SIGNED_URL_LIFETIME_MS,
      });
    }),
  );
  return { urlByMediaId };
}
