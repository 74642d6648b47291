import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionKind, Permissions, PermissionStatus } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

const IOS_PERMISSIONS: Record<PermissionKind, Permission[]> = {
  camera: [IOS.CAMERA],
  microphone: [IOS.MICROPHONE],
  location: [IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<PermissionKind, Permission[]> = {
  camera: [ANDROID.CAMERA],
  microphone: [ANDROID.RECORD_AUDIO],
  // Android 12 ignores a request for fine location alone, and the user may grant only coarse.
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
};

function listSystemPermissions(kind: PermissionKind): Permission[] {
  return (Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS)[kind];
}

function combineStatuses(statusByPermission: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) return 'granted';
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

// Android cancels a request that is made while the prompt of another is showing.
let latestRequest: Promise<unknown> = Promise.resolve();

export const nativePermissions: Permissions = {
  check: kind => checkMultiple(listSystemPermissions(kind)).then(combineStatuses),
  request(kind) {
    const request = latestRequest.then(() => requestMultiple(listSystemPermissions(kind)));
    latestRequest = Promise.allSettled([request]);
    return request.then(combineStatuses);
  },
  openSettings: () => openSettings('application'),
};
