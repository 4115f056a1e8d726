/** Posture photos in a browser. */
import { files } from './files';
import { pick } from './pick';
import { WebCamera } from './WebCamera';
import type { Photos } from '../../../src/types/device';

export const photos: Photos = { files, pick, CameraView: WebCamera };
