/** Her hips sink to her heels, and her arms slide long. */
import type { Scene } from '../../../types/figure';

export const childsPose: Scene = {
  cast: 'topknot',
  base: 'allFours',
  camera: { turn: 84, tilt: 10 },
  steps: [
    {
      hips: { z: -34 },
      pelvis: { bend: 66 },
      waist: { bend: 14 },
      chest: { bend: 10 },
      arms: { floor: [16, 51], elbow: 'down out' },
    },
    {
      hips: { z: -36 },
      pelvis: { bend: 72 },
      waist: { bend: 22 },
      chest: { bend: 17 },
      head: { bend: 2 },
      arms: { floor: [19, 62], elbow: 'down out', slide: true },
    },
    {},
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'tailbone', steps: [2, 3] }],
};
