import Geolocation from '@react-native-community/geolocation';

import { createNativeLocation } from '../nativeLocation';

let mockReportPosition: (response: object) => void;
let mockReportError: (error: { message: string }) => void;

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  clearWatch: jest.fn(),
  watchPosition: jest.fn(
    (onPosition: typeof mockReportPosition, onError: typeof mockReportError) => {
      mockReportPosition = onPosition;
      mockReportError = onError;
      return 7;
    },
  ),
}));

const RESPONSE = { coords: { latitude: 42.1, longitude: -93.5, accuracy: 8 }, timestamp: 1000 };
const LOCATION_OFF_ERROR = { message: 'Location not available (FusedLocationProvider/settings).' };

beforeEach(() => jest.clearAllMocks().useFakeTimers());

test('reports a position with longitude first', () => {
  const onFix = jest.fn();
  createNativeLocation().watchPosition(onFix, jest.fn());

  mockReportPosition(RESPONSE);

  expect(onFix).toHaveBeenCalledWith({
    position: [-93.5, 42.1],
    accuracyMeters: 8,
    timestampMs: 1000,
  });
});

test('two watchers share one watch', () => {
  const location = createNativeLocation();

  location.watchPosition(jest.fn(), jest.fn());
  location.watchPosition(jest.fn(), jest.fn());

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('keeps the watch while another watcher remains', () => {
  const location = createNativeLocation();
  const stopWatching = location.watchPosition(jest.fn(), jest.fn());
  location.watchPosition(jest.fn(), jest.fn());

  stopWatching();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('clears the watch when its last watcher unsubscribes', () => {
  const stopWatching = createNativeLocation().watchPosition(jest.fn(), jest.fn());

  stopWatching();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('restarts a watch that failed because location was switched off', () => {
  createNativeLocation().watchPosition(jest.fn(), jest.fn());

  mockReportError(LOCATION_OFF_ERROR);
  jest.advanceTimersByTime(3000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('cancels the restart when the last watcher unsubscribes', () => {
  const stopWatching = createNativeLocation().watchPosition(jest.fn(), jest.fn());
  mockReportError(LOCATION_OFF_ERROR);

  stopWatching();
  jest.advanceTimersByTime(3000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('keeps the watch through a loss of signal', () => {
  createNativeLocation().watchPosition(jest.fn(), jest.fn());

  mockReportError({ message: 'Location not available (FusedLocationProvider).' });

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});
