import type { ComponentType } from 'react';

import type { AudioPlayer, AudioRecorder } from './audio';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker, FileStore, ShareSheet } from './files';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { Permissions } from './permissions';
import type { CameraViewProps, PhotoLibrary } from './photos';
import type { KeyValueStorage } from './storage';
import type { CrashReporter, NetworkMonitor, SplashScreen, WakeLock } from './system';

/** The device capabilities that an entry point hands to the app. */
export interface Device {
  audioRecorder: AudioRecorder;
  createAudioPlayer: () => AudioPlayer;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  files: FileStore;
  location: LocationProvider;
  network: NetworkMonitor;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
