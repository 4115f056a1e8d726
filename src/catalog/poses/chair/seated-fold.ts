/** Her hands slide down her shins until she hangs over her legs. */
import type { Scene } from '../../../types/figure';

export const seatedFold: Scene = {
  base: 'chairEdge',
  camera: { turn: 84, tilt: 6 },
  start: { legs: { floor: [19, 40], turnOut: 12, knee: [0.25, 0.7, 0.7] } },
  steps: [
    [
      {
        pelvis: { bend: 18 },
        waist: { bend: 4 },
        arms: { on: 'leftKnee', offset: [2, 0, 2] },
      },
      {
        pelvis: { bend: 32 },
        waist: { bend: 12 },
        chest: { bend: 8 },
        arms: { on: 'leftShin', offset: [5, -1, -3], palm: 'in', elbow: 'out back' },
      },
    ],
    {
      pelvis: { bend: 36 },
      waist: { bend: 29 },
      chest: { bend: 36 },
      head: { bend: 36 },
      shoulders: { forward: 2 },
      arms: { offset: [3, -22, -5] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'crown', steps: [2, 3] }],
};
