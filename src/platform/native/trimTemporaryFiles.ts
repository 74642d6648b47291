import { CachesDirectoryPath, readDir, TemporaryDirectoryPath, unlink } from 'react-native-fs';

const MAX_TEMPORARY_BYTES = 50_000_000;

/**
 * Deletes the oldest captures, picked photos, played recordings and shared files beyond
 * `MAX_TEMPORARY_BYTES`. Subdirectories belong to libraries, which limit them on their own.
 */
export async function trimTemporaryFiles(): Promise<void> {
  // On Android both constants name one directory.
  const directoryPaths = [...new Set([CachesDirectoryPath, TemporaryDirectoryPath])];
  const listings = await Promise.all(directoryPaths.map(directoryPath => readDir(directoryPath)));
  const newestFiles = listings
    .flat()
    .filter(entry => entry.isFile())
    .sort((first, second) => Number(second.mtime) - Number(first.mtime));

  let totalBytes = 0;
  for (const file of newestFiles) {
    totalBytes += file.size;
    if (totalBytes > MAX_TEMPORARY_BYTES) await unlink(file.path);
  }
}
