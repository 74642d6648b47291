import { QueryClient } from '@tanstack/react-query';

import type { DataSource } from '@/api/firestoreReads';

import { acquireListener } from '../sharedListeners';

function createFakeSource() {
  const queryClient = new QueryClient();
  const unsubscribe = jest.fn();
  const subscribe = jest.fn<() => void, Parameters<DataSource<string>['subscribe']>>(
    () => unsubscribe,
  );
  return {
    subscribe,
    unsubscribe,
    addCaller: () => acquireListener(queryClient, ['fields'], { subscribe }),
    failListener: () => subscribe.mock.lastCall?.[1](new Error('permission-denied')),
  };
}

test('callers of one query share a listener', () => {
  const { addCaller, subscribe } = createFakeSource();

  addCaller();
  addCaller();

  expect(subscribe).toHaveBeenCalledTimes(1);
});

test('the listener stops only when its last caller releases it', () => {
  const { addCaller, unsubscribe } = createFakeSource();
  const [releaseFirst, releaseSecond] = [addCaller(), addCaller()];

  releaseFirst();
  expect(unsubscribe).toHaveBeenCalledTimes(0);
  releaseSecond();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('a new caller restarts a listener that has failed', () => {
  const { addCaller, failListener, subscribe } = createFakeSource();
  addCaller();
  failListener();

  addCaller();

  expect(subscribe).toHaveBeenCalledTimes(2);
});
