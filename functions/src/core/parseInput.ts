import { z } from 'zod';

import { COMMON_REFUSALS } from '@domain/refusal';

import { RefusalError } from './RefusalError';

const MAX_VALIDATION_MESSAGE_LENGTH = 500;

/** A length limit can cut an emoji in half, and Firestore fails a commit that contains the half. */
function replaceLoneSurrogates(value: unknown): unknown {
  if (typeof value === 'string') return value.replace(/\p{Surrogate}/gu, '\uFFFD');
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, property]) => [key, replaceLoneSurrogates(property)]),
  );
}

/** Parses the `data` of a callable request, or throws the `invalidInput` refusal. */
export function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(replaceLoneSurrogates(data));
  if (result.success) return result.data;
  const message = z.prettifyError(result.error).slice(0, MAX_VALIDATION_MESSAGE_LENGTH);
  throw new RefusalError(COMMON_REFUSALS.invalidInput, message);
}
