import { SPECIES_REFUSALS } from '@domain/species/speciesProfile';

import { RefusalError } from '../core/RefusalError';
import { ProviderError } from '../providers/http';
import { createSourceSignal } from '../providers/timeouts';

/** Gives `operation` a deadline, and turns a GBIF failure into a refusal that the app can explain. */
export async function runWithGbifDeadline<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(createSourceSignal());
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    throw new RefusalError(SPECIES_REFUSALS.unavailable, error.message);
  }
}
