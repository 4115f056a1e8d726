/** Her knees fall open, and she leans in over her feet. */
import type { Scene } from '../../../types/figure';

export const butterfly: Scene = {
  cast: 'curls',
  base: 'longSitting',
  camera: { turn: 12, tilt: 16 },
  start: {
    pelvis: { bend: 4 },
    waist: { bend: 8 },
    chest: { bend: 6 },
    head: { bend: -12 },
    legs: { at: [6, 7, 31], knee: [0.5, 1, 0], toes: 'forward', sole: 'down' },
    arms: { on: 'leftAnkle', offset: [1, 3, 0], palm: 'down', grip: 0.5, elbow: 'out' },
  },
  steps: [
    {
      legs: {
        at: [7, 5.5, 29],
        knee: [1, 0.42, 0.2],
        toes: 'forward',
        sole: [-1, -0.35, 0],
      },
    },
    { pelvis: { bend: 18 }, waist: { bend: 4 }, chest: { bend: 0 } },
    {},
  ],
  keyStep: 3,
  glow: ['leftInnerThigh', 'rightInnerThigh'],
  arrows: [
    { follow: 'leftKnee', steps: [2, 3] },
    { follow: 'rightKnee', steps: [2, 3] },
  ],
};
