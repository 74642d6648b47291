import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import sharp from 'sharp';

import { parseExifTime } from '../../photoMetadata';
import type { CameraHandle } from '../../photos';
import { NativeCameraView } from '../NativeCameraView';
import { nativePhotoLibrary } from '../nativePhotoLibrary';

function mockCreateImage(width: number, height: number): object {
  return {
    width,
    height,
    resizeAsync: (newWidth: number, newHeight: number) =>
      Promise.resolve(mockCreateImage(newWidth, newHeight)),
    rotateAsync: () => Promise.resolve(mockCreateImage(height, width)),
    saveToTemporaryFileAsync: () => Promise.resolve('/tmp/encoded.jpg'),
  };
}

const mockState: { fileBase64: string; camera?: { hasFlash: boolean } } = { fileBase64: '' };
const mockCamera = jest.fn((_props: object) => null);
const mockCapturePhoto = jest.fn((_settings: object) =>
  Promise.resolve({
    toImageAsync: () => Promise.resolve(mockCreateImage(3000, 4000)),
    dispose: jest.fn(),
  }),
);

jest.mock('react-native-fs', () => ({
  readFile: () => Promise.resolve(mockState.fileBase64),
  stat: () => Promise.resolve({ size: 900 }),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(() =>
    Promise.resolve({ assets: [{ uri: 'file:///tmp/picked.jpg' }] }),
  ),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: () => Promise.resolve(mockCreateImage(4000, 3000)) },
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: (props: object) => mockCamera(props),
  CommonResolutions: {},
  useCameraDevice: () => mockState.camera,
  usePhotoOutput: () => ({ capturePhoto: mockCapturePhoto }),
}));

function createJpeg() {
  return sharp({ create: { width: 8, height: 6, channels: 3, background: 'green' } }).jpeg();
}

async function pickJpeg(jpeg: ReturnType<typeof createJpeg>) {
  mockState.fileBase64 = (await jpeg.toBuffer()).toString('base64');
  return nativePhotoLibrary.pickPhoto();
}

function renderCamera(isActive = true) {
  const props = { ref: createRef<CameraHandle>(), onError: jest.fn() };
  render(<NativeCameraView {...props} isActive={isActive} />);
  return props;
}

beforeEach(() => {
  mockState.camera = { hasFlash: false };
});

test('returns null when the photo picker is canceled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });

  expect(await nativePhotoLibrary.pickPhoto()).toBeNull();
});

test('reads the time, offset and position of a gallery photo', async () => {
  const jpeg = createJpeg().withExif({
    IFD2: { DateTimeOriginal: '2026:06:14 08:00:00', OffsetTimeOriginal: '+02:00' },
    IFD3: {
      GPSLatitudeRef: 'S',
      GPSLatitude: '33/1 30/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '70/1 15/1 0/1',
    },
  });

  expect(await pickJpeg(jpeg)).toMatchObject({
    takenAt: '2026-06-14T08:00:00+02:00',
    position: [-70.25, -33.5],
  });
});

test('gives a gallery photo without EXIF no time and no position', async () => {
  expect(await pickJpeg(createJpeg())).toMatchObject({ takenAt: null, position: null });
});

test('returns a resized copy, not the gallery file', async () => {
  expect(await pickJpeg(createJpeg())).toMatchObject({
    uri: 'file:///tmp/encoded.jpg',
    width: 1600,
    height: 1200,
  });
});

test('applies the EXIF orientation on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  const photo = await pickJpeg(createJpeg().withMetadata({ orientation: 6 }));
  platform.restore();

  expect(photo).toMatchObject({ width: 1200, height: 1600 });
});

test('keeps the wall-clock time of EXIF without an offset', () => {
  expect(parseExifTime('2026:06:14 08:00:00', undefined)).toMatch(/^2026-06-14T08:00:00/);
});

test('ignores the zero date of a camera whose clock is unset', () => {
  expect(parseExifTime('0000:00:00 00:00:00', undefined)).toBeNull();
});

test('resizes a captured photo', async () => {
  const photo = await renderCamera().ref.current?.capturePhoto({ isFlashOn: false });

  expect(photo).toEqual({
    uri: 'file:///tmp/encoded.jpg',
    sizeBytes: 900,
    width: 1200,
    height: 1600,
  });
});

test('does not request the flash of a camera that has none', async () => {
  await renderCamera().ref.current?.capturePhoto({ isFlashOn: true });

  expect(mockCapturePhoto.mock.lastCall?.[0]).toEqual({ flashMode: 'off' });
});

test('deactivates the camera session', () => {
  renderCamera(false);

  expect(mockCamera.mock.lastCall?.[0]).toMatchObject({ isActive: false });
});

test('reports a device without a camera', () => {
  jest.useFakeTimers();
  mockState.camera = undefined;
  const { onError } = renderCamera();

  act(() => jest.advanceTimersByTime(5000));
  jest.useRealTimers();

  expect(onError).toHaveBeenCalledTimes(1);
});
