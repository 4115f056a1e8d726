/** Reads a photo's size as she will see it. */
import { Image } from 'react-native';

import type { Photo } from '../../types/device';

/**
 * React Native allows for all eight EXIF orientations. vision-camera's size allows for
 * none, and image-picker's on Android misses the two that both turn and mirror.
 */
export async function uprightPhoto(uri: string): Promise<Photo> {
  const { width, height } = await Image.getSize(uri);
  if (!(width > 0 && height > 0)) {
    throw new Error('The file is not a picture');
  }
  return { uri, width, height };
}
