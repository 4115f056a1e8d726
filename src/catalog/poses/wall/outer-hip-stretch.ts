/** Her left foot crosses behind, and that hip sinks towards the wall. */
import type { Scene } from '../../../types/figure';
import { handOnHip } from '../bases';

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
    [
      { hips: { x: -4, z: 0 }, leftLeg: { floor: [2, -22], heelUp: 20 } },
      { hips: { x: -6, z: -5 }, leftLeg: { floor: [-24, -17], turnOut: 0 } },
    ],
    {
      hips: { x: 9, z: -8 },
      pelvis: { lean: 7 },
      waist: { lean: -15 },
      chest: { lean: -10 },
      head: { lean: 2 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHip', 'leftOuterThigh'],
  arrows: [{ follow: 'leftHip', toward: 'left' }],
};
