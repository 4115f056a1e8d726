/** With her toes tucked under, she sits back on her heels. */
import type { Scene } from '../../../types/figure';

export const kneelingToeStretch: Scene = {
  base: 'tallKneeling',
  camera: { turn: 84, tilt: 10 },
  start: { legs: { kneel: [8, 0], tucked: true } },
  steps: [
    [
      {
        hips: { z: -19 },
        pelvis: { bend: 14 },
        arms: { on: 'leftThigh', offset: [1, 6, -3] },
      },
      {
        hips: { z: -33.5 },
        pelvis: { bend: 1 },
        arms: { on: 'leftThigh', offset: [1, 1.5, -2] },
      },
    ],
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftSole', 'rightSole'],
  arrows: [{ follow: 'tailbone' }],
};
