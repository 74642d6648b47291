import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../files';
import { toFileUri } from './fileUris';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    // On Android, the library's file provider exposes only the caches directory.
    const filePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(filePath, content, encoding);
    await Share.open({ url: toFileUri(filePath), type: mimeType, failOnCancel: false });
  },
};
