/** From the front: the left palm and the upright head press against each other. */
import type { Scene } from '../../../types/figure';

export const sideNeckPress: Scene = {
  base: 'either',
  camera: { turn: 8, tilt: 3, crop: 'upper' },
  start: {
    leftArm: {
      on: 'leftTemple',
      offset: [1, 0, 0],
      fingers: [-0.3, 1, -0.3],
      palm: [-1, -0.4, -0.35],
      elbow: [1, -0.7, 0.5],
    },
  },
  steps: [
    [
      {
        leftArm: { offset: [0.2, 0, 0], elbow: [1, -0.5, 0.25] },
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
  gentler: {
    eyesOpen: true,
    camera: { turn: -12 },
    start: {
      leftArm: {
        on: 'leftTemple',
        offset: [3, -8.5, 7.5],
        palm: [-1, -0.25, 0],
        elbow: [0.36, -1, 0.5],
        grip: 0.2,
      },
    },
    steps: { 2: [{ leftArm: { offset: [2.7, -8.5, 7.5] }, head: { lean: 1 } }, {}] },
    arrows: [
      { follow: 'leftTemple', toward: 'in', length: 8, shift: [-15, 0] },
      { follow: 'rightTemple', toward: 'in', length: 8, shift: [10, 0] },
    ],
  },
};
