/** From the front: the head tips to the right as the left arm reaches down. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const earToShoulder: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 10, tilt: 3, crop: 'upper' },
  start: { arms: HANGING },
  steps: [
    { head: { lean: -32 } },
    { leftArm: { raise: 22, toward: 90, bend: 2 }, leftShoulder: { lift: -1.5 } },
    {},
    [{ leftArm: HANGING, leftShoulder: { lift: 0 } }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftNeck'],
  arrows: [
    {
      follow: 'crown',
      toward: [-0.7, -1, 0],
      bow: 60,
      length: 19,
      steps: [2, 3],
      shift: [16, 0],
    },
    { follow: 'leftElbow', toward: [0.4, -1, 0], shift: [-9, 2] },
  ],
  gentler: {
    steps: [{ head: { lean: -16 } }, { leftShoulder: { lift: -1.5 } }, {}, 'start'],
    arrows: [
      {
        follow: 'crown',
        toward: [-1, -0.8, 0],
        bow: 35,
        length: 12,
        steps: [2, 3],
        shift: [16, 0],
      },
      { follow: 'leftShoulder', toward: 'down', length: 9, shift: [-9, 0] },
    ],
  },
};
