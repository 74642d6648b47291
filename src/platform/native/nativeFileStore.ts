import { toByteArray } from 'base64-js';
import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  type DownloadResult,
} from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

import { SIGNED_URL_LIFETIME_MS } from '@domain/media/media';

import type { FileStore } from '../files';
import { toFilePath, toFileUri } from './fileUris';

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function deleteIfExists(filePath: string): Promise<void> {
  if (await exists(filePath)) await unlink(filePath);
}

function createParentDirectory(filePath: string): Promise<void> {
  return mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
}

function runDownload(fromUrl: string, toFile: string): Promise<DownloadResult> {
  return new Promise((resolve, reject) => {
    // When the connection drops on iOS, the library calls this and never settles its promise.
    const resumable = () => reject(new Error('Download was interrupted'));
    downloadFile({ fromUrl, toFile, resumable }).promise.then(resolve, reject);
  });
}

/** Downloads to a temporary file first, so that `filePath` never holds part of a response. */
export async function downloadToPath(url: string, filePath: string): Promise<void> {
  const partialPath = `${CachesDirectoryPath}/${createUuid()}.partial`;
  const { statusCode } = await runDownload(url, partialPath);
  if (statusCode !== 200) throw new Error(`Download failed with HTTP ${statusCode}`);
  await createParentDirectory(filePath);
  await deleteIfExists(filePath);
  await moveFile(partialPath, filePath);
}

export const nativeFileStore: FileStore = {
  async copyToDocuments(sourceUri, relativePath) {
    const sourcePath = toFilePath(sourceUri);
    const targetPath = getDocumentPath(relativePath);
    if (sourcePath === targetPath) return;
    await createParentDirectory(targetPath);
    // iOS does not overwrite.
    await deleteIfExists(targetPath);
    await copyFile(sourcePath, targetPath);
  },
  downloadToDocuments: (url, relativePath) => downloadToPath(url, getDocumentPath(relativePath)),
  getDocumentUri: relativePath => toFileUri(getDocumentPath(relativePath)),
  deleteDocument: relativePath => deleteIfExists(getDocumentPath(relativePath)),
  readBytes: async uri => toByteArray(await readFile(toFilePath(uri), 'base64')),
  async upload(uri, url, headers) {
    // The blob stays in native memory, so the file never passes through JavaScript.
    const body = await (await fetch(uri)).blob();
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), SIGNED_URL_LIFETIME_MS);
    try {
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        // Android sends the blob's own type, and the signature covers the content type.
        body: body.slice(0, body.size, headers['content-type']),
        signal: abortController.signal,
      });
      if (!response.ok) throw new Error(`Upload failed with HTTP ${response.status}`);
    } finally {
      clearTimeout(timer);
    }
  },
};
