import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/useDependencies';
import { useMediaUrl } from '@/hooks/useMediaUrl';

/** Downloads the recording `mediaId` ahead of its playback. */
export function useAudioPreload(mediaId: string | undefined): void {
  const [player] = useState(useDevice().createAudioPlayer);
  const url = useMediaUrl(mediaId === undefined ? null : { mediaId });

  useEffect(() => {
    // After a failed download, playback streams the same URL and reports its own failure.
    if (url !== undefined) player.preload(url).catch(() => undefined);
  }, [player, url]);
}
