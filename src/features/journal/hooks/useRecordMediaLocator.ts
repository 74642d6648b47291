import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDependencies';
import type { MediaLocator } from '@/hooks/useMediaUrl';

import type { JournalItem } from '../services/journalItems';
import { getCachedPhotoQuery } from '../services/photoCache';

/** Locates the media of `item`, preferring a copy on the device. */
export function useRecordMediaLocator(item: JournalItem): MediaLocator | null {
  const { files } = useDevice();
  const cachedPath = useQuery(getCachedPhotoQuery(item.record.media?.id)).data;
  return cachedPath ? { uri: files.getDocumentUri(cachedPath) } : item.mediaLocator;
}
