/** Tall beside the chair, she lets her left leg swing forwards and back. */
import type { Scene } from '../../../types/figure';
import { LEFT_HAND_ON_WAIST } from '../bases';

export const legSwings: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  chair: { at: [-44, -2], turn: 180 },
  camera: { turn: 80, tilt: 6 },
  start: {
    hips: { x: -4 },
    leftArm: LEFT_HAND_ON_WAIST,
  },
  steps: [
    { leftLeg: { raise: 42, toward: 0, bend: 6, point: 12 } },
    {
      leftLeg: { raise: 24, toward: 180, bend: 10, point: 8 },
      pelvis: { bend: 5 },
      waist: { bend: -3 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftOuterThigh'],
  arrows: [{ follow: 'leftToes' }, { follow: 'leftHeel', toward: 'back up', steps: [3] }],
};
