import { unzipSync } from 'fflate';

import { MAX_BOUNDARY_FILE_BYTES } from './boundary';
import { BoundaryFileError } from './fileFormat';

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

// The macOS archiver adds a `._name` metadata entry beside each file.
function isKmlEntry(path: string): boolean {
  return /\.kml$/i.test(path) && !/(^|\/)\._/.test(path);
}

/** Returns the KML entries of an archive, main document first. Sizes are checked before inflating. */
export function extractKmlEntries(archive: Uint8Array): Uint8Array[] {
  let totalBytes = 0;
  const entries = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!isKmlEntry(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_BOUNDARY_FILE_BYTES) {
        throw new BoundaryFileError('file_too_large', `KML entries inflate to ${totalBytes} bytes`);
      }
      return true;
    },
  });
  const { 'doc.kml': mainEntry, ...otherEntries } = entries;
  return [mainEntry, ...Object.values(otherEntries)].filter(entry => entry !== undefined);
}
