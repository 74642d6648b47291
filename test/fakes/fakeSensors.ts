import type { LocationFix, LocationProvider } from '@/platform/location';
import type { PermissionKind, Permissions, PermissionStatus } from '@/platform/permissions';
import type { NetworkMonitor } from '@/platform/system';

export function createFakeNetwork(): NetworkMonitor & { setOnline: (isOnline: boolean) => void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
  };
}

type FakeFix = Pick<LocationFix, 'position'> & Partial<LocationFix>;

/** Reports the current fix to each new watcher, and every later `setFix`. Null means no signal. */
export function createFakeLocation(): LocationProvider & { setFix: (fix: FakeFix | null) => void } {
  const listeners = new Set<(fix: LocationFix) => void>();
  let currentFix: FakeFix | null = { position: [-93.52, 42.1] };

  function reportFix(listener: (fix: LocationFix) => void) {
    if (currentFix) listener({ accuracyMeters: 5, timestampMs: Date.now(), ...currentFix });
  }

  return {
    setFix(fix) {
      currentFix = fix;
      listeners.forEach(reportFix);
    },
    watchPosition(onFix) {
      listeners.add(onFix);
      reportFix(onFix);
      return () => listeners.delete(onFix);
    },
  };
}

interface FakePermissions extends Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { camera: 'granted', microphone: 'granted', location: 'granted' },
    settingsOpenCount: 0,
    check: kind => Promise.resolve(permissions.statuses[kind]),
    request: kind => permissions.check(kind),
    openSettings() {
      permissions.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return permissions;
}
