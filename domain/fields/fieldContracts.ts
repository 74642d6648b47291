import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { ENCODED_POLYGON_PATTERN } from '../geo/polygonEncoding';
import { rewardSchema } from '../points/points';
import { defineRefusal } from '../refusal';
import { singleLineTextSchema } from '../text';
import { fieldSchema } from './field';

export const MAX_FIELD_NAME_LENGTH = 60;
export const DAILY_FIELD_LIMIT = 50;

/** After this timeout, the editor queues the draft in the outbox. */
const SAVE_TIMEOUT_SECONDS = 30;
/** Fits a Firestore document of 1 MiB, and 100,000 vertices that are up to 0.16 degrees apart. */
const MAX_ENCODED_POLYGON_LENGTH = 1_040_000;

export const fieldNameSchema = singleLineTextSchema
  .min(1, 'Give this field a name.')
  .max(MAX_FIELD_NAME_LENGTH, `Use at most ${MAX_FIELD_NAME_LENGTH} characters.`);

const encodedPolygonSchema = z
  .string()
  .max(MAX_ENCODED_POLYGON_LENGTH, { abort: true })
  .regex(ENCODED_POLYGON_PATTERN);

/** The client chooses `fieldId`, so a repeated request cannot create a second field. */
export const createFieldContract = defineContract({
  name: 'createField',
  input: z.object({
    fieldId: idSchema,
    name: fieldNameSchema,
    encodedPolygon: encodedPolygonSchema,
  }),
  output: z.object({ field: fieldSchema, reward: rewardSchema }),
  timeoutSeconds: SAVE_TIMEOUT_SECONDS,
});

/** A null `name` or `encodedPolygon` keeps the stored value. */
export const updateFieldContract = defineContract({
  name: 'updateField',
  input: z.object({
    fieldId: idSchema,
    name: fieldNameSchema.nullable(),
    encodedPolygon: encodedPolygonSchema.nullable(),
  }),
  output: fieldSchema,
  timeoutSeconds: SAVE_TIMEOUT_SECONDS,
});

export const deleteFieldContract = defineContract({
  name: 'deleteField',
  input: z.object({ fieldId: idSchema }),
  output: z.null(),
});

export const FIELD_REFUSALS = {
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'daily_field_limit',
    `You can add ${DAILY_FIELD_LIMIT} fields a day. Try again tomorrow.`,
  ),
};
