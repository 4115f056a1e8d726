/** With the left heel out in front, the figure sits back and tips over a long leg. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const TALL: Pose = { pelvis: { bend: 0 }, head: { bend: 0 }, leftArm: HANGING };

export const standingHamstring: Scene = {
  eyesOpen: true,
  base: 'besideWall',
  wall: { side: 'right', distance: 44 },
  camera: { turn: 82, tilt: 6 },
  start: { rightArm: { wall: [40, 116], fingers: [0, 1, 0.5], elbow: 'down' } },
  steps: [
    { leftLeg: { floor: [9, 34], toesUp: 36, turnOut: 0 }, hips: { x: -3, z: 5 } },
    {
      hips: { z: -9 },
      pelvis: { bend: 34 },
      head: { bend: -12 },
      leftArm: { on: 'leftThigh', elbow: 'back out', offset: [0, 2, 0] },
    },
    {},
    [{ ...TALL, hips: { z: 5 } }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'leftToes', toward: 'forward', steps: [2] }, { follow: 'crown' }],
  gentler: {
    steps: [
      { leftLeg: { floor: [9, 21], turnOut: 0 }, hips: { z: 6 } },
      {
        hips: { z: -3, y: 82.8 },
        pelvis: { bend: 18 },
        head: { bend: -14 },
        leftArm: { on: 'leftThigh', elbow: 'back out', offset: [0, 6, -1] },
      },
      {},
      [{ ...TALL, hips: { y: 'auto', z: 6 } }, 'start'],
    ],
  },
};
