import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// FlashList measures native views, and renders no rows until they have a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Firestore's React Native build needs XMLHttpRequest. xhr2 warns about a GET with an empty body.
globalThis.XMLHttpRequest = class extends jest.requireActual<typeof XMLHttpRequest>('xhr2') {
  // With keep-alive, xhr2 destroys sockets that later requests use, and Firestore backs off for 10 s.
  readonly nodejsHttpAgent = new Agent({ keepAlive: false });

  override send(body?: XMLHttpRequestBodyInit | null) {
    super.send(body || undefined);
  }
};

// The preset schedules frames with no delay, so a looping animation would occupy a whole core.
globalThis.requestAnimationFrame = callback => Number(setTimeout(() => callback(Date.now()), 50));

// Emulator responses update the app at times that no test controls, so they cannot be in `act`.
const logError = console.error;
console.error = (...args: unknown[]) => {
  if (!/not (wrapped in|configured to support) act\(/.test(String(args[0]))) logError(...args);
};

// React captures a stack for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// Firestore logs a connection error whenever a test closes the app or takes it offline.
setLogLevel('silent');

// The first call of a function starts an emulator process.
configure({ asyncUtilTimeout: 45_000 });
