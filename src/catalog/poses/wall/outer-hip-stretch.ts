/** The left foot crosses behind, and that hip sinks towards the wall. */
import type { Pose, Scene } from '../../../types/figure';
import { handOnHip } from '../bases';
import { looseFist } from '../wallArms';

const UPRIGHT: Pose = {
  pelvis: { lean: 0 },
  waist: { lean: 0 },
  chest: { lean: 0 },
  head: { lean: 0 },
};
const FOOT_BEHIND: Pose = {
  hips: { x: -4, z: 0 },
  leftLeg: { floor: [4, -25], heelUp: 20 },
};

export const outerHipStretch: Scene = {
  eyesOpen: true,
  base: 'standing',
  wall: { side: 'left', distance: 58 },
  camera: { turn: -8, tilt: 4 },
  start: {
    leftArm: { wall: [4, 128] },
    rightArm: handOnHip('right'),
    legs: { floor: [7, 0] },
  },
  steps: [
    [FOOT_BEHIND, { hips: { x: -6, z: -5 }, leftLeg: { floor: [-24, -17], turnOut: 0 } }],
    {
      hips: { x: 9, z: -8 },
      pelvis: { lean: 7 },
      waist: { lean: -15 },
      chest: { lean: -10 },
      head: { lean: 2 },
    },
    {},
    [{ ...UPRIGHT, hips: { x: -6, z: -5 } }, FOOT_BEHIND, 'start'],
  ],
  keyStep: 3,
  glow: ['leftOuterHip', 'leftOuterThigh'],
  arrows: [{ follow: 'leftHip', toward: 'left', length: 18, shift: [-15, -2] }],
  gentler: {
    wall: { side: 'left', distance: 60 },
    camera: { turn: -18 },
    start: {
      leftArm: looseFist([55, 105, 10], [0, -1, -0.4]),
      legs: { floor: [7, 0] },
    },
    steps: [
      { leftLeg: { floor: [13, 0] }, hips: { x: 3 } },
      { hips: { x: 11 }, pelvis: { lean: -7 }, chest: { lean: 3 }, head: { lean: 4 } },
      {},
      [{ ...UPRIGHT, hips: { x: 3 } }, 'start'],
    ],
    arrows: [{ follow: 'leftOuterHip', toward: 'left', length: 16, shift: [-16, -6] }],
  },
};
