import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useDevice } from '@/hooks/useDependencies';
import { createQueryClient } from '@/offline/queryClient';
import { clearPersistedQueries, persistQueries, restoreQueries } from '@/offline/queryPersistence';

import { StartupPage } from './StartupPage';

interface QueryProviderProps {
  /** Null while signed out, which clears the persisted cache. */
  userId: string | null;
  children: ReactNode;
}

export function QueryProvider({ userId, children }: QueryProviderProps) {
  const { crashReporter, storage } = useDevice();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const preparation =
      userId === null
        ? clearPersistedQueries(storage)
        : restoreQueries(queryClient, storage, userId);
    void preparation.catch(crashReporter.captureError).then(() => setIsReady(true));
    return userId === null ? undefined : persistQueries(queryClient, storage, userId);
  }, [crashReporter, queryClient, storage, userId]);

  return (
    <QueryClientProvider client={queryClient}>
      {isReady ? children : <StartupPage />}
    </QueryClientProvider>
  );
}
