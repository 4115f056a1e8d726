/** The shoulders stay down while the hips lift into one slope. */
import type { Scene } from '../../../types/figure';

export const bridge: Scene = {
  base: 'backLying',
  camera: { turn: 82, tilt: 12 },
  steps: [
    {
      neckAt: [0, 7.5, -50],
      pelvis: { bend: -116 },
      chest: { bend: -2 },
      head: { bend: 38 },
    },
    [
      {
        pelvis: { bend: -118 },
        waist: { bend: 10 },
        chest: { bend: 12 },
        head: { bend: 12 },
      },
      'start',
    ],
  ],
  keyStep: 2,
  glow: ['leftButtock'],
  arrows: [
    { follow: 'leftHipFront', toward: 'up' },
    { follow: 'leftHipFront', toward: 'down', steps: [3], shift: [-4, 42] },
  ],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    start: { legs: { floor: [10, 52] } },
    steps: [{ pelvis: { bend: -100 }, head: { bend: 16 } }, 'start'],
    arrows: [
      { follow: 'leftHipFront', toward: 'up', length: 14, shift: [-10, 22] },
      {
        follow: 'leftHipFront',
        toward: 'down',
        length: 14,
        steps: [3],
        shift: [-10, 30],
      },
    ],
  },
};
