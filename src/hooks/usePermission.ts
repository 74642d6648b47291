import { useEffect, useRef, useState } from 'react';

import type { PermissionKind, PermissionStatus } from '@/platform/permissions';

import { useDevice } from './useDependencies';
import { useIsForeground } from './useIsForeground';

export type PermissionState = 'pending' | 'granted' | 'denied';

/** Requests `kind` once when `isEnabled`, and checks it again on each return to the foreground. */
export function usePermission(kind: PermissionKind, isEnabled = true): PermissionState {
  const { permissions } = useDevice();
  const isForeground = useIsForeground();
  const [state, setState] = useState<PermissionState>('pending');
  const requestRef = useRef<Promise<PermissionStatus>>(null);

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    // Android's prompt sends the app to the background, so the request must outlive this effect.
    requestRef.current ??= permissions.request(kind);
    requestRef.current
      .then(() => permissions.check(kind))
      .then(
        status => setState(status === 'granted' ? 'granted' : 'denied'),
        () => setState('denied'),
      );
  }, [permissions, kind, isEnabled, isForeground]);

  return state;
}
