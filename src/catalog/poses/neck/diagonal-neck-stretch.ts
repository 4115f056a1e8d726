/** The figure looks down to the right armpit, with the right hand resting on the head. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const HAND_BESIDE_HEAD: Pose = {
  rightArm: { raise: 72, toward: 45, bend: 100, twist: 30 },
};

export const diagonalNeckStretch: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: -6, tilt: 2, crop: 'upper' },

  start: {
    leftArm: { on: 'lowerBack', offset: [0, -6, -4], palm: 'back', elbow: [1, 0, -0.5] },
    rightArm: HANGING,
    leftShoulder: { lift: -1 },
  },
  steps: [
    { head: { turn: -40, bend: 32, lean: -8 } },
    [
      HAND_BESIDE_HEAD,
      {
        rightArm: {
          on: 'crown',
          offset: [-0.5, 0, 1],
          palm: [0.3, -0.8, -0.6],
          elbow: [-1, 0, 0.3],
          grip: 0.3,
        },
      },
    ],
    {},
    [HAND_BESIDE_HEAD, { rightArm: { ...HANGING, twist: 0 } }, 'start'],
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
  gentler: {
    camera: { turn: 10, crop: 'neck' },
    start: { arms: HANGING },
    steps: [
      { head: { turn: -24 } },
      { head: { bend: 20 } },
      {},
      [{ head: { bend: 0 } }, 'start'],
    ],
    arrows: [
      {
        follow: 'forehead',
        toward: 'right',
        bow: -40,
        length: 11,
        steps: [2],
        shift: [15, 0],
      },
      { follow: 'forehead', toward: [-0.3, -1, 0], bow: 40, length: 11, shift: [12, -3] },
    ],
  },
};
