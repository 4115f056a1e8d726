/** Hands on the knees, the figure arches its whole back under a level head, and then rounds it. */
import type { Scene } from '../../../types/figure';

export const seatedCatCow: Scene = {
  eyesOpen: true,
  base: 'chair',
  chair: { at: [0, -5] },
  camera: { turn: 80, tilt: 5, crop: 'lap' },
  start: {
    pelvis: { bend: 3 },
    head: { bend: -3 },
    arms: { on: 'leftKnee', offset: [0, 0, -1] },
  },
  steps: [
    {
      pelvis: { bend: 26 },
      waist: { bend: -19 },
      chest: { bend: -20 },
      head: { bend: 13 },
      shoulders: { forward: -2 },
      breath: { ribs: 0.5 },
    },
    {
      pelvis: { bend: -24 },
      waist: { bend: 21 },
      chest: { bend: 32 },
      head: { bend: 16 },
      shoulders: { forward: 2 },
      breath: { ribs: 0 },
    },
    'start',
  ],
  keyStep: 3,
  glow: ['midBack'],
  arrows: [
    { follow: 'chest', toward: 'forward up', steps: [2], shift: [20, -2] },
    { follow: 'midBack', toward: 'back', shift: [-9, 17] },
    { follow: 'forehead', toward: 'down', bow: 60, shift: [14, 1] },
  ],
  gentler: {
    camera: { turn: 98 },
    start: { legs: { floor: [14, 42] }, arms: { offset: [1, -1, 10] } },
    steps: [
      {
        pelvis: { bend: 14 },
        waist: { bend: -10 },
        chest: { bend: -13 },
        head: { bend: 9 },
        shoulders: { forward: -1.5 },
        breath: { ribs: 0.6 },
      },
      'start',
      {},
    ],
    keyStep: 2,
    arrows: [
      { follow: 'chest', toward: 'forward up', length: 13, shift: [18, -4] },
      { follow: 'chest', toward: 'back down', length: 13, steps: [3], shift: [18, -4] },
    ],
  },
};
