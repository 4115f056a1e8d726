/** From the front: her left palm and her upright head press against each other. */
import type { Scene } from '../../../types/figure';

export const sideNeckPress: Scene = {
  cast: 'curls',
  base: 'either',
  camera: { turn: 8, tilt: 3, crop: 'upper' },
  start: {
    leftArm: {
      on: 'leftTemple',
      offset: [1.5, -1, 0],
      fingers: [-0.1, 1, -0.3],
      palm: [-1, -0.1, -0.3],
      elbow: [1, -0.6, 0.5],
      grip: 0.3,
    },
  },
  steps: [
    [
      {
        leftArm: { offset: [0.5, -1, 0], elbow: [1, -0.2, 0.15], grip: 0.2 },
        head: { lean: 1 },
      },
      {},
    ],
    'start',
  ],
  keyStep: 2,
  glow: ['leftNeck'],
  arrows: [
    { follow: 'leftTemple', toward: 'in', shift: [-15, 4] },
    { follow: 'rightTemple', toward: 'in', shift: [12, 4] },
  ],
};
