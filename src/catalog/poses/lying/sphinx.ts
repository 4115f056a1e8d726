/** Face down, the figure props its chest up on its forearms. */
import type { Scene } from '../../../types/figure';

export const sphinx: Scene = {
  base: 'frontLying',
  eyesOpen: true,
  camera: { turn: 80, tilt: 14 },
  start: { arms: { floor: [21, 65], elbow: [1, -0.4, -0.8], slide: true } },
  steps: [
    {
      pelvis: { bend: 82 },
      waist: { bend: -18 },
      chest: { bend: -20 },
      head: { bend: -10 },
      arms: { floor: [16, 67], elbow: 'down back', slide: true },
    },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
  arrows: [{ follow: 'upperBack' }],
  gentler: {
    start: { arms: { floor: [27, 56], elbow: [0.4, -0.6, -1] } },
    steps: [
      { pelvis: { bend: 88 }, waist: { bend: -8 }, chest: { bend: -14 } },
      {},
      'start',
    ],
    arrows: [{ follow: 'upperBack', toward: 'up', length: 14 }],
  },
};
