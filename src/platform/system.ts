export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then with every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface CrashReporter {
  captureError: (error: unknown) => void;
}

export interface SplashScreen {
  hide: () => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire: () => () => void;
}
