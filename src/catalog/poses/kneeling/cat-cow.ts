/** On all fours, the figure's back dips and then rounds. */
import type { Scene } from '../../../types/figure';

export const catCow: Scene = {
  eyesOpen: true,
  base: 'allFours',
  camera: { turn: 82, tilt: 10 },
  steps: [
    {
      pelvis: { bend: 104 },
      waist: { bend: -18 },
      chest: { bend: -22 },
      head: { bend: -28 },
      breath: { belly: 0.4 },
    },
    [
      {
        pelvis: { bend: 82 },
        waist: { bend: 0 },
        chest: { bend: 0 },
        head: { bend: -4 },
      },
      {
        pelvis: { bend: 47 },
        waist: { bend: 24 },
        chest: { bend: 32 },
        head: { bend: 20 },
        breath: { belly: 0 },
      },
    ],
    'start',
  ],
  keyStep: 3,
  glow: ['midBack'],
  arrows: [
    { follow: 'midBack', toward: 'down', steps: [2] },
    { follow: 'midBack', toward: 'up' },
  ],
  gentler: {
    cushion: 'underKnees',
    start: {
      hips: { z: 4 },
      pelvis: { bend: 78 },
      head: { bend: 4 },
      arms: { at: [15, 4.5, 47], fingers: 'down', palm: 'in', grip: 1, elbow: 'back' },
    },
    steps: {
      2: {
        pelvis: { bend: 84 },
        waist: { bend: -3 },
        chest: { bend: -8 },
        head: { bend: 9 },
        breath: { ribs: 0.5 },
      },
      3: {
        pelvis: { bend: 65 },
        waist: { bend: 13 },
        chest: { bend: 6 },
        head: { bend: -2 },
        breath: { ribs: 0 },
      },
    },
    arrows: [
      { follow: 'chest', toward: 'forward', length: 15, steps: [2], shift: [24, -10] },
      {
        follow: 'tailbone',
        toward: [0, -1, -0.4],
        bow: -60,
        length: 18,
        shift: [-18, -3],
      },
    ],
  },
};
