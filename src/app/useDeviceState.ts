import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppDependencies } from '@/hooks/useDependencies';

/** Passes the device's connection and foreground state to React Query and Firestore. */
export function useDeviceState({ backend: { firestore }, device: { network } }: AppDependencies) {
  useEffect(() => {
    let wasOnline = true;
    return network.subscribe(isOnline => {
      // Left enabled, Firestore would wait out a backoff of up to a minute after a reconnect.
      if (isOnline !== wasOnline) void (isOnline ? enableNetwork : disableNetwork)(firestore);
      wasOnline = isOnline;
      onlineManager.setOnline(isOnline);
    });
  }, [firestore, network]);

  useEffect(() => {
    // iOS is `inactive` under a system prompt, which must not stop the camera or a recording.
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
