import { randomUUID } from 'node:crypto';

import { createMediaUploadContract, type MediaFile, type MimeType } from '@domain/media/media';

import { invokeCallable, type Caller } from './invokeCallable';

/** Uploads `bytes` as `caller` through a signed URL, as the app does. */
export async function uploadMedia(
  caller: Caller,
  bytes: Uint8Array,
  mimeType: MimeType,
  durationMs: number | null = null,
): Promise<MediaFile> {
  const file = { id: randomUUID(), mimeType, sizeBytes: bytes.length, durationMs };
  const { upload } = await invokeCallable(caller, createMediaUploadContract, file);
  if (!upload) throw new Error(`media/${file.id} is already stored`);

  const body = new Uint8Array(bytes);
  const response = await fetch(upload.url, { method: 'PUT', headers: upload.headers, body });
  if (!response.ok) throw new Error(`Upload failed with HTTP ${response.status}`);
  return file;
}
