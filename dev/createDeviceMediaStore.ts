import type { MediaStore } from '@/api/mediaStore';
import type { FileStore } from '@/platform/files';

/** A `MediaStore` that keeps every file on the device, for tests that have no bucket. */
export function createDeviceMediaStore(files: FileStore): MediaStore {
  const getObjectKey = (mediaId: string) => `mediaStore/${mediaId}`;
  return {
    async put(file, uri) {
      await files.copyToDocuments(uri, getObjectKey(file.id));
      return { objectKey: getObjectKey(file.id) };
    },
    getUrl: mediaId => Promise.resolve(files.getDocumentUri(getObjectKey(mediaId))),
    delete: mediaId => files.deleteDocument(getObjectKey(mediaId)),
  };
}
