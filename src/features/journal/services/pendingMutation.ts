import { z } from 'zod';

import { getUserKeyPrefix } from '@/platform/storage';
import { recordContentSchema } from '@domain/journal/record';
import { recordMutationSchema } from '@domain/journal/sync';

/** The payload of a journal outbox item. */
export const pendingMutationSchema = recordMutationSchema.extend({
  /** Includes the details of a sighting, so that it can be shown before the server has it. */
  content: recordContentSchema.nullable(),
  /** The id of `content.media` while its file is in the pending media directory. */
  localMediaId: z.string().nullable(),
});
export type PendingMutation = z.infer<typeof pendingMutationSchema>;

export function getPendingMediaDirectory(userId: string): string {
  return `${getUserKeyPrefix(userId)}journal/v1/pendingMedia`;
}

export function getPendingMediaPath(userId: string, mediaId: string): string {
  return `${getPendingMediaDirectory(userId)}/${mediaId}`;
}
