/** The figure walks away from the wall and hinges until its arms and back make one line. */
import type { Scene } from '../../../types/figure';
import { FOREARM_ON_WALL } from '../wallArms';

export const longBackStretch: Scene = {
  base: 'facingWall',
  eyesOpen: true,
  camera: { turn: 99, tilt: 19 },
  start: {
    hips: { z: 8 },
    legs: { floor: [10, 6] },
    arms: { wall: [19, 119], elbow: [0.2, -1, 0] },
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
      hips: { z: -44, y: 85 },
      pelvis: { bend: 73 },
      chest: { bend: 0 },
      head: { bend: 0 },
    },
    {},
    [
      { hips: { z: -38, y: 81 }, pelvis: { bend: 60 }, head: { bend: -4 } },
      { leftLeg: { floor: [10, 6] }, hips: { z: -18, y: 81 }, pelvis: { bend: 42 } },
      { rightLeg: { floor: [-10, 6] }, hips: { z: -1, y: 84 }, pelvis: { bend: 22 } },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftRibs', 'leftHamstring'],
  arrows: [{ follow: 'tailbone', toward: 'back', shift: [-26, -2] }],
  gentler: {
    camera: { turn: 96, tilt: 5 },
    start: {
      hips: { z: 19 },
      pelvis: { bend: 8 },
      head: { bend: -6 },
      legs: { floor: [10, 16] },
      arms: FOREARM_ON_WALL,
    },
    steps: [
      [
        { leftLeg: { floor: [10, -2] }, hips: { z: 11 }, pelvis: { bend: 17 } },
        { rightLeg: { floor: [-10, -2] }, hips: { z: 5 }, pelvis: { bend: 24 } },
      ],
      { hips: { z: -4, y: 86 }, pelvis: { bend: 35 }, head: { bend: -12 } },
      {},
      [
        { leftLeg: { floor: [10, 16] }, hips: { z: 7, y: 'auto' }, pelvis: { bend: 22 } },
        'start',
      ],
    ],
  },
};
