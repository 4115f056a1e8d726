/** Her hands anchor her left collarbone as her chin lifts away to the right. */
import type { Scene } from '../../../types/figure';

export const frontNeckStretch: Scene = {
  base: 'either',
  camera: { turn: 28, tilt: 4, crop: 'neck' },
  start: {
    rightArm: {
      on: 'leftChest',
      offset: [-2, -5, 3],
      fingers: [1, 0.8, -0.3],
      elbow: 'down out',
    },
    leftArm: {
      on: 'leftChest',
      offset: [0, -5, 5.5],
      fingers: [-0.8, 0.9, -0.2],
      elbow: [0.35, -1, 0],
    },
  },
  steps: [{ head: { turn: -48, bend: -26, lean: 5 } }, {}, 'start'],
  keyStep: 2,
  glow: ['leftNeck', 'throat'],
  arrows: [{ follow: 'chin', toward: [-0.7, 1, 0], bow: -45, shift: [10, 5] }],
};
