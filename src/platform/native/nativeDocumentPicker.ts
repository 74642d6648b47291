import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { unlink } from 'react-native-fs';

import type { DocumentPicker } from '../files';
import { toFilePath } from './fileUris';
import { nativeFileStore } from './nativeFileStore';

// A cloud provider's `content://` URI has no path, so the document is copied before it is read.
async function readDocumentBytes(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  try {
    return await nativeFileStore.readBytes(copy.localUri);
  } finally {
    await unlink(toFilePath(copy.localUri));
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // Providers report GeoJSON, KML and KMZ under inconsistent types, so a filter would hide them.
      const [{ uri, name, size }] = await pick({ type: [types.allFiles] });
      return { name: name ?? '', sizeBytes: size, readBytes: () => readDocumentBytes(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
