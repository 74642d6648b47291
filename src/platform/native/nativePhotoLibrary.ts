import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { readPhotoMetadata } from '../photoMetadata';
import type { PhotoLibrary } from '../photos';
import { encodePhoto } from './encodePhoto';
import { toFilePath } from './fileUris';
import { nativeFileStore } from './nativeFileStore';

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    // The picker's own resizing would remove the EXIF data before it is read.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
    if (response.errorCode) throw new Error(`launchImageLibrary failed: ${response.errorCode}`);
    const uri = response.assets?.[0]?.uri;
    if (!uri) return null;

    const { takenAt, position, rotationDegrees } = await readPhotoMetadata(
      await nativeFileStore.readBytes(uri),
    );
    const image = await Images.loadFromFileAsync(toFilePath(uri));
    // iOS applies the EXIF orientation when it decodes; Android does not.
    const photo = await encodePhoto(image, Platform.OS === 'android' ? rotationDegrees : 0);
    return { ...photo, takenAt, position };
  },
};
