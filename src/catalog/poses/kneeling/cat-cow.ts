/** On all fours, her back dips and then rounds. */
import type { Scene } from '../../../types/figure';

export const catCow: Scene = {
  base: 'allFours',
  camera: { turn: 82, tilt: 10 },
  steps: [
    {
      pelvis: { bend: 109 },
      waist: { bend: -23 },
      chest: { bend: -26 },
      head: { bend: -36 },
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
        head: { bend: 32 },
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
    range: 0.4,
    cushion: 'underKnees',
    eyesOpen: true,
    adjust: {
      1: {
        hips: { z: 3 },
        pelvis: { bend: 77 },
        arms: { at: [15, 4.5, 48], fingers: 'down', palm: 'in', grip: 1, elbow: 'back' },
      },
    },
  },
};
