import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { COMMON_REFUSALS } from '@domain/refusal';

import { RefusalError } from './RefusalError';

/** Environment variables. Secrets appear here while a function that declares them runs. */
export type Environment = Record<string, string | undefined>;

/** Parses the settings that `schema` declares. An empty variable counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const names = result.error.issues.map(issue => issue.path.join('.') || issue.message);
  const message = `Missing or invalid setting: ${names.join(', ')}`;
  logger.error(message);
  throw new RefusalError(COMMON_REFUSALS.notConfigured, message);
}
