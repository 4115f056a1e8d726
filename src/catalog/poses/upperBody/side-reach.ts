/** The left arm floats up, and the figure curves over to the right. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING, handOnHip } from '../bases';
import { UPRIGHT } from '../sitting';

const ARM_HALFWAY: Pose = {
  leftArm: { raise: 80, toward: 50, twist: 45, bend: 45, palm: 'forward in' },
};

export const sideReach: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 0, tilt: 4, crop: 'upper' },
  start: {
    leftArm: HANGING,
    rightArm: { ...handOnHip('right'), elbow: [-1, 0, -0.35] },
  },
  steps: [
    [
      ARM_HALFWAY,
      { leftArm: { raise: 168, toward: 85, twist: 85, bend: 12, palm: 'forward in' } },
    ],
    {
      waist: { lean: -10 },
      chest: { lean: -14 },
      head: { lean: -6 },
      leftArm: { raise: 176, bend: 30, palm: 'forward down' },
    },
    {},
    [UPRIGHT, ARM_HALFWAY, 'start'],
  ],
  keyStep: 3,
  glow: ['leftRibs'],
  arrows: [
    {
      follow: 'leftElbow',
      toward: [-0.5, 1, 0],
      bow: 35,
      length: 22,
      steps: [2],
      shift: [-40, 30],
    },
    { follow: 'leftHand', toward: [-1, -1.2, 0], bow: 50, length: 24, shift: [15, -18] },
  ],
  gentler: {
    steps: {
      2: {
        leftArm: {
          on: 'leftLowRibs',
          offset: [-7, 0, 11],
          palm: [-0.4, 0, -1],
          elbow: [0.6, -1, 0.1],
          grip: 0.1,
        },
      },
      3: { waist: { lean: -4 }, chest: { lean: -7 }, breath: { ribs: 0.3 } },
      5: [UPRIGHT, 'start'],
    },
    arrows: [
      { follow: 'crown', toward: [-1, -0.5, 0], bow: 30, length: 13, shift: [19, -4] },
    ],
  },
};
