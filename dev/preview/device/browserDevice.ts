import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';

import type { Device } from '@/platform/device';
import type { PermissionKind, PermissionStatus } from '@/platform/permissions';

import { getSwitches, setSwitches, subscribeToSwitches } from '../switches';
import { createBrowserAudioPlayer, sampleAudioRecorder } from './browserAudio';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker, browserFileStore, browserShareSheet } from './browserFiles';
import { BrowserMapView } from './BrowserMapView';
import { browserPhotoLibrary, SampleCameraView } from './browserPhotos';
import { simulatedLocation } from './simulatedLocation';

function getPermissionStatus(kind: PermissionKind): Promise<PermissionStatus> {
  return Promise.resolve(getSwitches()[kind] ? 'granted' : 'blocked');
}

/** Acts as a user who leaves for Settings, grants everything and returns to the app. */
function simulateSettingsVisit(): Promise<void> {
  focusManager.setFocused(false);
  setSwitches({ camera: true, microphone: true, location: true });
  setTimeout(() => focusManager.setFocused(true), 100);
  return Promise.resolve();
}

function subscribeToNetwork(listener: (isOnline: boolean) => void) {
  const notify = () => listener(getSwitches().online && navigator.onLine);
  const unsubscribe = subscribeToSwitches(notify);
  window.addEventListener('online', notify);
  window.addEventListener('offline', notify);
  notify();
  return () => {
    unsubscribe();
    window.removeEventListener('online', notify);
    window.removeEventListener('offline', notify);
  };
}

export const browserDevice: Device = {
  audioRecorder: sampleAudioRecorder,
  createAudioPlayer: createBrowserAudioPlayer,
  crashReporter: { captureError: error => console.error(error) },
  documentPicker: browserDocumentPicker,
  files: browserFileStore,
  location: simulatedLocation,
  network: { subscribe: subscribeToNetwork },
  permissions: {
    check: getPermissionStatus,
    request: getPermissionStatus,
    openSettings: simulateSettingsVisit,
  },
  photoLibrary: browserPhotoLibrary,
  shareSheet: browserShareSheet,
  splashScreen: { hide: () => undefined },
  storage: createAsyncStorage('wildacre'),
  wakeLock: { acquire: () => () => undefined },
  CameraView: SampleCameraView,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
};
