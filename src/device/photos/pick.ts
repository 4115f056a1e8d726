/** Choosing a photo from her library, with react-native-image-picker. */
import { launchImageLibrary } from 'react-native-image-picker';

import { requireSpace } from './space';
import { uprightPhoto } from './uprightPhoto';
import { JPEG_QUALITY, LONGEST_SIDE } from '../../services/posture/photoLimits';
import type { Photo } from '../../types/device';

export async function pick(): Promise<Photo | null> {
  // A quality below 1 makes the picker encode the pixels afresh, without location data.
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    quality: JPEG_QUALITY,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
  });
  if (didCancel) {
    return null;
  }
  // On a full phone the picker reports success and hands over a file that is cut short.
  await requireSpace();
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(`The picker gave no photo (${errorCode})`);
  }
  const photo = await uprightPhoto(asset.uri);
  // Android hands over the original, location and all, when it could not encode it.
  if (Math.max(photo.width, photo.height) > LONGEST_SIDE) {
    throw new Error('The picker could not encode the photo');
  }
  return photo;
}
