import { stat } from 'react-native-fs';
import type { Image } from 'react-native-nitro-image';

import { fitPhotoSize, type Photo } from '../photos';
import { toFileUri } from './fileUris';

const JPEG_QUALITY = 85;

/** Encodes the pixels of `image` as a temporary JPEG, which has none of the source's EXIF data. */
export async function encodePhoto(image: Image, rotationDegrees = 0): Promise<Photo> {
  const { width, height } = fitPhotoSize(image);
  const resizedImage = await image.resizeAsync(width, height);
  const uprightImage =
    rotationDegrees === 0 ? resizedImage : await resizedImage.rotateAsync(rotationDegrees);
  const filePath = await uprightImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  return {
    uri: toFileUri(filePath),
    sizeBytes: (await stat(filePath)).size,
    width: uprightImage.width,
    height: uprightImage.height,
  };
}
