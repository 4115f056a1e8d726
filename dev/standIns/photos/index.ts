/** Posture photos in a browser. */
import type { Photos } from '../../../src/types/device';
import { files } from './files';
import { pick } from './pick';
import { WebCamera } from './WebCamera';

export const photos: Photos = { files, pick, CameraView: WebCamera };
