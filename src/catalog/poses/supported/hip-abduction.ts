/** Upright beside the chair, she lifts her straight left leg out to the side. */
import type { Scene } from '../../../types/figure';
import { handOnHip } from '../bases';

export const hipAbduction: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 8 },
  start: {
    leftArm: handOnHip('left'),
    legs: { floor: [7, 0] },
  },
  steps: [
    {
      hips: { x: -5 },
      pelvis: { lean: -4 },
      waist: { lean: 4 },
      leftLeg: { raise: 32, toward: 92, bend: 0 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftOuterThigh'],
  arrows: [{ follow: 'leftAnkle' }, { follow: 'leftAnkle', steps: [3] }],
};
