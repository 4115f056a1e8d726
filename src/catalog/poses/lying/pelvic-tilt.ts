/** The lower back presses to the floor, and then lifts into a little arch. */
import { HAND_ON_HIP } from './parts';
import type { Scene } from '../../../types/figure';

export const pelvicTilt: Scene = {
  base: 'backLying',
  camera: { turn: 88, tilt: 7 },
  start: {
    pelvis: { bend: -76 },
    waist: { bend: -14 },
    chest: { bend: -7 },
    head: { bend: 7 },
    arms: HAND_ON_HIP,
  },
  steps: [
    {
      pelvis: { bend: -110 },
      waist: { bend: 21 },
      chest: { bend: 2 },
      head: { bend: -2 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
  arrows: [
    { follow: 'belly', toward: 'down', shift: [-4, 22] },
    { follow: 'belly', toward: 'up', steps: [3], shift: [-4, 18] },
  ],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    adjust: {
      1: {
        pelvis: { bend: -83 },
        waist: { bend: -7 },
        chest: { bend: -4 },
        head: { bend: 10 },
      },
    },
    steps: {
      2: {
        pelvis: { bend: -97 },
        waist: { bend: 6 },
        chest: { bend: 2 },
        head: { bend: 5 },
      },
    },
    arrows: [
      { follow: 'belly', toward: 'down', length: 13, shift: [-4, 22] },
      { follow: 'belly', toward: 'up', length: 13, steps: [3], shift: [-4, 20] },
    ],
  },
};
