/** Her left arm floats up, and she curves over to the right. */
import type { Scene } from '../../../types/figure';
import { HANGING, handOnHip } from '../bases';
import { UPRIGHT } from '../sitting';

export const sideReach: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 8, tilt: 4, crop: 'upper' },
  start: {
    leftArm: HANGING,
    rightArm: { ...handOnHip('right'), elbow: [-1, 0, -0.5] },
  },
  steps: [
    { leftArm: { raise: 168, toward: 85, twist: 85, bend: 12, palm: 'forward in' } },
    {
      waist: { lean: -10 },
      chest: { lean: -14 },
      head: { lean: -6 },
      leftArm: { raise: 176, bend: 30, palm: 'forward down' },
    },
    {},
    [UPRIGHT, 'start'],
  ],
  keyStep: 3,
  glow: ['leftRibs'],
  arrows: [
    { follow: 'leftHand', toward: [-1, -1.2, 0], bow: 50, length: 24, shift: [15, -18] },
  ],
  gentler: {
    steps: {
      2: {
        leftArm: {
          on: 'leftLowRibs',
          offset: [-6, 0, 10],
          palm: [-0.4, 0, -1],
          elbow: [0.6, -1, -0.3],
          grip: 0.1,
        },
      },
      3: { waist: { lean: -4 }, chest: { lean: -7 }, breath: { ribs: 0.3 } },
    },
    arrows: [
      { follow: 'crown', toward: [-1, -0.5, 0], bow: 30, length: 13, shift: [19, -4] },
    ],
  },
};
