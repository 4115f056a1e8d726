/** The right hand eases the left one up and back, then down. */
import type { Scene } from '../../../types/figure';

export const wristStretch: Scene = {
  eyesOpen: true,
  base: 'either',
  seat: { at: [0, 10] },
  camera: { turn: 82, tilt: 10, crop: 'upper' },
  start: {
    leftArm: { raise: 74, toward: -19, bend: 12, palm: 'down', fingers: 'forward' },
    rightArm: { raise: 25, toward: 10, bend: 58, twist: -10 },
  },
  steps: [
    {
      leftArm: { palm: [0, -0.3, 1], fingers: [0, 1, 0.3], grip: 0 },
      rightShoulder: { forward: 6 },

      rightArm: {
        on: 'leftHand',
        offset: [-3, 5, 2],
        palm: 'back',
        fingers: 'left',
        grip: 0.4,
        elbow: 'down out',
      },
    },
    {},
    {
      leftArm: { palm: [0, -0.2, -1], fingers: [0, -1, 0.2] },
      rightArm: { offset: [-3, -1, 3] },
    },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftForearm'],
  arrows: [
    { follow: 'leftHand', toward: 'back', shift: [-2, 20] },
    { follow: 'leftHand', toward: 'back', steps: [4], shift: [-2, -20] },
  ],
  gentler: {
    start: {
      leftArm: { raise: 16, toward: 35, bend: 86, palm: 'down', fingers: 'forward' },
    },
    steps: [
      { leftArm: { palm: 'forward down', fingers: [0, 1.2, 1], grip: 0.05 } },
      {},
      { leftArm: { palm: 'back down', fingers: [0, -0.6, 1], grip: 0.15 } },
      {},
      'start',
    ],
    arrows: [
      { follow: 'leftHand', toward: 'up', bow: -50, length: 12, shift: [15, 5] },
      {
        follow: 'leftHand',
        toward: 'down',
        bow: 50,
        length: 12,
        steps: [4],
        shift: [17, 0],
      },
    ],
  },
};
