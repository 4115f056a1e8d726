/** The figure's right hand is on the floor, and the left arm curves over the head. */
import type { Pose, Scene } from '../../../types/figure';
import { HIPS_ON_CUSHION, UPRIGHT } from '../sitting';

const HAND_ABOVE_FLOOR: Pose = {
  rightArm: { at: [-40, 20, 14], palm: 'down', elbow: 'back' },
};

const ARM_OUT: Pose = {
  waist: { lean: -7 },
  chest: { lean: -5 },
  head: { lean: 6, bend: 0 },
  leftArm: { raise: 95, toward: 80, twist: 60, bend: 16 },
};

export const crossLeggedSideBend: Scene = {
  eyesOpen: true,
  base: 'crossLegged',
  camera: { turn: 6, tilt: 14 },
  steps: [
    [
      HAND_ABOVE_FLOOR,
      {
        waist: { lean: -6 },
        chest: { lean: -4 },
        head: { lean: 6 },
        rightArm: { floor: [-41, 2], fingers: [-1, 0, 0.5], elbow: 'back' },
      },
    ],
    [
      ARM_OUT,
      {
        waist: { lean: -13 },
        chest: { lean: -17 },
        head: { lean: -3, bend: -6 },
        leftArm: { raise: 164, toward: 85, twist: 85, bend: 46 },
      },
    ],
    {},
    [
      { ...ARM_OUT, leftArm: { raise: 156, bend: 30 } },
      { ...UPRIGHT, ...HAND_ABOVE_FLOOR, leftArm: ARM_OUT.leftArm },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [
    { follow: 'crown', toward: [-1, -0.9, 0], bow: 45, length: 20, shift: [20, -8] },
  ],
  gentler: {
    camera: { turn: 15, tilt: 10 },
    cushion: 'underHips',
    start: {
      hips: HIPS_ON_CUSHION,
      leftLeg: { at: [-7, 6.5, 38], knee: [1, 0.5, 0.4], point: 12 },
      rightLeg: { at: [7, 7.5, 27], knee: [-1, 0.5, 0.6], point: 12 },
      arms: { offset: [-1, 3, 2], elbow: [0.6, -0.4, -1] },
    },
    steps: [
      {
        leftArm: {
          on: 'leftLowRibs',
          offset: [-3, -2, 6],
          palm: [-0.6, 0, -0.8],
          elbow: [0.6, -1, -0.2],
        },
      },
      [
        { breath: { ribs: 0.5 }, chest: { bend: -3 } },
        { waist: { lean: -7 }, chest: { lean: -10 }, head: { lean: 3 } },
      ],
      {},
      [UPRIGHT, 'start'],
    ],
    arrows: [
      { follow: 'crown', toward: [-1, -0.25, 0], bow: 35, length: 16, shift: [4, 15] },
    ],
  },
};
