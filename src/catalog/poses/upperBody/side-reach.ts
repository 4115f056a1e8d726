/** Her left arm floats up, and she curves over to the right. */
import type { Scene } from '../../../types/figure';
import { HANGING, handOnHip } from '../bases';

export const sideReach: Scene = {
  base: 'either',
  camera: { turn: 8, tilt: 4, crop: 'upper' },
  start: {
    leftArm: HANGING,
    rightArm: { ...handOnHip('right'), elbow: [-1, 0, -0.5] },
  },
  steps: [
    { leftArm: { raise: 168, toward: 85, twist: 85, bend: 12, palm: 'forward in' } },
    {
      waist: { lean: -12 },
      chest: { lean: -16 },
      head: { lean: -6 },
      leftArm: { raise: 176, bend: 30, palm: 'forward down' },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftRibs'],
  arrows: [
    { follow: 'leftHand', toward: [-1, -1.2, 0], bow: 50, length: 24, shift: [15, -18] },
  ],
};
