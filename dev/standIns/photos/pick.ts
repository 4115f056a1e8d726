/** The photo library, as a file chooser. */
import { temporaryPhoto } from './temporary';
import type { Photo } from '../../../src/types/device';

export async function pick(): Promise<Photo | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? temporaryPhoto(file) : null;
}
