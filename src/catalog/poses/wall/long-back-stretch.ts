/** She walks away from the wall and hinges until her arms and back make one line. */
import type { Scene } from '../../../types/figure';

export const longBackStretch: Scene = {
  base: 'facingWall',
  camera: { turn: 96, tilt: 5 },
  start: {
    hips: { z: 8 },
    legs: { floor: [10, 6] },
    arms: { wall: [19, 116], elbow: [0.2, -1, 0] },
  },
  steps: [
    [
      { leftLeg: { floor: [10, -36] }, hips: { z: -8 }, pelvis: { bend: 20 } },
      {
        rightLeg: { floor: [-10, -36] },
        hips: { z: -25 },
        pelvis: { bend: 38 },
        head: { bend: -8 },
      },
    ],
    {
      hips: { z: -45.5, y: 85.5 },
      pelvis: { bend: 75 },
      chest: { bend: -4 },
      head: { bend: -4 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftBlade', 'leftHamstring'],
  arrows: [{ follow: 'tailbone', toward: 'back' }],
};
