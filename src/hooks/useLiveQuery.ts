import { hashKey, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { classifyError } from '@/api/errors';
import type { DataSource } from '@/api/firestoreReads';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import { acquireListener } from '@/offline/sharedListeners';

interface LiveQueryOptions<Data> {
  /** Must identify `source`: the listener restarts only when this key changes. */
  queryKey: QueryKey;
  source: DataSource<Data>;
  /** Whether the data is available offline after a restart. Defaults to true. */
  isPersisted?: boolean;
}

/** A query that a Firestore listener keeps current while the calling component is mounted. */
export function useLiveQuery<Data>({
  queryKey,
  source,
  isPersisted = true,
}: LiveQueryOptions<Data>) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: source.fetch,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });

  const startListener = useEffectEvent(() => acquireListener(queryClient, queryKey, source));
  const queryHash = hashKey(queryKey);
  const isDenied = query.isError && classifyError(query.error) === 'access_denied';
  // After a denial the data is cleared, so the listener restarts only once a fetch has succeeded.
  const canListen = !isDenied && (query.data !== undefined || query.errorUpdateCount === 0);
  useEffect(() => (canListen ? startListener() : undefined), [queryHash, canListen]);

  return query;
}
