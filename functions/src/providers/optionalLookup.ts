import * as logger from 'firebase-functions/logger';

import { ProviderError } from './http';

/** Returns null when the provider of `lookup` fails. Use it for optional data only. */
export async function ignoreProviderError<Value>(lookup: Promise<Value>): Promise<Value | null> {
  try {
    return await lookup;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn(error.message);
    return null;
  }
}
