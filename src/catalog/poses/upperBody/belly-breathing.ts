/** Her lower hand rides out and in on her belly. */
import type { Scene } from '../../../types/figure';

export const bellyBreathing: Scene = {
  cast: 'silver',
  base: 'either',
  camera: { turn: 50, tilt: 4, crop: 'upper' },
  start: {
    rightArm: {
      on: 'chest',
      offset: [-1, -4, 3],
      fingers: [1, 0.5, 0],
      elbow: [-0.7, -1, -0.3],
    },
    leftArm: { on: 'belly', offset: [2, 2, 0], elbow: 'out' },
  },
  steps: [
    { breath: { belly: 1 }, head: { bend: -3 }, leftArm: { offset: [2, 2, 4] } },
    'start',
  ],
  keyStep: 2,
  glow: ['belly'],
  arrows: [
    { follow: 'leftHand', toward: 'forward' },
    { follow: 'leftHand', toward: 'back', steps: [3] },
  ],
};
