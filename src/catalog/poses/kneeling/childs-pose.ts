/** Her hips sink to her heels, and her arms slide long. */
import type { Scene } from '../../../types/figure';

export const childsPose: Scene = {
  base: 'allFours',
  camera: { turn: 84, tilt: 12 },
  steps: [
    [
      { hips: { z: -20 }, pelvis: { bend: 78 }, waist: { bend: 4 }, chest: { bend: 2 } },
      {
        hips: { z: -37.5 },
        pelvis: { bend: 61 },
        waist: { bend: 14 },
        chest: { bend: 10 },
        arms: { floor: [16, 51], elbow: 'down out' },
      },
    ],
    {
      hips: { z: -38 },
      pelvis: { bend: 60 },
      waist: { bend: 27 },
      chest: { bend: 23 },
      head: { bend: 2 },
      arms: { floor: [20, 59], elbow: 'down out', slide: true },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'tailbone', steps: [2, 3] }],
  gentler: {
    chair: { at: [0, 40], turn: 180 },
    cushion: { against: ['leftCalf', 'rightCalf'], along: -12, height: 13, size: 0.75 },
    start: {
      hips: { z: -8 },
      pelvis: { bend: 52 },
      head: { bend: 0 },
      arms: { at: [11, 41.5, 47], palm: 'down', elbow: [0.9, -1, 0] },
    },
    steps: {
      2: { hips: { z: -29 }, pelvis: { bend: 42 }, waist: { bend: 8 } },
      3: { chest: { bend: 4 }, head: { bend: 22 } },
    },
  },
};
