import { randomBytes } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/platform/datePicker';
import type { Device } from '@/platform/device';
import type { SharedFile } from '@/platform/files';
import type { CameraViewProps, LibraryPhoto, Photo } from '@/platform/photos';

import { createFakeAudioOutput, createFakeAudioRecorder } from './fakeAudio';
import { createFakeFileStore } from './fakeFiles';
import { FakeMapView } from './FakeMapView';
import { createFakeLocation, createFakeNetwork, createFakePermissions } from './fakeSensors';
import { createFakeStorage } from './fakeStorage';

/** What the user supplies to the system's pickers and camera. Null cancels the picker. */
interface DeviceInputs {
  cameraBytes: Uint8Array;
  libraryPhoto: (Pick<LibraryPhoto, 'takenAt' | 'position'> & { bytes: Uint8Array }) | null;
  document: { name: string; bytes: Uint8Array } | null;
  date: Date | null;
}

interface DeviceOutputs {
  sharedFiles: SharedFile[];
  reportedErrors: unknown[];
  wakeLockCount: number;
}

/** An in-memory phone. Tests set `inputs`, drive the sensors and read `outputs`. */
export function createFakeDevice() {
  const inputs: DeviceInputs = {
    cameraBytes: randomBytes(64),
    libraryPhoto: null,
    document: null,
    date: null,
  };
  const outputs: DeviceOutputs = { sharedFiles: [], reportedErrors: [], wakeLockCount: 0 };
  const files = createFakeFileStore();
  const audioOutput = createFakeAudioOutput();

  function writePhoto(bytes: Uint8Array): Photo {
    return {
      uri: files.writeTemporaryFile(bytes),
      sizeBytes: bytes.length,
      width: 1200,
      height: 1600,
    };
  }

  function CameraView({ ref, isActive }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: () => Promise.resolve(writePhoto(inputs.cameraBytes)),
    }));
    return <View testID={isActive ? 'active-camera' : 'inactive-camera'} />;
  }

  function DatePicker({ onConfirm, onCancel }: DatePickerProps) {
    const handleOpen = useEffectEvent(() => (inputs.date ? onConfirm(inputs.date) : onCancel()));
    useEffect(() => handleOpen(), []);
    return null;
  }

  const device = {
    audioRecorder: createFakeAudioRecorder(files),
    createAudioPlayer: audioOutput.createAudioPlayer,
    crashReporter: { captureError: error => void outputs.reportedErrors.push(error) },
    documentPicker: {
      pickDocument() {
        if (!inputs.document) return Promise.resolve(null);
        const { name, bytes } = inputs.document;
        return Promise.resolve({
          name,
          sizeBytes: bytes.length,
          readBytes: () => Promise.resolve(bytes),
        });
      },
    },
    files,
    location: createFakeLocation(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    photoLibrary: {
      pickPhoto() {
        if (!inputs.libraryPhoto) return Promise.resolve(null);
        const { bytes, ...metadata } = inputs.libraryPhoto;
        return Promise.resolve({ ...writePhoto(bytes), ...metadata });
      },
    },
    shareSheet: { shareFile: file => Promise.resolve(void outputs.sharedFiles.push(file)) },
    splashScreen: { hide: () => undefined },
    storage: createFakeStorage(),
    wakeLock: {
      acquire() {
        outputs.wakeLockCount += 1;
        return () => void (outputs.wakeLockCount -= 1);
      },
    },
    CameraView,
    DatePicker,
    MapView: FakeMapView,
  } satisfies Device;

  return { ...device, id: randomBytes(8).toString('hex'), audioOutput, inputs, outputs };
}
export type FakeDevice = ReturnType<typeof createFakeDevice>;
