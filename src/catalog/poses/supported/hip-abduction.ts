/** Upright beside the chair, the figure lifts its straight left leg out to the side. */
import type { Scene } from '../../../types/figure';
import { handOnHip } from '../bases';

export const hipAbduction: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 16 },
  start: {
    leftArm: handOnHip('left'),
    legs: { floor: [7, 0] },
  },
  steps: [
    {
      hips: { x: -5 },
      pelvis: { lean: -4 },
      waist: { lean: 4 },
      leftLeg: { raise: 24, toward: 92, bend: 0 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftOuterHip'],
  arrows: [{ follow: 'leftAnkle' }, { follow: 'leftAnkle', steps: [3] }],
  gentler: {
    support: 'worktop',
    adjust: { 1: { leftLeg: { slide: true } } },
    steps: {
      2: {
        hips: { x: -2 },
        leftLeg: { floor: [30, -1], heelUp: 24, turnOut: 0, slide: true },
      },
    },
    arrows: [
      { follow: 'leftAnkle', toward: 'out', length: 16, shift: [-18, 0] },
      { follow: 'leftAnkle', toward: 'in', length: 16, steps: [3], shift: [-40, 4] },
    ],
  },
};
