/** From above: both knees lower to the right, and the head rolls left. */

import { HAND_ON_HIP } from './parts';
import type { LegPose, Scene } from '../../../types/figure';

const TIPPED_LEG: LegPose = { knee: [-1.2, 1, 0], toes: 'forward', sole: [0.4, -1, 0] };

export const lyingTwist: Scene = {
  base: 'backLying',
  camera: { turn: -36, tilt: 56 },
  start: {
    neckAt: [0, 9, -50],
    arms: { at: [69, 4, -31], palm: 'up', elbow: 'down', grip: 0.1 },
    legs: { floor: [6, 42] },
  },
  steps: [
    {
      pelvis: { turn: -62, bend: -97 },
      waist: { turn: 22 },
      chest: { turn: 40 },
      leftLeg: { at: [-9, 14, 39], knee: [-1, 0, 0], point: 20 },
      rightLeg: { at: [-17, 6, 43], knee: [-1, 0, 0], point: 20 },
    },
    { head: { turn: 40, bend: 3, lean: -6 } },
    {},
    [
      { head: { turn: 0, bend: 0, lean: 0 } },
      {
        pelvis: { turn: -24, bend: -93 },
        waist: { turn: 9 },
        chest: { turn: 15 },
        leftLeg: { floor: [6, 42] },
        rightLeg: { at: [-11, 6, 42], knee: [-1, 0.35, 0], point: 20 },
      },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [
    {
      follow: 'leftKnee',
      toward: 'right',
      bow: 50,
      length: 22,
      steps: [2, 3],
      shift: [24, -18],
    },
  ],
  gentler: {
    eyesOpen: true,
    camera: { turn: 34, tilt: 52 },
    pillow: [
      'underHead',
      { under: 'rightKnee', offset: [-23, 0, 3], turn: 90, height: 14, size: 0.78 },
      { under: 'leftKnee', offset: [23, 0, 3], turn: 90, height: 14, size: 0.78 },
    ],
    start: {
      arms: { ...HAND_ON_HIP, elbow: [1, -0.4, 0] },
      legs: { floor: [6, 42] },
    },
    steps: [
      {
        pelvis: { turn: -20, bend: -93 },
        waist: { turn: 9 },
        chest: { turn: 11 },
        leftLeg: { ...TIPPED_LEG, at: [4, 8, 42] },
        rightLeg: { ...TIPPED_LEG, at: [-8, 8, 42] },
      },
      {},
      {},
      'start',
    ],
    keyStep: 2,
    arrows: [
      {
        follow: 'rightKnee',
        toward: [-1, -0.9, 0],
        bow: 60,
        length: 22,
        shift: [12, 17],
      },
    ],
  },
};
