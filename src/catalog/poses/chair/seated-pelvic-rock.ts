/** The figure's hips tip forwards and back under level shoulders. */
import type { Scene } from '../../../types/figure';

export const seatedPelvicRock: Scene = {
  base: 'chair',
  chair: { at: [0, -11] },
  camera: { turn: 82, tilt: 4, crop: 'lap' },
  start: {
    arms: {
      on: 'leftHip',
      elbow: [1, 0, -0.7],
      fingers: [0, -0.7, 0.7],
      palm: [-1, -0.2, 0],
      offset: [1, 4, -4],
    },
  },
  steps: [
    {
      hips: { z: 1.5 },
      pelvis: { bend: 24 },
      waist: { bend: -25 },
      chest: { bend: -9 },
      head: { bend: 10 },
    },
    {
      hips: { z: -1 },
      pelvis: { bend: -25 },
      waist: { bend: 25 },
      chest: { bend: 14 },
      head: { bend: -14 },
    },
    'start',
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [
    { follow: 'belly', steps: [2], shift: [14, 6] },
    { follow: 'tailbone', steps: [2], length: 11, shift: [-8, 4] },
    { follow: 'belly', shift: [21, 2] },
    { follow: 'tailbone', toward: [0, -1, 0.15], bow: -50, length: 11, shift: [-10, 12] },
  ],
  gentler: {
    range: 0.45,
    steps: { 3: 'start', 4: {} },
    keyStep: 2,
    arrows: [
      { follow: 'belly', toward: 'forward', bow: 50, length: 11, shift: [16, 6] },
      {
        follow: 'belly',
        toward: 'back',
        bow: -50,
        length: 11,
        steps: [3],
        shift: [18, 6],
      },
    ],
  },
};
