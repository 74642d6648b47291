import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import { SECOND_MS } from '@domain/time';

import type { LocationFix, LocationProvider } from '../location';

const RESTART_DELAY_MS = 3 * SECOND_MS;
/** Android's errors for a watch that did not start because the phone's location is switched off. */
const LOCATION_OFF_PATTERN = /FusedLocationProvider\/settings|No location provider available/;

interface Watcher {
  onFix: (fix: LocationFix) => void;
  onError: () => void;
}

function toLocationFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    position: [coords.longitude, coords.latitude],
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

function startNativeWatch(
  onFix: Watcher['onFix'],
  onError: (error: GeolocationError) => void,
): number {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `auto` uses GPS alone, which reports nothing indoors or with only the coarse permission.
    // The library still falls back to GPS on a phone without Google Play services.
    locationProvider: 'playServices',
  });
  return Geolocation.watchPosition(
    response => onFix(toLocationFix(response)),
    onError,
    // The default `distanceFilter` of 100 m would suppress every refinement of the first fix.
    { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0, interval: SECOND_MS },
  );
}

/** Watchers share one watch, because the library can give a new watch the id of a running one. */
export function createNativeLocation(): LocationProvider {
  const watchers = new Set<Watcher>();
  let watchId: number;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startWatch() {
    watchId = startNativeWatch(fix => watchers.forEach(watcher => watcher.onFix(fix)), handleError);
  }

  function stopWatch() {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  }

  function handleError({ message }: GeolocationError) {
    if (LOCATION_OFF_PATTERN.test(message)) {
      // Switching location on in the quick settings raises no event.
      stopWatch();
      restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
    }
    watchers.forEach(watcher => watcher.onError());
  }

  return {
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (watchers.size === 1) startWatch();
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) stopWatch();
      };
    },
  };
}
