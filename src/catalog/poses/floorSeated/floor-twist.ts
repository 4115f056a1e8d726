/** The figure's left foot steps over the right knee, and it turns towards the raised leg. */
import type { ArmPose, Pose, Scene } from '../../../types/figure';
import { HIPS_ON_CUSHION, UPRIGHT } from '../sitting';

const HAND_BEHIND: ArmPose = { floor: [22, -14], fingers: 'out', elbow: 'back' };
const FOOT_LIFTED: Pose = { leftLeg: { at: [11, 18, 54], knee: 'up', point: 25 } };
const FOOT_CROSSING: Pose = { leftLeg: { at: [-9, 24, 46], knee: 'up', point: 25 } };

const ARM_LIFTED: Pose = {
  pelvis: { bend: -10 },
  waist: { turn: 6, bend: 0 },
  chest: { turn: 8, bend: 4 },
  head: { turn: 10 },
  rightArm: { raise: 45, toward: 30, bend: 55 },
  leftArm: HAND_BEHIND,
};

export const floorTwist: Scene = {
  eyesOpen: true,
  base: 'longSitting',
  camera: { turn: 55, tilt: 22 },
  start: {
    pelvis: { bend: -10 },
    chest: { bend: 4 },
    head: { bend: 2 },
    shoulders: { lift: -1 },
    arms: HAND_BEHIND,
    leftLeg: { at: [17, 6, 79.4], point: 10 },
    rightLeg: { at: [0, 6, 79.4], point: 10 },
  },
  steps: [
    [
      FOOT_LIFTED,
      FOOT_CROSSING,
      { leftLeg: { floor: [-17, 40], knee: [0.1, 1, 0], turnOut: -20 } },
    ],
    [
      ARM_LIFTED,
      {
        pelvis: { bend: -7 },
        waist: { turn: 16, bend: 3 },
        chest: { turn: 25, bend: 0 },
        head: { turn: 48, bend: -4 },
        rightArm: {
          on: 'leftKnee',
          offset: [6, -6, 3],
          palm: [-1, 0, -0.3],
          elbow: [-0.5, -0.45, 1],
          grip: 0.3,
        },
        leftArm: { floor: [17, -23], fingers: 'out back', elbow: 'back' },
      },
    ],
    {},
    [
      ARM_LIFTED,
      { waist: { turn: 0 }, chest: { turn: 0 }, head: { turn: 0 }, arms: HAND_BEHIND },
      FOOT_CROSSING,
      FOOT_LIFTED,
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftOuterHip', 'leftWaist'],
  arrows: [{ follow: 'forehead', shift: [-31, -5] }],
  gentler: {
    cushion: 'underHips',
    camera: { turn: 52, tilt: 20 },
    start: { hips: HIPS_ON_CUSHION, legs: { at: [11, 6, 79], point: 10 } },
    steps: [
      { leftLeg: { floor: [13, 67], slide: true }, leftArm: { offset: [1, 2, 7] } },
      {
        waist: { turn: 10 },
        chest: { turn: 18 },
        leftArm: { offset: [5, -1, 6], elbow: 'out back' },
        rightArm: { on: 'leftThigh', offset: [2, 3, 14], elbow: 'out' },
      },
      {},
      [{ ...UPRIGHT, arms: { on: 'leftThigh' } }, 'start'],
    ],
    glow: ['leftWaist'],
    arrows: [
      {
        follow: 'leftShoulder',
        toward: [0.5, 0, -1],
        bow: 75,
        length: 15,
        shift: [-13, 10],
      },
    ],
  },
};
