import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Device } from '../device';
import type { CrashReporter } from '../system';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { createNativeAudioRecorder } from './nativeAudioRecorder';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { createNativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { nativePermissions } from './nativePermissions';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativeShareSheet } from './nativeShareSheet';
import {
  createNativeNetworkMonitor,
  createNativeWakeLock,
  nativeSplashScreen,
} from './nativeSystem';
import { trimTemporaryFiles } from './trimTemporaryFiles';

export function createNativeDevice(crashReporter: CrashReporter): Device {
  trimTemporaryFiles().catch(crashReporter.captureError);
  return {
    audioRecorder: createNativeAudioRecorder(),
    createAudioPlayer: createNativeAudioPlayer,
    crashReporter,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStore,
    location: createNativeLocation(),
    network: createNativeNetworkMonitor(),
    permissions: nativePermissions,
    photoLibrary: nativePhotoLibrary,
    shareSheet: nativeShareSheet,
    splashScreen: nativeSplashScreen,
    storage: createAsyncStorage('wildacre'),
    wakeLock: createNativeWakeLock(),
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
    MapView: NativeMapView,
  };
}
