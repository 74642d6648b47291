import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import type { NetworkMonitor, SplashScreen, WakeLock } from '../system';

export const nativeNetworkMonitor: NetworkMonitor = {
  // `isInternetReachable` is ignored: it is false wherever its probe's host is blocked.
  subscribe: listener => addNetworkListener(state => listener(state.isConnected !== false)),
};

export const nativeSplashScreen: SplashScreen = {
  hide: () => void BootSplash.hide({ fade: true }),
};

export function createNativeWakeLock(): WakeLock {
  let holderCount = 0;
  return {
    acquire() {
      holderCount += 1;
      activateKeepAwake();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) deactivateKeepAwake();
      };
    },
  };
}
