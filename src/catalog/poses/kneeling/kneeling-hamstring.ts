/** Her hips draw back to straighten her left leg, and she tips over it. */
import type { Scene } from '../../../types/figure';

export const kneelingHamstring: Scene = {
  base: 'tallKneeling',
  camera: { turn: 78, tilt: 10 },
  start: {
    hips: { z: 12 },
    leftLeg: { floor: [10, 63], turnOut: 0 },
    leftArm: { on: 'leftThigh', offset: [4, 0, 8] },
    rightArm: { on: 'leftThigh', offset: [-4, 0, 8], elbow: 'down' },
  },
  steps: [
    {
      hips: { z: -7 },
      pelvis: { bend: 12 },
      leftArm: { offset: [4, -3, 6] },
      rightArm: { offset: [-4, -3, 6], elbow: 'out down' },
    },
    {
      hips: { z: -11.5 },
      pelvis: { bend: 42 },
      head: { bend: -6 },
      leftLeg: { toesUp: 55 },
      leftArm: { offset: [4, -4.5, 8] },
      rightArm: { offset: [-4, -4.5, 8] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'tailbone', toward: 'back', steps: [2] }, { follow: 'forehead' }],
};
