/** From above: folded over her knees, she walks her hands to the right. */
import type { Scene } from '../../../types/figure';

export const childsPoseSide: Scene = {
  base: 'allFours',
  camera: { turn: 94, tilt: 54 },
  start: {
    hips: { z: -38 },
    pelvis: { bend: 60 },
    waist: { bend: 27 },
    chest: { bend: 20 },
    head: { bend: 2 },
    arms: { floor: [18, 60], elbow: 'down out' },
  },
  steps: [
    [
      {
        waist: { lean: -7 },
        chest: { lean: -7 },
        rightArm: { floor: [-38, 52], fingers: [-0.5, 0, 1], elbow: 'down out' },
        leftArm: { floor: [18, 60], elbow: 'down out' },
      },
      {
        waist: { lean: -11 },
        chest: { lean: -12 },
        leftArm: { floor: [-10, 64], fingers: [-0.4, 0, 1], elbow: 'down out' },
      },
      {
        waist: { lean: -14 },
        chest: { lean: -15 },
        rightArm: { floor: [-58, 39], fingers: [-0.8, 0, 1], elbow: 'down out' },
      },
      {
        waist: { lean: -16 },
        chest: { lean: -18 },
        head: { lean: -4 },
        leftArm: { floor: [-33, 57], fingers: [-0.8, 0, 1], elbow: 'down out' },
      },
    ],
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftRibs'],
  arrows: [
    { follow: 'leftHand', toward: [-1, 0, -0.3], bow: 50, length: 30, shift: [-17, -19] },
  ],
};
