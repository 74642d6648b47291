import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { nativePermissions } from '../nativePermissions';
import { createNativeNetworkMonitor, createNativeWakeLock } from '../nativeSystem';
import { scrubEvent } from '../scrubEvent';

const mockRequestMultiple = jest.fn<Promise<Record<string, string>>, []>();
let mockIsConnected: boolean | null;

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: {}, IOS: {} },
  requestMultiple: () => mockRequestMultiple(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: object) => void) =>
    listener({ isConnected: mockIsConnected }),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'requestable'],
  [{ fine: 'blocked', coarse: 'blocked' }, 'blocked'],
  [{ fine: 'unavailable', coarse: 'unavailable' }, 'blocked'],
])('combines the permission statuses %j as %s', async (statuses, expected) => {
  mockRequestMultiple.mockResolvedValueOnce(statuses);

  expect(await nativePermissions.request('location')).toBe(expected);
});

test('a failed permission request does not block the next one', async () => {
  mockRequestMultiple
    .mockRejectedValueOnce(new Error('No activity'))
    .mockResolvedValueOnce({ camera: 'granted' });

  const results = await Promise.allSettled([
    nativePermissions.request('location'),
    nativePermissions.request('camera'),
  ]);

  expect(results[1]).toEqual({ status: 'fulfilled', value: 'granted' });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  mockIsConnected = isConnected;

  createNativeNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('keeps the screen on while any wake lock is held', () => {
  const wakeLock = createNativeWakeLock();
  wakeLock.acquire();
  const releaseWakeLock = wakeLock.acquire();

  releaseWakeLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('lets the screen time out when the last wake lock is released', () => {
  const releaseWakeLock = createNativeWakeLock().acquire();

  releaseWakeLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a crash report keeps only the type and stack of an exception', () => {
  const stacktrace = { frames: [{ function: 'saveEntry' }] };

  const event = scrubEvent({
    type: undefined,
    message: 'Orchids by the gate',
    user: { email: 'robin@wildacre.example' },
    extra: { position: [-93.52, 42.1] },
    breadcrumbs: [{ message: 'GET /16/15743/24302' }],
    exception: {
      values: [{ type: 'TypeError', value: 'Invalid note "Orchids by the gate"', stacktrace }],
    },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'TypeError', stacktrace }] } });
});
