/** Her hips tip forwards and back under level shoulders. */
import type { Scene } from '../../../types/figure';

export const seatedPelvicRock: Scene = {
  base: 'chairEdge',
  chair: { at: [0, -14] },
  camera: { turn: 93, tilt: 4, crop: 'lap' },
  start: {
    arms: {
      on: 'leftHip',
      elbow: [1, 0, 0.12],
      fingers: [-0.5, -0.6, 0.6],
      palm: [-0.8, -0.4, -0.4],
      offset: [0, 1, 2],
    },
  },
  steps: [
    {
      hips: { z: 1.5 },
      pelvis: { bend: 29 },
      waist: { bend: -29 },
      chest: { bend: -12 },
      head: { bend: 12 },
    },
    {
      hips: { z: -1 },
      pelvis: { bend: -27 },
      waist: { bend: 27 },
      chest: { bend: 15 },
      head: { bend: -15 },
    },
    'start',
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [
    { follow: 'belly', steps: [2], shift: [14, 6] },
    { follow: 'tailbone', steps: [2], shift: [-8, 7] },
    { follow: 'belly', shift: [21, 2] },
    { follow: 'tailbone', shift: [-11, 15] },
  ],
};
