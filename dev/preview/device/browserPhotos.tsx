import { useImperativeHandle, useState } from 'react';

import { readPhotoMetadata } from '@/platform/photoMetadata';
import {
  fitPhotoSize,
  type CameraViewProps,
  type Photo,
  type PhotoLibrary,
} from '@/platform/photos';

import { CAMERA_SAMPLE_PATHS } from '../../samples/cameraSamples';
import { chooseFile, readBlob } from './browserFiles';

async function encodePhoto(source: Blob): Promise<Photo> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, width, height };
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const { takenAt, position } = await readPhotoMetadata(new Uint8Array(await file.arrayBuffer()));
    return { ...(await encodePhoto(file)), takenAt, position };
  },
};

/** Shows a sample picture; a click moves to the next one. */
export function SampleCameraView({ ref, onError }: CameraViewProps) {
  const [sampleIndex, setSampleIndex] = useState(0);
  const samplePath = CAMERA_SAMPLE_PATHS[sampleIndex % CAMERA_SAMPLE_PATHS.length];
  const url = `${window.previewSettings.addresses.servicesUrl}${samplePath}`;

  useImperativeHandle(ref, () => ({ capturePhoto: async () => encodePhoto(await readBlob(url)) }));

  return (
    <img
      src={url}
      alt="Sample camera"
      crossOrigin="anonymous"
      onClick={() => setSampleIndex(sampleIndex + 1)}
      onError={() => onError(new Error(`Sample picture ${samplePath} failed to load`))}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
