import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectOfflinePhotos } from '@domain/journal/offlineCopy';
import { isPhotoPoint } from '@domain/journal/photoPoint';
import type { JournalRecord } from '@domain/journal/record';

import { cachePhoto, clearPhotoCache, evictPhotosExcept } from '../services/photoCache';
import { OFFLINE_RECORDS_QUERY } from '../services/recordCache';

/** Downloads the photo points of the offline copy, and evicts the photos that have left it. */
export function useOfflinePhotos(): void {
  const { backend, device, mediaStore } = useDependencies();
  const { files, crashReporter } = device;
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const offlineRecords = useQuery(OFFLINE_RECORDS_QUERY).data;

  useEffect(() => {
    let isCancelled = false;
    async function updatePhotoCache(records: JournalRecord[]) {
      await evictPhotosExcept(
        queryClient,
        files,
        selectOfflinePhotos(records).map(({ id }) => id),
      );
      for (const { id } of selectOfflinePhotos(records.filter(isPhotoPoint))) {
        if (isCancelled || !isOnline) return;
        await cachePhoto(queryClient, id, async path =>
          files.downloadToDocuments(await mediaStore.getUrl(id), path),
        );
      }
    }
    if (offlineRecords) updatePhotoCache(offlineRecords).catch(crashReporter.captureError);
    return () => {
      isCancelled = true;
    };
  }, [offlineRecords, isOnline, queryClient, files, mediaStore, crashReporter]);

  useEffect(
    () => () => {
      const isSignedOut = backend.auth.currentUser?.uid !== userId;
      if (isSignedOut) clearPhotoCache(files).catch(crashReporter.captureError);
    },
    [backend, userId, files, crashReporter],
  );
}
