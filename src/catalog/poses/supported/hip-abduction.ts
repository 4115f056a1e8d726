/** Upright beside the chair, she lifts her straight left leg out to the side. */
import type { Scene } from '../../../types/figure';

export const hipAbduction: Scene = {
  cast: 'silver',
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 8 },
  start: {
    leftArm: {
      on: 'leftHip',
      elbow: 'out back',
      fingers: [-0.6, -0.5, 0.7],
      palm: [-0.7, -0.4, -0.6],
      offset: [0, 3, 3],
    },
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
