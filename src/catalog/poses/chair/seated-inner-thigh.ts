/** The figure walks its feet wide, and its hands ease its knees apart. */
import type { LegPose, Scene } from '../../../types/figure';
import { SITTING_TALL, UPRIGHT } from '../sitting';

const FOOT_IN: LegPose = { floor: [13, 41], knee: [0.1, 0.7, 0.7] };

export const seatedInnerThigh: Scene = {
  base: 'chairEdge',
  camera: { turn: 2, tilt: 18 },
  start: {
    pelvis: { bend: 4 },
    legs: FOOT_IN,
    arms: { on: 'leftKnee', offset: [0, 0, -1] },
  },
  steps: [
    [
      { leftLeg: { floor: [36, 31], turnOut: 38, knee: [0.45, 0.7, 0.7] } },
      { rightLeg: { floor: [-36, 31], turnOut: 38, knee: [-0.45, 0.7, 0.7] } },
    ],
    {
      pelvis: { bend: 14 },
      chest: { bend: -6 },
      head: { bend: -7 },
      legs: { knee: [0.65, 0.7, 0.6] },
      arms: { offset: [-1, 0, 1], elbow: [0.3, -0.3, -1] },
    },
    {},
    [
      { ...UPRIGHT, pelvis: { bend: 4 }, arms: { offset: [0, 0, -1] } },
      { leftLeg: FOOT_IN },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftInnerThigh', 'rightInnerThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'out', length: 15, steps: [2, 3], shift: [-20, -6] },
    { follow: 'rightKnee', toward: 'out', length: 15, steps: [2, 3], shift: [20, -6] },
  ],
  gentler: {
    eyesOpen: true,
    camera: { turn: 2, tilt: 24 },
    start: { legs: FOOT_IN, arms: { on: 'leftThigh', offset: [8, -1, 8] } },
    steps: [
      [
        { leftLeg: { floor: [26, 39], knee: [0.1, 0.7, 0.7] } },
        { rightLeg: { floor: [-26, 39], knee: [-0.1, 0.7, 0.7] } },
      ],
      { ...SITTING_TALL, legs: { knee: [0.3, 0.7, 0.7] } },
      {},
      [{ ...UPRIGHT, leftLeg: FOOT_IN }, 'start'],
    ],
  },
};
