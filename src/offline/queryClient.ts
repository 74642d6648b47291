import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { classifyError } from '@/api/errors';
import { FIELD_QUERY_KEY_ROOT } from '@/api/queryKeys';
import type { CrashReporter } from '@/platform/system';
import { MINUTE_MS } from '@domain/time';

import { removeCachedField } from './removeCachedField';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (classifyError(error) === 'unexpected') crashReporter.captureError(error);
  }

  /** Data that the rules now deny must leave the screen and the persisted cache. */
  function discardDeniedData(query: Query<unknown, unknown>) {
    query.setState({ data: undefined });
    const [keyRoot, fieldId] = query.queryKey;
    if (keyRoot === FIELD_QUERY_KEY_ROOT) removeCachedField(queryClient, String(fieldId));
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        reportUnexpectedError(error);
        if (classifyError(error) === 'access_denied') discardDeniedData(query);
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
  return queryClient;
}
