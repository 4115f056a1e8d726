/** The figure's knees open partway, and it leans in a little. */
import type { ArmPose, LegPose, Scene } from '../../../types/figure';
import { HIPS_ON_CUSHION, SITTING_TALL, UPRIGHT } from '../sitting';

const KNEE_UP: LegPose = {
  at: [6, 7, 52],
  knee: [0.3, 1, 0],
  toes: 'forward',
  sole: 'down',
};
const KNEE_UP_FOOT_FAR: LegPose = { ...KNEE_UP, at: [7, 7, 61] };
const OUTSIDE_KNEE: ArmPose = {
  on: 'leftKnee',
  offset: [3, 1, 4],
  palm: 'in',
  elbow: [0.7, -0.6, -1],
};
const ON_THIGH: ArmPose = {
  on: 'leftThigh',
  offset: [0, 1, 2],
  palm: 'down',
  elbow: [0.4, 0, -1],
};

export const butterfly: Scene = {
  base: 'longSitting',
  camera: { turn: 4, tilt: 28 },
  start: {
    pelvis: { bend: -10 },
    waist: { bend: 16 },
    chest: { bend: 6 },
    head: { bend: -10 },
    legs: KNEE_UP,
    arms: { on: 'leftShin', offset: [4, -3, 1], palm: 'in', elbow: [0.7, -1, -0.3] },
  },
  steps: [
    {
      legs: {
        at: [7.2, 6.5, 50],
        knee: [1, 0.62, 0],
        toes: [0.02, 0, 1],
        sole: [-1, -0.5, 0],
      },
      arms: {
        offset: [-3, 1.5, 0],
        palm: 'down',
        elbow: [0.55, 0.1, -1],
      },
    },
    {
      pelvis: { bend: -5 },
      waist: { bend: 16 },
      chest: { bend: -2 },
      head: { bend: -17 },
      legs: { knee: [1, 0.48, 0] },
    },
    {},
    [
      { ...UPRIGHT, arms: { offset: [2, 2, 1], palm: 'in down' } },
      { legs: KNEE_UP },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftInnerThigh', 'rightInnerThigh'],
  arrows: [
    {
      follow: 'leftKnee',
      steps: [2, 3],
      toward: 'out down',
      bow: -45,
      length: 14,
      shift: [-17, 5],
    },
    {
      follow: 'rightKnee',
      steps: [2, 3],
      toward: 'out down',
      bow: 45,
      length: 14,
      shift: [17, 5],
    },
  ],
  gentler: {
    camera: { tilt: 20 },
    cushion: 'underHips',
    pillow: [
      { under: 'leftKnee', step: 2, turn: 80, size: 0.85, height: 15 },
      { under: 'rightKnee', step: 2, turn: -80, size: 0.85, height: 15 },
    ],
    start: { hips: HIPS_ON_CUSHION, legs: KNEE_UP_FOOT_FAR, arms: ON_THIGH },
    steps: [
      {
        legs: {
          at: [7.2, 5.5, 61],
          knee: [1, 0.36, 0],
          toes: [0.02, 0.1, 1],
          sole: [-1, -0.5, 0],
        },
        arms: { offset: [5, 2, 12] },
      },
      SITTING_TALL,
      {},
      [{ ...UPRIGHT, arms: OUTSIDE_KNEE }, { legs: KNEE_UP_FOOT_FAR }, 'start'],
    ],
    arrows: [
      {
        follow: 'leftKnee',
        toward: 'out down',
        bow: -45,
        length: 11,
        steps: [2, 3],
        shift: [-11, 10],
      },
      {
        follow: 'rightKnee',
        toward: 'out down',
        bow: 45,
        length: 11,
        steps: [2, 3],
        shift: [11, 10],
      },
    ],
  },
};
