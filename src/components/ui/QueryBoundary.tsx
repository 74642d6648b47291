import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { getUserMessage, isFirestoreUnavailable } from '@/api/errors';
import { resetConnectionBackoff } from '@/api/firestoreConnection';
import { useBackend } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ActionButton } from './ActionButton';
import { MessagePanel } from './MessagePanel';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeleton: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, cached or fresh; without data, its offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  offlineMessage = 'This hasn’t been saved on your phone yet. It will load when you reconnect.',
  children,
}: QueryBoundaryProps<Data>) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflinePanel message={offlineMessage} />;
  if (query.error) return <ErrorPanel error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}

export function OfflinePanel({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <MessagePanel icon={CloudOff} tone="amber" title="You’re offline" message={message}>
      {children}
    </MessagePanel>
  );
}

export function ErrorPanel({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { firestore } = useBackend();

  function handleRetry() {
    if (isFirestoreUnavailable(error)) resetConnectionBackoff(firestore);
    onRetry();
  }

  return (
    <MessagePanel
      icon={CircleAlert}
      tone="red"
      title="Couldn’t load this"
      message={getUserMessage(error)}
    >
      <ActionButton label="Retry" variant="outline" icon={RefreshCw} onPress={handleRetry} />
    </MessagePanel>
  );
}
