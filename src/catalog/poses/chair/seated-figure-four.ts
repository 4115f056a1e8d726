/** The figure's left ankle lies across the right thigh, and it tips forwards. */
import type { LegPose, Pose, Scene } from '../../../types/figure';
import { HOLDING_SEAT_BEHIND, SITTING_TALL, UPRIGHT } from '../sitting';

const FOOT_LIFTED: Pose = {
  leftLeg: { raise: 122, toward: 20, bend: 85, twist: 58 },
  leftArm: { on: 'leftShin' },
  rightArm: { ...HOLDING_SEAT_BEHIND, offset: [-1, 1, -4] },
};

const ABOVE_ANKLE: LegPose = { at: [5, 22, 64], knee: [0.25, 1, 0], point: 10 };

export const seatedFigureFour: Scene = {
  eyesOpen: true,
  base: 'chairEdge',
  camera: { turn: -24, tilt: 18 },
  start: { rightLeg: { floor: [-8, 42] } },
  steps: [
    [
      FOOT_LIFTED,
      {
        leftLeg: {
          on: 'rightKnee',
          offset: [-3, 0.5, 3],
          knee: [1, 0.34, 0.3],
          toes: [-0.66, 0.58, 0.42],
          sole: [-0.76, -0.38, -0.45],
        },
        leftArm: {
          on: 'leftShin',
          palm: 'down',
          offset: [-3, 1, 0],
          elbow: [1, 0.1, -0.4],
        },
      },
    ],
    {
      pelvis: { bend: 16 },
      chest: { bend: -4 },
      head: { bend: -12 },
      leftLeg: { knee: [1, 0.22, 0.3] },
    },
    {},
    [UPRIGHT, FOOT_LIFTED, 'start'],
  ],
  keyStep: 3,
  glow: ['leftOuterHip'],
  arrows: [
    {
      follow: 'forehead',
      toward: [0.3, -0.25, 1],
      bow: -50,
      length: 16,
      shift: [-16, 16],
    },
  ],
  gentler: {
    camera: { turn: -36, tilt: 14 },
    chair: { at: [0, -14] },
    start: {
      arms: { ...HOLDING_SEAT_BEHIND, offset: [2, 1, 4], elbow: 'out' },
      legs: { floor: [7, 68], toesUp: 35 },
    },
    steps: [
      [
        { leftLeg: ABOVE_ANKLE },
        { leftLeg: { at: [-8, 19, 62], knee: [0.25, 1, 0], point: 10 } },
      ],
      { ...SITTING_TALL, leftLeg: { at: [-12, 25, 55], knee: [1, 0.55, 0], point: 6 } },
      {},
      [
        { ...UPRIGHT, leftLeg: { knee: [0.25, 1, 0] } },
        { leftLeg: ABOVE_ANKLE },
        'start',
      ],
    ],
    arrows: [{ follow: 'leftKnee', toward: 'out', length: 14, shift: [-17, 0] }],
  },
};
