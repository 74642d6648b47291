import type { ComponentProps } from 'react';

import { MediaImage } from '@/components/MediaImage';

import { useCachedLocator } from '../hooks/useCachedLocator';

/** A `MediaImage` that prefers the journal's photo cache, so it also shows offline. */
export function RecordPhoto({ locator, ...props }: ComponentProps<typeof MediaImage>) {
  return <MediaImage locator={useCachedLocator(locator)} {...props} />;
}
