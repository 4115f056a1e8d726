/** The figure's head lies in the hands, and the upper back arches over the backrest. */
import type { Scene } from '../../../types/figure';

export const seatedBackArch: Scene = {
  eyesOpen: true,
  base: 'chair',
  chair: { at: [0, 8] },
  camera: { turn: 38, tilt: 6, crop: 'lap' },
  start: {
    arms: {
      on: 'backOfHead',
      offset: [0, 3, 0],
      elbow: [1, 0, 0.35],
      palm: 'forward',
      interlace: true,
    },
  },
  steps: [
    {
      waist: { bend: -5 },
      chest: { bend: -22 },
      head: { bend: 3 },
      breath: { ribs: 0.6 },
      arms: { elbow: [1, 0.12, 0.28], palm: [0, 0.4, 0.9] },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['chest'],
  arrows: [{ follow: 'chest', toward: [0, 1, -0.2], bow: -50, shift: [24, -10] }],
  gentler: {
    chair: { at: [0, 10] },
    camera: { turn: 22 },
    start: {
      leftArm: {
        on: 'belly',
        offset: [-12, 7, 1],
        palm: [0.5, 0, -1],
        grip: 0.5,
        elbow: [0.3, -1, 0.6],
      },
      rightArm: {
        on: 'leftElbow',
        offset: [-3, 4, 7],
        palm: [-0.5, 0, -1],
        grip: 0.5,
        elbow: [-1, -0.8, 0.6],
      },
    },
    steps: [
      {
        waist: { bend: -1 },
        chest: { bend: -10 },
        head: { bend: 10 },
        shoulders: { forward: -1.5 },
        breath: { ribs: 0.7 },
      },
      'start',
    ],
    arrows: [{ follow: 'chest', toward: 'up', length: 13, shift: [25, 0] }],
  },
};
