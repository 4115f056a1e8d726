/** Leaning on the wall, the figure rolls its hips under until the hollow of its back closes. */
import type { Scene } from '../../../types/figure';

export const wallPelvicTilt: Scene = {
  base: 'backToWall',
  eyesOpen: true,
  camera: { turn: 88, tilt: 2 },
  start: {
    hips: { y: 82.5, z: 0.5 },
    legs: { floor: [10, 22] },
    pelvis: { bend: 21 },
    waist: { bend: -28 },
    chest: { bend: -6 },
    head: { bend: 16, glide: 1 },
    arms: { on: 'leftThigh', elbow: 'out', offset: [1, 9, -3.5] },
  },
  steps: [
    {
      hips: { z: 2.6 },
      pelvis: { bend: -24 },
      waist: { bend: 18 },
      chest: { bend: 9 },
      head: { bend: 0 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
  arrows: [{ follow: 'leftHipFront' }, { follow: 'leftHipFront', steps: [3] }],
  gentler: {
    range: 0.6,
    arrows: [
      { follow: 'leftHipFront', length: 13, bow: -30 },
      { follow: 'leftHipFront', length: 13, bow: 30, steps: [3] },
    ],
  },
};
