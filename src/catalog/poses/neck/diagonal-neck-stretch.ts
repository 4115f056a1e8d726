/** She looks down to her right armpit, and her right hand rests on her head. */
import type { Scene } from '../../../types/figure';

export const diagonalNeckStretch: Scene = {
  base: 'either',
  camera: { turn: -4, tilt: 2, crop: 'upper' },
  start: {
    leftArm: { on: 'lowerBack', offset: [0, -8, -6], palm: 'back', elbow: [1, 0, -0.5] },
    leftShoulder: { lift: -1 },
  },
  steps: [
    { head: { turn: -42, bend: 34, lean: -8 } },
    [
      { rightArm: { raise: 50, toward: 55, bend: 118, twist: 45 } },
      {
        rightArm: {
          on: 'crown',
          offset: [0, 0.5, 1],
          palm: [0.3, -0.8, -0.6],
          elbow: [-1, 0, 0.3],
          grip: 0.3,
        },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftNeck'],
  arrows: [
    {
      follow: 'crown',
      toward: [-1, -0.7, 0],
      bow: 45,
      length: 16,
      steps: [2, 3],
      shift: [16, 7],
    },
  ],
};
