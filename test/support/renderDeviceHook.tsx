import { NavigationContainer } from '@react-navigation/native';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DependenciesContext, type AppDependencies } from '@/hooks/useDependencies';
import type { Device } from '@/platform/device';

/** Renders a hook that uses no dependency but `device`, with the app in the foreground. */
export function renderDeviceHook<Result>(device: Device, useHook: () => Result) {
  const dependencies = { device } as AppDependencies;
  const queryClient = new QueryClient();
  focusManager.setFocused(true);
  return renderHookAsync(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </DependenciesContext>
    ),
  });
}

/** Runs `action`, and then the promise callbacks and renders that it causes. */
export async function runAndFlush(action: () => void): Promise<void> {
  await act(() => Promise.resolve(action()));
}

export function setAppState(state: 'active' | 'background'): Promise<void> {
  return runAndFlush(() => focusManager.setFocused(state === 'active'));
}
