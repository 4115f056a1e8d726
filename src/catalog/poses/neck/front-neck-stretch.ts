/** Both hands anchor the left collarbone as the chin lifts away to the right. */
import type { Scene } from '../../../types/figure';

export const frontNeckStretch: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 22, tilt: 4, crop: 'neck' },
  start: {
    leftShoulder: { forward: -1.5 },
    rightArm: {
      on: 'leftChest',
      offset: [-4, -5, 3.2],
      fingers: [1, 0.6, -0.3],
      grip: 0.15,
      elbow: 'down out',
    },
    leftArm: {
      on: 'leftChest',
      offset: [-1, -7, 6.4],
      fingers: [-1, 0.5, -0.1],
      grip: 0.17,
      elbow: [0.45, -1, 0],
    },
  },
  steps: [
    { head: { turn: -54, bend: -24, lean: 3 } },
    {},
    [{ head: { bend: 0, lean: 0 } }, 'start'],
  ],
  keyStep: 2,
  glow: ['leftNeck'],
  arrows: [{ follow: 'chin', toward: [-0.7, 1, 0], bow: -45, shift: [11, 6] }],
  gentler: {
    steps: { 2: { head: { turn: -17, bend: -8 } } },
    arrows: [
      { follow: 'chin', toward: [-1, 0.7, 0], bow: -30, length: 10, shift: [14, 4] },
    ],
  },
};
