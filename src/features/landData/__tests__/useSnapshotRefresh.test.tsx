import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';
import { HOUR_MS, SECOND_MS } from '@domain/time';
import { buildSnapshots, omitKinds, PARCELS } from '@test/fixtures/parcels';

import { useSnapshotRefresh, type SnapshotRefreshOptions } from '../hooks/useSnapshotRefresh';

const PRAIRIE = PARCELS.intactPrairie;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the hook with current snapshots of every kind, unless `overrides` replaces them. */
async function renderRefreshHook(overrides: Partial<SnapshotRefreshOptions> = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const requestedKinds: SnapshotKind[] = [];
  const options: SnapshotRefreshOptions = {
    field: { id: 'field', boundaryVersion: 1 },
    snapshots: buildSnapshots(PRAIRIE),
    requestRefresh(kind) {
      requestedKinds.push(kind);
      return Promise.resolve({ isAlreadyCurrent: false, status: 'ok' });
    },
    ...overrides,
  };
  const hook = await renderHookAsync(useSnapshotRefresh, {
    initialProps: options,
    wrapper: ({ children }: { children: ReactNode }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await advanceTime(SECOND_MS);
  const getState = (kind: SnapshotKind) => hook.result.current.find(state => state.kind === kind);
  return { hook, options, requestedKinds, getState };
}

test('requests only the missing kinds on mount', async () => {
  const snapshots = buildSnapshots(omitKinds(PRAIRIE, ['fire', 'soil']));

  const { requestedKinds } = await renderRefreshHook({ snapshots });

  expect(requestedKinds).toEqual(['fire', 'soil']);
});

test('requests nothing before the stored snapshots have loaded', async () => {
  const { requestedKinds } = await renderRefreshHook({ snapshots: null });

  expect(requestedKinds).toEqual([]);
});

test('requests a kind that becomes stale while the hook is mounted', async () => {
  const { requestedKinds } = await renderRefreshHook();

  await advanceTime(1.1 * HOUR_MS);

  expect(requestedKinds).toEqual(['air']);
});

describe.each([
  ['offline', (isActive: boolean) => onlineManager.setOnline(isActive)],
  ['in the background', (isActive: boolean) => focusManager.setFocused(isActive)],
])('a kind that becomes stale while the app is %s', (_condition, setActive) => {
  let requestedKinds: SnapshotKind[];

  beforeEach(async () => {
    ({ requestedKinds } = await renderRefreshHook());
    act(() => setActive(false));
    await advanceTime(1.1 * HOUR_MS);
  });

  test('is not requested during that time', () => {
    expect(requestedKinds).toEqual([]);
  });

  test('is requested within a second afterwards', async () => {
    act(() => setActive(true));
    await advanceTime(SECOND_MS);

    expect(requestedKinds).toEqual(['air']);
  });
});

test('requests every kind for a new boundary version', async () => {
  const { hook, options, requestedKinds } = await renderRefreshHook();

  await hook.rerenderAsync({ ...options, field: { id: 'field', boundaryVersion: 2 } });

  expect(requestedKinds).toEqual(SNAPSHOT_KINDS);
});

test('clears isRefreshing when the device goes offline during a request', async () => {
  const { getState } = await renderRefreshHook({
    snapshots: [],
    requestRefresh: () => new Promise(jest.fn()),
  });
  expect(getState('soil')?.isRefreshing).toBe(true);

  act(() => onlineManager.setOnline(false));

  expect(getState('soil')?.isRefreshing).toBe(false);
});

test('refresh returns already_current for a current snapshot', async () => {
  const { getState } = await renderRefreshHook();

  expect(await getState('soil')?.refresh()).toBe('already_current');
});

test('refresh returns failed when the provider fails', async () => {
  const { getState } = await renderRefreshHook({
    snapshots: [],
    requestRefresh: () => Promise.resolve({ isAlreadyCurrent: false, status: 'failed' }),
  });

  expect(await getState('soil')?.refresh()).toBe('failed');
});

test('sets failureMessage when the request is rejected', async () => {
  const { getState } = await renderRefreshHook({
    snapshots: [],
    requestRefresh: () => Promise.reject(new Error('HTTP 500')),
  });

  expect(getState('soil')?.failureMessage).toBe('Something went wrong. Please try again.');
});
