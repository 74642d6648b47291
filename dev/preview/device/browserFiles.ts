import type { DocumentPicker, FileStore, ShareSheet } from '@/platform/files';

const CACHE_NAME = 'documents';

/** Object URLs of the files in the browser's Cache Storage, which serves as the documents directory. */
const uriByPath = new Map<string, string>();

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Download failed with HTTP ${response.status}`);
  return response.blob();
}

export async function restoreDocuments(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) uriByPath.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }
}

export function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFileStore: FileStore = {
  async copyToDocuments(sourceUri, relativePath) {
    const blob = await readBlob(sourceUri);
    await (await caches.open(CACHE_NAME)).put(`/${relativePath}`, new Response(blob));
    uriByPath.set(relativePath, URL.createObjectURL(blob));
  },
  downloadToDocuments: (url, relativePath) => browserFileStore.copyToDocuments(url, relativePath),
  getDocumentUri: relativePath => uriByPath.get(relativePath) ?? 'data:,',
  async deleteDocument(relativePath) {
    const cache = await caches.open(CACHE_NAME);
    const directoryPrefix = relativePath.replace(/\/?$/, '/');
    for (const storedPath of uriByPath.keys()) {
      if (storedPath !== relativePath && !storedPath.startsWith(directoryPrefix)) continue;
      uriByPath.delete(storedPath);
      await cache.delete(`/${storedPath}`);
    }
  },
  readBytes: async uri => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  async upload(uri, url, headers) {
    const response = await fetch(url, { method: 'PUT', headers, body: await readBlob(uri) });
    if (!response.ok) throw new Error(`Upload failed with HTTP ${response.status}`);
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile('');
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, readBytes };
  },
};

/** Downloads the file in place of sharing it. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const blob =
      encoding === 'base64'
        ? await readBlob(`data:${mimeType};base64,${content}`)
        : new Blob([content], { type: mimeType });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
