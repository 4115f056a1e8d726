/** On all fours, her back dips and then rounds. */
import type { Scene } from '../../../types/figure';

export const catCow: Scene = {
  cast: 'ponytail',
  base: 'allFours',
  camera: { turn: 82 },
  steps: [
    {
      pelvis: { bend: 108 },
      waist: { bend: -20 },
      chest: { bend: -24 },
      head: { bend: -28 },
      breath: { belly: 0.4 },
    },
    {
      pelvis: { bend: 48 },
      waist: { bend: 24 },
      chest: { bend: 32 },
      head: { bend: 32 },
      breath: { belly: 0 },
    },
    'start',
  ],
  keyStep: 3,
  glow: ['midBack'],
  arrows: [
    { follow: 'midBack', toward: 'down', steps: [2] },
    { follow: 'midBack', toward: 'up' },
  ],
};
