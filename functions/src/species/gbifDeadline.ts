import { SPECIES_REFUSALS } from '@domain/species/speciesProfile';
import { SECOND_MS } from '@domain/time';

import { RefusalError } from '../core/RefusalError';
import { ProviderError } from '../providers/http';

const GBIF_TIMEOUT_MS = 15 * SECOND_MS;

/** Gives `operation` a deadline, and turns a GBIF failure into a refusal that the app can explain. */
export async function runWithGbifDeadline<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(AbortSignal.timeout(GBIF_TIMEOUT_MS));
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    throw new RefusalError(SPECIES_REFUSALS.unavailable, error.message);
  }
}
