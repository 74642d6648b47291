import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { callFunction } from '@/api/callFunction';
import { useDependencies } from '@/hooks/useDependencies';
import { useField } from '@/hooks/useFields';
import type { MediaLocator } from '@/hooks/useMediaUrl';
import {
  identifyBirdCallContract,
  identifyPhotoContract,
  type IdentificationRequest,
} from '@domain/identification/contracts';
import { isPhoto, type RecordLocation, type RecordMedia } from '@domain/journal/record';

/** The photo or recording to identify: a new capture, or the media of a journal entry. */
export interface IdentificationSubject {
  media: RecordMedia;
  locator: MediaLocator;
  takenAt: string;
  location: RecordLocation | null;
  fieldId: string | null;
}

/** Uploads and identifies `subject` once. Offline, it starts when the connection returns. */
export function useIdentification(subject: IdentificationSubject) {
  const { backend, mediaStore } = useDependencies();
  const { media, locator, takenAt, location, fieldId } = subject;
  const field = useField(fieldId);
  const request: IdentificationRequest = {
    mediaId: media.id,
    takenAt,
    // Without coordinates, the field's centroid selects the region of the native status.
    position: location?.position ?? field?.centroid ?? null,
  };

  const query = useQuery({
    // `useId` gives each mount a new identification, whose points are current.
    queryKey: ['identification', media.id, useId()],
    async queryFn() {
      if ('uri' in locator) await mediaStore.put(media, locator.uri);
      return isPhoto(media)
        ? callFunction(backend, identifyPhotoContract, { ...request, correction: null })
        : callFunction(backend, identifyBirdCallContract, request);
    },
    // Every fetch counts against the daily limit.
    staleTime: 'static',
  });

  return { query, request };
}
