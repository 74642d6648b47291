import { useEffect, useState } from 'react';

import type { LocationFix } from '@/platform/location';
import { SECOND_MS } from '@domain/time';

import { useDevice } from './useDependencies';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';

export type DeviceLocation =
  | { status: 'locating' | 'denied' | 'unavailable'; fix: null }
  | { status: 'located'; fix: LocationFix };

const MAX_FIX_AGE_MS = 15 * SECOND_MS;
const FIRST_FIX_TIMEOUT_MS = 20 * SECOND_MS;
const TARGET_ACCURACY_METERS = 10;

function selectBetterFix(currentFix: LocationFix | null, nextFix: LocationFix): LocationFix {
  if (!currentFix || nextFix.timestampMs - currentFix.timestampMs > MAX_FIX_AGE_MS) return nextFix;
  const accuracyLimitMeters = Math.max(currentFix.accuracyMeters, TARGET_ACCURACY_METERS);
  return nextFix.accuracyMeters <= accuracyLimitMeters ? nextFix : currentFix;
}

/** Watches the position while `isEnabled`, and returns the most accurate recent fix. */
export function useDeviceLocation(isEnabled = true): DeviceLocation {
  const { location } = useDevice();
  const permission = usePermission('location', isEnabled);
  const isWatching = useIsForeground() && isEnabled && permission === 'granted';
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isWatching) return;
    const handleFailure = () => setHasFailed(true);
    const timer = setTimeout(handleFailure, FIRST_FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(nextFix => {
      if (Date.now() - nextFix.timestampMs > MAX_FIX_AGE_MS) return;
      setFix(currentFix => selectBetterFix(currentFix, nextFix));
    }, handleFailure);
    return () => {
      clearTimeout(timer);
      stopWatching();
      // The user may have moved by the time the watch resumes.
      setFix(null);
      setHasFailed(false);
    };
  }, [location, isWatching]);

  if (permission === 'denied') return { status: 'denied', fix: null };
  if (fix) return { status: 'located', fix };
  return { status: hasFailed ? 'unavailable' : 'locating', fix: null };
}
