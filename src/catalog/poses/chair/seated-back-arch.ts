/** Her head lies in her hands, and her upper back arches over the backrest. */
import type { Scene } from '../../../types/figure';

export const seatedBackArch: Scene = {
  base: 'chair',
  chair: { at: [0, 7] },
  camera: { turn: 41, tilt: 6, crop: 'lap' },
  start: {
    arms: {
      on: 'backOfHead',
      offset: [3, 0, 0],
      elbow: [1, 0.1, 0.42],
      fingers: [-1, 0.1, -0.5],
      palm: [-0.5, 0, 1],
    },
  },
  steps: [
    {
      waist: { bend: -7 },
      chest: { bend: -27 },
      head: { bend: -3 },
      breath: { ribs: 0.6 },
      arms: {
        offset: [2.5, 1, -1],
        elbow: [1, 0.36, 0.32],
        fingers: [-1, -0.2, -0.45],
        palm: [-0.5, 0.55, 0.8],
      },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftBlade'],
  arrows: [{ follow: 'crown', shift: [-6, 13] }],
};
