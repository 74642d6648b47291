import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { classifyError } from '@/api/errors';
import type { CrashReporter } from '@/platform/system';
import { MINUTE_MS } from '@domain/time';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (classifyError(error) === 'unexpected') crashReporter.captureError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        reportUnexpectedError(error);
        // Data that the rules now deny must leave the screen and the persisted cache.
        if (classifyError(error) === 'access_denied') query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        retry: (failureCount, error) => failureCount < 1 && classifyError(error) === 'connection',
      },
      // Offline, a mutation fails at once instead of pausing. Only the outbox defers writes.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}
