/** Her left arm slides under her right, until that shoulder and ear are down. */
import type { Scene } from '../../../types/figure';

export const threadTheNeedle: Scene = {
  base: 'allFours',
  camera: { turn: -48, tilt: 16 },
  start: { pelvis: { bend: 82 }, arms: { floor: [26, 48], elbow: 'back' } },
  steps: [
    [
      {
        pelvis: { bend: 84 },
        leftArm: { at: [10, 14, 42], elbow: 'out back', palm: 'in down' },
      },
      {
        pelvis: { bend: 92 },
        waist: { turn: -6 },
        chest: { turn: -12 },
        head: { turn: -10 },
        leftArm: { at: [-14, 13, 33], elbow: 'out back', palm: 'in up' },
      },
      {
        pelvis: { bend: 106 },
        waist: { turn: -15 },
        chest: { turn: -30 },
        head: { turn: -20, lean: -8 },
        leftArm: { at: [-38, 4, 26], elbow: [0, -1, -0.8], palm: 'up' },
        rightArm: { elbow: [-0.6, 0.3, -1] },
      },
    ],
    {
      pelvis: { bend: 127 },
      waist: { turn: -22 },
      chest: { turn: -45 },
      head: { turn: -24, lean: -32, bend: 0 },
      leftArm: { at: [-51, 4, 23], elbow: [0, -1, -0.8], palm: 'up' },
      rightArm: { elbow: [-1, 0.8, -0.3] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftBlade'],
  arrows: [{ follow: 'leftHand', toward: 'right', steps: [2, 3], shift: [0, -13] }],
};
