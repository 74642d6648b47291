import { z } from 'zod';

import { recordContentSchema } from '@domain/journal/record';
import { recordMutationSchema } from '@domain/journal/sync';

/** The payload of a journal outbox item. */
export const pendingMutationSchema = recordMutationSchema.extend({
  /** Includes the details of a sighting, so that it can be shown before the server has it. */
  content: recordContentSchema.nullable(),
  /** The file of `content.media` in the documents directory; null when the server has it. */
  mediaPath: z.string().nullable(),
});
export type PendingMutation = z.infer<typeof pendingMutationSchema>;
