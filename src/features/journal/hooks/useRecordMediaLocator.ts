import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDependencies';
import type { MediaLocator } from '@/hooks/useMediaUrl';

import type { JournalItem } from '../services/journalItems';
import { getCachedPhotoQuery } from '../services/photoCache';

/** Returns the cached file of `locator` if there is one, and otherwise `locator`. */
export function useCachedLocator(locator: MediaLocator | null): MediaLocator | null {
  const { files } = useDevice();
  const mediaId = locator && 'mediaId' in locator ? locator.mediaId : undefined;
  const cachedPath = useQuery(getCachedPhotoQuery(mediaId)).data;
  return cachedPath ? { uri: files.getDocumentUri(cachedPath) } : locator;
}

/** Locates the media of `item`, preferring a copy on the device. */
export function useRecordMediaLocator(item: JournalItem): MediaLocator | null {
  return useCachedLocator(item.mediaLocator);
}
