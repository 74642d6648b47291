import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDependencies';
import type { MediaLocator } from '@/hooks/useMediaUrl';

import { getCachedPhotoQuery } from '../services/photoCache';

/** Returns the cached file of `locator` if there is one, and otherwise `locator`. */
export function useCachedLocator(locator: MediaLocator | null): MediaLocator | null {
  const { files } = useDevice();
  const mediaId = locator && 'mediaId' in locator ? locator.mediaId : undefined;
  const cachedPath = useQuery(getCachedPhotoQuery(mediaId)).data;
  return cachedPath ? { uri: files.getDocumentUri(cachedPath) } : locator;
}
