import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDependencies } from './useDependencies';
import { useIsScreenActive } from './useIsForeground';
import { getMediaUrlQueryOptions, type MediaLocator } from './useMediaUrl';

export type PlaybackStatus = 'stopped' | 'loading' | 'playing' | 'paused' | 'failed';

/** Stops whichever player started last, so that only one recording is audible at a time. */
let stopLatestPlayback: (() => void) | null = null;

function claimAudioOutput(stopPlayback: () => void) {
  stopLatestPlayback?.();
  stopLatestPlayback = stopPlayback;
}

/** Plays `locator`. Playback stops when it changes, or when the screen stops being active. */
export function useAudioPlayback(locator: MediaLocator) {
  const { device, mediaStore } = useDependencies();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const [player] = useState(device.createAudioPlayer);
  const [status, setStatus] = useState<PlaybackStatus>('stopped');
  const [positionMs, setPositionMs] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  const stopPlayback = useCallback(() => {
    if (!abortControllerRef.current) return;
    abortControllerRef.current.abort();
    abortControllerRef.current = null;
    player.stop().catch(device.crashReporter.captureError);
    setStatus('stopped');
    setPositionMs(0);
  }, [player, device]);

  async function loadAndPlay(signal: AbortSignal) {
    const uri =
      'uri' in locator
        ? locator.uri
        : await queryClient.fetchQuery({
            ...getMediaUrlQueryOptions(mediaStore, locator.mediaId),
            networkMode: 'always',
          });
    if (signal.aborted) return;
    await player.play(uri, { onProgress: setPositionMs, onEnd: stopPlayback });
    if (!signal.aborted) setStatus('playing');
  }

  function startPlayback() {
    claimAudioOutput(stopPlayback);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setStatus('loading');
    loadAndPlay(signal).catch(() => {
      if (!signal.aborted) setStatus('failed');
    });
  }

  function togglePlayback() {
    if (status === 'loading') return stopPlayback();
    if (status === 'stopped' || status === 'failed') return startPlayback();
    const isPausing = status === 'playing';
    setStatus(isPausing ? 'paused' : 'playing');
    (isPausing ? player.pause() : player.resume()).catch(() => setStatus('failed'));
  }

  const locatorKey = 'uri' in locator ? locator.uri : locator.mediaId;
  useEffect(() => stopPlayback, [stopPlayback, locatorKey, isScreenActive]);

  // The screen timeout would send the app to the background, which stops playback.
  useEffect(() => (status === 'playing' ? device.wakeLock.acquire() : undefined), [device, status]);

  return { status, positionMs, startPlayback, stopPlayback, togglePlayback };
}
