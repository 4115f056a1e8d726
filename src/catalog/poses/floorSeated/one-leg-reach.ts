/** The figure's right leg folds in, and both hands slide down the long left leg. */
import type { Pose, Scene } from '../../../types/figure';
import { HIPS_ON_CUSHION, UPRIGHT } from '../sitting';

const LEG_HALF_BENT: Pose = {
  rightLeg: { at: [-8, 7, 56], knee: [-1, 0.7, 0], point: 30 },
  rightArm: { on: 'rightThigh', palm: 'down', offset: [4, 6, -5] },
};

const HANDS_ON_LEFT_THIGH: Pose = {
  leftArm: { on: 'leftThigh', offset: [4, -1, 2] },
  rightArm: { on: 'leftThigh', offset: [-3, 1, 2], elbow: 'out' },
};

export const oneLegReach: Scene = {
  base: 'longSitting',
  camera: { turn: -29, tilt: 24 },
  start: { legs: { point: 0 }, leftLeg: { at: [18, 6, 79.2], point: 0 } },
  steps: [
    [
      LEG_HALF_BENT,
      {
        rightLeg: {
          at: [-3, 6, 29],
          knee: [-1, 0.45, 0.2],
          toes: [0.3, 0, 1],
          sole: [1, -0.35, 0],
        },
        ...HANDS_ON_LEFT_THIGH,
      },
    ],
    {
      pelvis: { bend: 18, lean: 2 },
      waist: { bend: 6, turn: 3 },
      chest: { bend: 3, turn: 5 },
      head: { bend: -12 },
      leftArm: { offset: [7, -4, 30], grip: 0.3 },
      rightArm: { offset: [0, -3, 29], grip: 0.3 },
    },
    {},
    [{ ...UPRIGHT, ...HANDS_ON_LEFT_THIGH }, LEG_HALF_BENT, 'start'],
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'forehead' }],
  gentler: {
    eyesOpen: true,
    camera: { turn: 70, tilt: 25 },
    cushion: 'underHips',
    start: { hips: HIPS_ON_CUSHION, legs: { at: [17, 6, 78.5], point: 5 } },
    steps: [
      { rightLeg: { floor: [-30, 62] }, leftLeg: { at: [17, 6.5, 76], point: 5 } },
      {
        pelvis: { bend: 11 },
        chest: { turn: 9 },
        head: { bend: -11 },
        leftArm: { on: 'leftThigh', offset: [6, -1, 6] },
        rightArm: {
          on: 'leftThigh',
          offset: [0, 2, 18],
          palm: 'down',
          elbow: [-1, -0.3, -0.3],
        },
      },
      {},
      [{ ...UPRIGHT, arms: { on: 'leftThigh' } }, 'start'],
    ],
  },
};
