/** Posture photos on a phone. */
import { createElement } from 'react';

import { files } from './files';
import { pick } from './pick';
import type { Photos } from '../../types/device';

export const photos: Photos = {
  files,
  pick,
  CameraView(props) {
    // Importing vision-camera starts its native side, which launch should not wait for.
    const { LiveCamera } = require('./LiveCamera') as typeof import('./LiveCamera');
    return createElement(LiveCamera, props);
  },
};
