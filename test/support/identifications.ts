import { randomBytes } from 'node:crypto';

import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { saveRecords, uploadRecordPhoto } from '@dev/functions/saveRecords';
import type { CallableInput } from '@domain/callable';
import type { Position } from '@domain/geo/position';
import { identifyPhotoContract } from '@domain/identification/contracts';
import type { FunctionDependencies } from '@functions/core/context';

import { createFixedModels } from '../fakes/fixedModels';

const IOWA_POSITION: Position = [-93.52, 42.1];

export const IOWA_CAPTURE = { position: IOWA_POSITION, takenAt: '2026-07-14T08:00:00-05:00' };

/** Uploads a photo taken in Iowa, and returns a function that identifies it. */
export async function uploadTestPhoto(caller: Caller, bytes: Uint8Array = randomBytes(64)) {
  const media = await uploadRecordPhoto(caller, bytes);

  function identifyPhoto(
    input: Partial<CallableInput<typeof identifyPhotoContract>> = {},
    overrides: Partial<FunctionDependencies> = {},
  ) {
    const request = { ...IOWA_CAPTURE, mediaId: media.id, correction: null, ...input };
    return invokeCallable(caller, identifyPhotoContract, request, overrides);
  }

  return { media, identifyPhoto };
}

/** Saves a photo sighting of `scientificName` for `caller`. */
export async function collectSpecies(caller: Caller, scientificName: string, bytes?: Uint8Array) {
  const { media, identifyPhoto } = await uploadTestPhoto(caller, bytes);
  const { id } = await identifyPhoto({}, createFixedModels([{ scientificName, confidence: 0.9 }]));
  await saveRecords(caller, [
    {
      type: 'sighting',
      identificationId: id,
      species: { scientificName },
      media,
      takenAt: IOWA_CAPTURE.takenAt,
      location: null,
      fieldId: null,
      text: '',
    },
  ]);
}
