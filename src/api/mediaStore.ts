import DataLoader from 'dataloader';

import type { FileStore } from '@/platform/files';
import {
  createMediaUploadContract,
  deleteMediaContract,
  getMediaUrlsContract,
  MAX_MEDIA_URL_BATCH_SIZE,
  MEDIA_REFUSALS,
  type MediaFile,
} from '@domain/media/media';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { ConnectionError, UserFacingError } from './errors';

export interface MediaStore {
  /** Uploads the local file at `uri`. Idempotent by `file.id`. */
  put: (file: MediaFile, uri: string) => Promise<{ objectKey: string }>;
  /** Returns a URL that is valid for `SIGNED_URL_LIFETIME_MS`. */
  getUrl: (mediaId: string) => Promise<string>;
  /** Deletes an upload that no record uses. Deleting a record deletes its media on the server. */
  delete: (mediaId: string) => Promise<void>;
}

const URL_BATCH_DELAY_MS = 10;

/** Stores media in the Firebase project's bucket through signed URLs. */
export function createBucketMediaStore(backend: Backend, files: FileStore): MediaStore {
  async function loadUrls(mediaIds: readonly string[]) {
    const input = { mediaIds: [...mediaIds] };
    const { urlByMediaId } = await callFunction(backend, getMediaUrlsContract, input);
    return mediaIds.map(
      mediaId =>
        urlByMediaId[mediaId] ??
        new UserFacingError(MEDIA_REFUSALS.accessDenied.userMessage, `No URL for ${mediaId}`),
    );
  }
  const urlLoader = new DataLoader<string, string>(loadUrls, {
    cache: false,
    maxBatchSize: MAX_MEDIA_URL_BATCH_SIZE,
    batchScheduleFn: dispatch => setTimeout(dispatch, URL_BATCH_DELAY_MS),
  });

  return {
    async put(file, uri) {
      const { objectKey, upload } = await callFunction(backend, createMediaUploadContract, file);
      try {
        if (upload) await files.upload(uri, upload.url, upload.headers);
      } catch {
        // The cause is dropped because it can contain the signed URL.
        throw new ConnectionError(`Upload of media ${file.id} failed`);
      }
      return { objectKey };
    },
    getUrl: mediaId => urlLoader.load(mediaId),
    async delete(mediaId) {
      await callFunction(backend, deleteMediaContract, { mediaId });
    },
  };
}
