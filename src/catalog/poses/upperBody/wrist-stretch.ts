/** The right hand eases the left one up and back, then down. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const wristStretch: Scene = {
  eyesOpen: true,
  base: 'either',
  seat: { at: [0, 7] },
  camera: { turn: 78, tilt: 10, crop: 'upper' },
  start: {
    leftArm: { raise: 74, toward: -19, bend: 12, palm: 'down', fingers: 'forward' },
    rightArm: { raise: 25, toward: 10, bend: 58, twist: -10 },
  },
  steps: [
    {
      leftArm: { palm: [-0.6, -0.3, 1], fingers: [0, 1, 0.3], grip: 0 },
      rightShoulder: { forward: 6 },

      rightArm: {
        on: 'leftHand',
        offset: [-2, 9, 0],
        palm: [0, -1, -0.3],
        fingers: [0.4, -0.1, 1],
        grip: 0.5,
        elbow: 'down out',
      },
    },
    {},
    [
      {
        leftArm: { palm: 'down', fingers: 'forward' },
        rightArm: { offset: [-17, 3, -2], palm: 'back', fingers: 'left', grip: 0.2 },
      },
      {
        leftArm: { palm: [0, -0.2, -1], fingers: [0, -1, 0.2], grip: 0.15 },
        rightArm: { offset: [-3, -3.5, 4], grip: 0.4 },
      },
    ],
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftForearm'],
  arrows: [
    { follow: 'leftHand', toward: 'back', shift: [-2, 20] },
    { follow: 'leftHand', toward: 'down', bow: 60, steps: [4], shift: [17, 4] },
  ],
  gentler: {
    camera: { turn: 74 },
    start: {
      leftArm: { raise: 26, toward: 25, bend: 76, palm: 'down', fingers: 'forward' },
      rightArm: HANGING,
    },
    steps: [
      { leftArm: { palm: [-0.7, -1, 1], fingers: [0, 1.2, 1], grip: 0.05 } },
      {},
      { leftArm: { palm: [-0.6, -1, -1], fingers: [0, -0.7, 1], grip: 0.15 } },
      {},
      'start',
    ],
    arrows: [
      { follow: 'leftHand', toward: 'up', bow: -50, length: 12, shift: [18, 5] },
      {
        follow: 'leftHand',
        toward: 'down',
        bow: 50,
        length: 12,
        steps: [4],
        shift: [19, 0],
      },
    ],
  },
};
