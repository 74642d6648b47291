import type { Firestore } from 'firebase-admin/firestore';

import type { Environment } from '@functions/core/settings';
import type { ProviderContext } from '@functions/providers/providerContext';

const ABSENT_DOCUMENT = {
  get: () => Promise.resolve({ exists: false }),
  set: () => Promise.resolve(),
};

/** Returns a context whose cache is always empty, so adapters run without a database. */
export function createUncachedContext(environment: Environment): ProviderContext {
  return {
    // The cast is safe because adapters use Firestore only through `readThroughCache`.
    firestore: { doc: () => ABSENT_DOCUMENT } as unknown as Firestore,
    getEnvironment: () => environment,
    getNowMs: Date.now,
  };
}
