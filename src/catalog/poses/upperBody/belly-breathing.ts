/** The lower hand rides out and in on the belly. */
import type { Scene } from '../../../types/figure';

export const bellyBreathing: Scene = {
  base: 'either',
  camera: { turn: 36, tilt: 4, crop: 'upper' },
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
    { follow: 'belly', toward: 'forward', shift: [24, -3] },
    { follow: 'belly', toward: 'back', steps: [3], shift: [24, -3] },
  ],
  gentler: {
    eyesOpen: true,
    start: {
      leftArm: { on: 'belly', offset: [3, -0.5, 0], elbow: [1, -1, 0] },
      rightArm: { on: 'belly', offset: [-2, 8, 0], elbow: [-0.6, -1, 0] },
    },
    steps: {
      2: {
        breath: { belly: 0.5 },
        leftArm: { offset: [3, -0.5, 2] },
        rightArm: { offset: [-2, 8, 1.5] },
      },
    },
    arrows: [
      { follow: 'belly', toward: 'forward', length: 8, shift: [24, -3] },
      { follow: 'belly', toward: 'back', length: 8, steps: [3], shift: [24, -3] },
    ],
  },
};
