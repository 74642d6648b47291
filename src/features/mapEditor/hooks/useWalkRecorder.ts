import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/hooks/useDependencies';
import { useIsScreenActive } from '@/hooks/useIsForeground';
import { useNowMs } from '@/hooks/useNowMs';
import { usePermission } from '@/hooks/usePermission';
import type { LocationFix } from '@/platform/location';
import { SECOND_MS } from '@domain/time';

const MAX_FIX_AGE_MS = 15 * SECOND_MS;

/** Watches the GPS while the screen is visible, and calls `onFix` while recording. */
export function useWalkRecorder(onFix: (fix: LocationFix) => void) {
  const { location, wakeLock } = useDevice();
  const permission = usePermission('location');
  const isWatching = useIsScreenActive() && permission === 'granted';
  const nowMs = useNowMs(5 * SECOND_MS);
  const [isRecording, setIsRecording] = useState(false);
  const [latestFix, setLatestFix] = useState<LocationFix | null>(null);

  const handleFix = useEffectEvent((fix: LocationFix) => {
    // A new watch can first report a stale, cached fix.
    if (Date.now() - fix.timestampMs > MAX_FIX_AGE_MS) return;
    setLatestFix(fix);
    if (isRecording) onFix(fix);
  });

  useEffect(() => {
    if (isWatching) return location.watchPosition(handleFix, () => setLatestFix(null));
  }, [location, isWatching]);

  useEffect(() => {
    if (isRecording && isWatching) return wakeLock.acquire();
  }, [wakeLock, isRecording, isWatching]);

  const hasSignal = latestFix !== null && nowMs - latestFix.timestampMs <= MAX_FIX_AGE_MS;
  return {
    isDenied: permission === 'denied',
    isRecording,
    accuracyMeters: hasSignal ? latestFix.accuracyMeters : null,
    toggleRecording: () => setIsRecording(!isRecording),
  };
}
