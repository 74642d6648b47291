import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import type { NetworkMonitor, SplashScreen, WakeLock } from '../system';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The reachability probe polls a Google server, and fails wherever that host is blocked.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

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
