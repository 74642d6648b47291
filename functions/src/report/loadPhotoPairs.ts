import * as logger from 'firebase-functions/logger';

import type { PhotoRecord, RecordGroup } from '@domain/report/journalEvidence';

import type { FunctionDependencies } from '../core/context';
import { findMedia, readMediaBytes } from '../media/mediaObjects';

const MAX_PAIR_COUNT = 12;

/** The PDF embeds JPEG bytes unchanged, so this limit bounds the size of the response. */
const MAX_TOTAL_PHOTO_BYTES = 10 * 1024 * 1024;

export interface LoadedPhoto {
  record: PhotoRecord;
  /** Null when the object could not be read. */
  bytes: Buffer | null;
}

export interface PhotoPair {
  before: LoadedPhoto;
  after: LoadedPhoto;
}

/** Keeps the most recently repeated pairs that fit within both limits. */
function selectPairs(pairs: RecordGroup<PhotoRecord>[]): RecordGroup<PhotoRecord>[] {
  const selectedPairs = [];
  let remainingBytes = MAX_TOTAL_PHOTO_BYTES;
  for (const pair of pairs.toSorted((left, right) => right.last.takenAtMs - left.last.takenAtMs)) {
    const sizeBytes = pair.first.media.sizeBytes + pair.last.media.sizeBytes;
    if (sizeBytes > remainingBytes) continue;
    remainingBytes -= sizeBytes;
    selectedPairs.push(pair);
  }
  return selectedPairs.slice(0, MAX_PAIR_COUNT);
}

async function loadPhoto(context: FunctionDependencies, record: PhotoRecord): Promise<LoadedPhoto> {
  try {
    const media = await findMedia(context, record.media.id);
    return { record, bytes: media && (await readMediaBytes(context, media)) };
  } catch (error) {
    logger.warn(`Failed to read media/${record.media.id} for a report`, error);
    return { record, bytes: null };
  }
}

export function loadPhotoPairs(
  context: FunctionDependencies,
  pairs: RecordGroup<PhotoRecord>[],
): Promise<PhotoPair[]> {
  return Promise.all(
    selectPairs(pairs).map(async ({ first, last }) => ({
      before: await loadPhoto(context, first),
      after: await loadPhoto(context, last),
    })),
  );
}
