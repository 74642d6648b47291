import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import type { FileStore } from '@/platform/files';

const PHOTO_CACHE_DIRECTORY = 'photoCache';
const CACHED_PHOTO_QUERY_KEY = ['journal', 'cachedPhoto'] as const;

function getCachedPhotoPath(mediaId: string): string {
  return `${PHOTO_CACHE_DIRECTORY}/${mediaId}.jpg`;
}

/** The data is the photo's path in the documents directory, once the file is complete. */
export function getCachedPhotoQuery(mediaId: string | undefined) {
  return queryOptions<string>({
    queryKey: [...CACHED_PHOTO_QUERY_KEY, mediaId],
    queryFn: skipToken,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Calls `writeFile` unless the photo is cached or being cached. Never rejects. */
export function cachePhoto(
  queryClient: QueryClient,
  mediaId: string,
  writeFile: (relativePath: string) => Promise<void>,
): Promise<void> {
  const path = getCachedPhotoPath(mediaId);
  return queryClient.prefetchQuery({
    ...getCachedPhotoQuery(mediaId),
    queryFn: () => writeFile(path).then(() => path),
  });
}

export async function evictPhotosExcept(
  queryClient: QueryClient,
  files: FileStore,
  retainedMediaIds: string[],
): Promise<void> {
  const retainedPaths = new Set(retainedMediaIds.map(getCachedPhotoPath));
  for (const [queryKey, path] of queryClient.getQueriesData<string>({
    queryKey: CACHED_PHOTO_QUERY_KEY,
  })) {
    if (path === undefined || retainedPaths.has(path)) continue;
    queryClient.removeQueries({ queryKey });
    await files.deleteDocument(path);
  }
}

export function clearPhotoCache(files: FileStore): Promise<void> {
  return files.deleteDocument(PHOTO_CACHE_DIRECTORY);
}
