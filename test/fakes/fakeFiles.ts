import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/platform/files';

export interface FakeFileStore extends FileStore {
  bytesByUri: Map<string, Uint8Array>;
  isFull: boolean;
  isUploadFailing: boolean;
  writeTemporaryFile: (bytes: Uint8Array) => string;
  /** Moves the documents directory and deletes temporary files, as an iOS app update does. */
  simulateAppUpdate: () => void;
}

export function createFakeFileStore(): FakeFileStore {
  const bytesByUri = new Map<string, Uint8Array>();
  let documentsUri = `file:///${randomUUID()}/documents/`;

  const files: FakeFileStore = {
    bytesByUri,
    isFull: false,
    isUploadFailing: false,
    writeTemporaryFile(bytes) {
      const uri = `file:///temporary/${randomUUID()}`;
      bytesByUri.set(uri, bytes);
      return uri;
    },
    simulateAppUpdate() {
      const previousUri = documentsUri;
      const documents = [...bytesByUri].filter(([uri]) => uri.startsWith(previousUri));
      documentsUri = `file:///${randomUUID()}/documents/`;
      bytesByUri.clear();
      documents.forEach(([uri, bytes]) =>
        bytesByUri.set(uri.replace(previousUri, documentsUri), bytes),
      );
    },
    async copyToDocuments(sourceUri, relativePath) {
      if (files.isFull) throw new Error('ENOSPC: no space left on device');
      bytesByUri.set(files.getDocumentUri(relativePath), await files.readBytes(sourceUri));
    },
    async downloadToDocuments(url, relativePath) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Download failed with HTTP ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await files.copyToDocuments(files.writeTemporaryFile(bytes), relativePath);
    },
    getDocumentUri: relativePath => documentsUri + relativePath,
    deleteDocument(relativePath) {
      const targetUri = files.getDocumentUri(relativePath).replace(/\/$/, '');
      for (const uri of bytesByUri.keys()) {
        if (uri === targetUri || uri.startsWith(`${targetUri}/`)) bytesByUri.delete(uri);
      }
      return Promise.resolve();
    },
    readBytes(uri) {
      const bytes = bytesByUri.get(uri);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${uri}`));
    },
    async upload(uri, url, headers) {
      if (files.isUploadFailing) throw new Error('Network request failed');
      const body = Buffer.from(await files.readBytes(uri));
      const response = await fetch(url, { method: 'PUT', headers, body });
      if (!response.ok) throw new Error(`Upload failed with HTTP ${response.status}`);
    },
  };
  return files;
}
