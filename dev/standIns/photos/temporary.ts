/** The browser's temporary files: JPEGs held in memory under an object URL. */
import { JPEG_QUALITY, LONGEST_SIDE } from '../../../src/services/posture/photoLimits';
import type { Photo } from '../../../src/types/device';

export const temporaryFiles = new Map<string, Blob>();

/** Decoding applies the EXIF orientation, and encoding again leaves all metadata out. */
export async function temporaryPhoto(source: ImageBitmapSource): Promise<Photo> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const uri = URL.createObjectURL(blob);
  temporaryFiles.set(uri, blob);
  return { uri, width, height };
}

export function removeTemporary(uri: string): void {
  temporaryFiles.delete(uri);
  URL.revokeObjectURL(uri);
}
