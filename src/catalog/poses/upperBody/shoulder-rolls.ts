/** Both shoulders circle forwards, up, back and down. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const shoulderRolls: Scene = {
  base: 'either',
  camera: { turn: 34, tilt: 4, crop: 'upper' },
  start: { arms: HANGING },
  steps: [
    [
      { shoulders: { forward: 4.5, lift: 2.5 } },
      { shoulders: { forward: 1, lift: 4.6 } },
    ],
    { shoulders: { forward: -4, lift: 3 } },
    [{ shoulders: { forward: -3.5, lift: 0 } }, { shoulders: { forward: 0, lift: -1 } }],
  ],
  keyStep: 3,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [{ follow: 'leftShoulder', steps: [2, 3, 4], shift: [-14, 8] }],
  gentler: {
    range: 0.5,
    arrows: [
      {
        follow: 'leftShoulder',
        toward: 'back',
        bow: -270,
        length: 23,
        steps: [2, 3, 4],
        shift: [-12, 8],
      },
    ],
  },
};
