import { formatISO } from 'date-fns/formatISO';
import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { gps as gpsGroup } from 'exifreader/groups';
import { DateTimeOriginal, OffsetTimeOriginal, Orientation } from 'exifreader/tags/exif';

import { positionSchema } from '@domain/geo/position';
import { zonedTimeSchema } from '@domain/journal/zonedTime';

import type { LibraryPhoto } from './photos';

interface PhotoMetadata extends Pick<LibraryPhoto, 'takenAt' | 'position'> {
  /** Clockwise rotation that makes the stored pixels upright. */
  rotationDegrees: number;
}

const ROTATION_DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 90,
  6: 90,
  7: 270,
  8: 270,
};

const exifReader = createReader({
  formats: [heic, jpeg, png, webp],
  groups: [gpsGroup],
  tags: [DateTimeOriginal, OffsetTimeOriginal, Orientation],
});

/** Without `utcOffset`, the wall-clock time is kept and given this phone's offset on that date. */
export function parseExifTime(exifTime: string, utcOffset: string | undefined): string | null {
  const localTime = exifTime.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  if (!zonedTimeSchema.safeParse(`${localTime}Z`).success) return null;
  return (
    zonedTimeSchema.safeParse(`${localTime}${utcOffset}`).data ?? formatISO(new Date(localTime))
  );
}

/** Reads the capture time, position and rotation from the EXIF data of an image file. */
export async function readPhotoMetadata(bytes: Uint8Array): Promise<PhotoMetadata> {
  try {
    const { exif, gps } = await exifReader.load(bytes);
    const exifTime = exif?.DateTimeOriginal?.description ?? '';
    const position = positionSchema.safeParse([gps?.Longitude, gps?.Latitude]).data;
    // Android redacts a position by setting it to zero.
    const hasPosition = position?.some(degrees => degrees !== 0);
    return {
      takenAt: parseExifTime(exifTime, exif?.OffsetTimeOriginal?.description),
      position: position && hasPosition ? position : null,
      rotationDegrees: ROTATION_DEGREES_BY_ORIENTATION[exif?.Orientation?.value ?? 1] ?? 0,
    };
  } catch {
    // The reader throws for a format without metadata support.
    return { takenAt: null, position: null, rotationDegrees: 0 };
  }
}
