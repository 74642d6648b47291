import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { positionSchema } from '../geo/position';
import { zonedTimeSchema } from '../journal/zonedTime';
import { MODEL_CALLABLE_TIMEOUT_SECONDS } from '../model/model';
import { defineRefusal } from '../refusal';
import { singleLineTextSchema } from '../text';
import { SECOND_MS } from '../time';
import { identificationSchema } from './identification';

export const DAILY_IDENTIFICATION_LIMIT = 100;
const MAX_NAME_HINT_LENGTH = 80;
export const MIN_BIRD_CALL_DURATION_MS = 5 * SECOND_MS;
export const MAX_BIRD_CALL_DURATION_MS = 30 * SECOND_MS;

export const nameHintSchema = singleLineTextSchema
  .min(2, 'Type a common or scientific name.')
  .max(MAX_NAME_HINT_LENGTH, `Use at most ${MAX_NAME_HINT_LENGTH} characters.`);

const requestSchema = z.object({
  mediaId: idSchema,
  position: positionSchema.nullable(),
  takenAt: zonedTimeSchema,
});
export type IdentificationRequest = z.infer<typeof requestSchema>;

const resultSchema = identificationSchema.extend({
  /** The points for confirming each candidate, without the awards that were already granted. */
  pointsByScientificName: z.record(z.string(), z.number()),
});
export type IdentificationResult = z.infer<typeof resultSchema>;

export const identifyPhotoContract = defineContract({
  name: 'identifyPhoto',
  input: requestSchema.extend({
    /** Set to identify the photo of an earlier identification again. */
    correction: z.object({ identificationId: idSchema, nameHint: nameHintSchema }).nullable(),
  }),
  output: resultSchema,
  timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
});

export const identifyBirdCallContract = defineContract({
  name: 'identifyBirdCall',
  input: requestSchema,
  output: resultSchema,
  // A cold instance first downloads the model.
  timeoutSeconds: 300,
});

export const IDENTIFICATION_REFUSALS = {
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'identification_daily_limit',
    `You’ve used today’s ${DAILY_IDENTIFICATION_LIMIT} identifications. You can identify this tomorrow.`,
  ),
  wrongMediaType: defineRefusal(
    'invalid-argument',
    'identification_wrong_media_type',
    'This kind of file can’t be identified.',
  ),
  unknownIdentification: defineRefusal(
    'not-found',
    'identification_not_found',
    'The first result for this photo is gone. Identify it again.',
  ),
  unreadableRecording: defineRefusal(
    'invalid-argument',
    'recording_unreadable',
    'We couldn’t read this recording. Please record the call again.',
  ),
  recordingTooShort: defineRefusal(
    'invalid-argument',
    'recording_too_short',
    'This recording is too short. A bird call needs at least 5 seconds.',
  ),
};
