/** From the front: her left palm and her upright head press against each other. */
import type { Scene } from '../../../types/figure';

export const sideNeckPress: Scene = {
  base: 'either',
  camera: { turn: 8, tilt: 3, crop: 'upper' },
  start: {
    leftArm: {
      on: 'leftTemple',
      offset: [1.5, 1, 0],
      fingers: [-0.3, 1, -0.3],
      palm: [-1, -0.4, -0.35],
      elbow: [1, -0.7, 0.5],
      grip: 0.3,
    },
  },
  steps: [
    [
      {
        leftArm: { offset: [0.3, 1, 0], elbow: [1, -0.5, 0.25], grip: 0.2 },
        head: { lean: 1 },
      },
      {},
    ],
    'start',
  ],
  keyStep: 2,
  glow: ['leftNeck'],
  arrows: [
    { follow: 'leftTemple', toward: 'in', shift: [-17, 4] },
    { follow: 'rightTemple', toward: 'in', shift: [12, 4] },
  ],
};
