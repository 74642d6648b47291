import type { Ref } from 'react';

import type { Position } from '@domain/geo/position';

const MAX_PHOTO_EDGE_PIXELS = 1600;

export function fitPhotoSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** A temporary, upright JPEG without EXIF, at most `MAX_PHOTO_EDGE_PIXELS` on its longer edge. */
export interface Photo {
  uri: string;
  sizeBytes: number;
  width: number;
  height: number;
}

export interface LibraryPhoto extends Photo {
  /** ISO 8601 time with its UTC offset, from EXIF. */
  takenAt: string | null;
  /** From EXIF. Android's photo picker usually removes it. */
  position: Position | null;
}

export interface PhotoLibrary {
  /** Resolves to null when the user cancels. */
  pickPhoto: () => Promise<LibraryPhoto | null>;
}

export interface CameraHandle {
  capturePhoto: (options: { isFlashOn: boolean }) => Promise<Photo>;
}

/** The view fills its parent. The camera permission must be granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Must be false while the screen is unfocused or the app is in the background. */
  isActive: boolean;
  /** Called when the device has no usable camera. */
  onError: (error: Error) => void;
}
