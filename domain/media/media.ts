import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { defineRefusal } from '../refusal';
import { MINUTE_MS } from '../time';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
export const MAX_AUDIO_DURATION_MS = 10 * MINUTE_MS;
export const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_MEDIA_URL_BATCH_SIZE = 60;

export const mimeTypeSchema = z.enum(['image/jpeg', 'audio/mp4', 'audio/wav']);
export type MimeType = z.infer<typeof mimeTypeSchema>;

export const mediaFileSchema = z.object({
  id: idSchema,
  mimeType: mimeTypeSchema,
  sizeBytes: z.int().positive().max(MAX_MEDIA_BYTES),
  durationMs: z.number().nonnegative().max(MAX_AUDIO_DURATION_MS).nullable(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** The document that uses a media object. It decides who, besides the owner, may read it. */
const mediaAttachmentSchema = z.object({
  type: z.enum(['journal_record', 'story', 'avatar']),
  documentId: z.string(),
});
export type MediaAttachment = z.infer<typeof mediaAttachmentSchema>;

/** `media/{mediaId}`. */
export const mediaSchema = mediaFileSchema.extend({
  ownerId: z.string(),
  objectKey: z.string(),
  attachment: mediaAttachmentSchema.nullable(),
  createdAtMs: z.number(),
});
export type Media = z.infer<typeof mediaSchema>;

export const createMediaUploadContract = defineContract({
  name: 'createMediaUpload',
  input: mediaFileSchema,
  output: z.object({
    objectKey: z.string(),
    /** Null when the object is already stored. */
    upload: z.object({ url: z.string(), headers: z.record(z.string(), z.string()) }).nullable(),
  }),
});

export const getMediaUrlsContract = defineContract({
  name: 'getMediaUrls',
  input: z.object({ mediaIds: z.array(idSchema).min(1).max(MAX_MEDIA_URL_BATCH_SIZE) }),
  /** Omits each id that does not exist or that the caller may not read. */
  output: z.object({ urlByMediaId: z.record(z.string(), z.string()) }),
});

export const deleteMediaContract = defineContract({
  name: 'deleteMedia',
  input: z.object({ mediaId: idSchema }),
  output: z.null(),
});

export const MEDIA_REFUSALS = {
  accessDenied: defineRefusal(
    'permission-denied',
    'media_access_denied',
    'This photo or recording is no longer available to you.',
  ),
  notUploaded: defineRefusal(
    'failed-precondition',
    'media_not_uploaded',
    'The photo or recording didn’t finish uploading. Try again.',
  ),
  alreadyAttached: defineRefusal(
    'failed-precondition',
    'media_already_attached',
    'This photo or recording is already in use.',
  ),
};
