import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';

import { callFunction } from '@/api/callFunction';
import { showRewardToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useDependencies, type AppDependencies } from '@/hooks/useDependencies';
import { isPhoto } from '@domain/journal/record';
import { syncJournalContract } from '@domain/journal/sync';

import { JournalOutboxContext, UnsyncedItemsContext } from './hooks/useJournalOutbox';
import { useOfflineJournal } from './hooks/useOfflineJournal';
import { useOfflinePhotos } from './hooks/useOfflinePhotos';
import { buildUnsyncedItems } from './services/journalItems';
import { createJournalOutbox } from './services/journalOutbox';
import { cachePhoto } from './services/photoCache';
import { cacheMutationResults } from './services/recordCache';

function createConnectedOutbox(
  { backend, device: { storage, files, crashReporter }, mediaStore }: AppDependencies,
  queryClient: QueryClient,
  userId: string,
) {
  return createJournalOutbox({
    userId,
    storage,
    files,
    mediaStore,
    crashReporter,
    async syncJournal(input) {
      const output = await callFunction(backend, syncJournalContract, input);
      cacheMutationResults(queryClient, output.results);
      showRewardToast(output.reward);
      return output;
    },
    async onMediaSynced(media, uri) {
      if (!isPhoto(media)) return;
      await cachePhoto(queryClient, media.id, path => files.copyToDocuments(uri, path));
    },
  });
}

/** Runs the signed-in user's journal outbox and maintains the journal's offline copy. */
export function JournalProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { userId } = useAccount();
  const { files } = dependencies.device;
  const [outbox] = useState(() => createConnectedOutbox(dependencies, queryClient, userId));
  const outboxItems = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  const unsyncedItems = useMemo(
    () => buildUnsyncedItems(outboxItems, userId, files),
    [outboxItems, userId, files],
  );

  useEffect(() => outbox.start(), [outbox]);
  useOfflineJournal();
  useOfflinePhotos();

  return (
    <JournalOutboxContext value={outbox}>
      <UnsyncedItemsContext value={unsyncedItems}>{children}</UnsyncedItemsContext>
    </JournalOutboxContext>
  );
}
