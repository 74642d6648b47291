import { v7 as createUuid } from 'uuid';

import type { Recording } from '@/hooks/useAudioRecording';
import type { Photo } from '@/platform/photos';
import type { RecordMedia } from '@domain/journal/record';

export function createPhotoMedia({ sizeBytes }: Photo): RecordMedia {
  return { id: createUuid(), mimeType: 'image/jpeg', sizeBytes, durationMs: null, waveform: [] };
}

export function createAudioMedia({
  mimeType,
  sizeBytes,
  durationMs,
  waveform,
}: Recording): RecordMedia {
  return { id: createUuid(), mimeType, sizeBytes, durationMs, waveform };
}
