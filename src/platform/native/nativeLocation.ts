import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';

import { SECOND_MS } from '@domain/time';

import type { LocationFix, LocationProvider } from '../location';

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

function startWatch(watchers: ReadonlySet<Watcher>): number {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `auto` uses GPS alone, which reports nothing indoors or with only the coarse permission.
    // The library still falls back to GPS on a phone without Google Play services.
    locationProvider: 'playServices',
  });
  return Geolocation.watchPosition(
    response => watchers.forEach(watcher => watcher.onFix(toLocationFix(response))),
    () => watchers.forEach(watcher => watcher.onError()),
    // The default `distanceFilter` of 100 m would suppress every refinement of the first fix.
    { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0, interval: SECOND_MS },
  );
}

/** Watchers share one watch, because the library can give a new watch the id of a running one. */
export function createNativeLocation(): LocationProvider {
  const watchers = new Set<Watcher>();
  let watchId: number;

  return {
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (watchers.size === 1) watchId = startWatch(watchers);
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) Geolocation.clearWatch(watchId);
      };
    },
  };
}
