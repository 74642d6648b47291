import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { MediaStore } from '@/api/mediaStore';
import { SIGNED_URL_LIFETIME_MS } from '@domain/media/media';
import { MINUTE_MS } from '@domain/time';

import { useDependencies } from './useDependencies';

/** A file on the device, or an object in the media store. */
export type MediaLocator = { uri: string } | { mediaId: string };

export function getMediaUrlQueryOptions(mediaStore: MediaStore, mediaId: string | null) {
  return queryOptions({
    queryKey: ['mediaUrl', mediaId],
    queryFn: mediaId === null ? skipToken : () => mediaStore.getUrl(mediaId),
    staleTime: SIGNED_URL_LIFETIME_MS - MINUTE_MS,
    // A new URL would download a picture that is already on screen again.
    refetchOnWindowFocus: false,
  });
}

/** Resolves `locator` to a URI, which is undefined while it is loading or unavailable. */
export function useMediaUrlQuery(locator: MediaLocator | null) {
  const { mediaStore } = useDependencies();
  const mediaId = locator && 'mediaId' in locator ? locator.mediaId : null;
  const { data, isError, refetch } = useQuery(getMediaUrlQueryOptions(mediaStore, mediaId));
  return {
    uri: locator && 'uri' in locator ? locator.uri : data,
    isError,
    refetch: () => {
      if (mediaId !== null) void refetch();
    },
  };
}

export function useMediaUrl(locator: MediaLocator | null): string | undefined {
  return useMediaUrlQuery(locator).uri;
}
