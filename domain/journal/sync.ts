import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { rewardSchema } from '../points/points';
import { defineRefusal, refusalDetailsSchema } from '../refusal';
import { entryContentSchema, journalRecordSchema, submittedSightingSchema } from './record';

export const MAX_SYNC_BATCH_SIZE = 100;
export const MAX_TRACKED_MUTATION_COUNT = 20;

/** The version of a record that an edit started from. */
export const editBaseSchema = z.object({
  /** 0 for a new record. */
  baseRevision: z.int().nonnegative(),
  /** Unacknowledged mutations that the edit includes. The server may have applied any of them. */
  supersededMutationIds: z.array(idSchema).max(MAX_TRACKED_MUTATION_COUNT),
});
export type EditBase = z.infer<typeof editBaseSchema>;

const submittedContentSchema = z.discriminatedUnion('type', [
  ...entryContentSchema.options,
  submittedSightingSchema,
]);
export type SubmittedContent = z.infer<typeof submittedContentSchema>;

export const recordMutationSchema = editBaseSchema.extend({
  mutationId: idSchema,
  recordId: idSchema,
  /** Null deletes the record. */
  content: submittedContentSchema.nullable(),
});
export type RecordMutation = z.infer<typeof recordMutationSchema>;

const mutationResultSchema = z.object({
  recordId: z.string(),
  /** The caller's record as it is now stored; null when there is none. */
  record: journalRecordSchema.nullable(),
  /** Null when the mutation is applied, by this request or an earlier one. */
  rejection: refusalDetailsSchema.nullable(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const syncJournalContract = defineContract({
  name: 'syncJournal',
  input: z.object({
    /** The owner of the outbox, in case another account signs in during a flush. */
    userId: idSchema,
    mutations: z
      .array(recordMutationSchema)
      .min(1)
      .max(MAX_SYNC_BATCH_SIZE)
      .refine(
        mutations => new Set(mutations.map(({ recordId }) => recordId)).size === mutations.length,
        'Each recordId must occur once',
      ),
  }),
  /** `results` has the order of `mutations`. */
  output: z.object({ results: z.array(mutationResultSchema), reward: rewardSchema }),
});

export const JOURNAL_REFUSALS = {
  conflict: defineRefusal(
    'failed-precondition',
    'record_conflict',
    'This entry was also changed on another device.',
  ),
  deleted: defineRefusal(
    'not-found',
    'record_deleted',
    'This entry was deleted on another device.',
  ),
  notAuthor: defineRefusal(
    'permission-denied',
    'not_record_author',
    'Only the person who wrote this entry can change it.',
  ),
  identificationRequired: defineRefusal(
    'failed-precondition',
    'identification_required',
    'This sighting doesn’t match any of your identifications.',
  ),
};
