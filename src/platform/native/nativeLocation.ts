import Geolocation from '@react-native-community/geolocation';

import { SECOND_MS } from '@domain/time';

import type { LocationProvider } from '../location';

export const nativeLocation: LocationProvider = {
  watchPosition(onFix, onError) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'auto',
    });
    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          position: [coords.longitude, coords.latitude],
          accuracyMeters: coords.accuracy,
          timestampMs: timestamp,
        }),
      onError,
      // The default `distanceFilter` of 100 m would suppress every refinement of the first fix.
      { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0, interval: SECOND_MS },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
