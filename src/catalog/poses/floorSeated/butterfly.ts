/** Her knees fall open, and she leans in over her feet. */
import type { Scene } from '../../../types/figure';

export const butterfly: Scene = {
  base: 'longSitting',
  camera: { turn: 5, tilt: 18 },
  start: {
    pelvis: { bend: 4 },
    waist: { bend: 6 },
    chest: { bend: 4 },
    head: { bend: -12 },
    legs: { at: [6, 7, 33], knee: [0.85, 1, 0], toes: 'forward', sole: [-0.3, -1, 0] },
    arms: {
      on: 'leftAnkle',
      offset: [1, 3, 0],
      palm: [0, -0.6, -0.8],
      grip: 0.5,
      elbow: [0.3, 0, -1],
    },
  },
  steps: [
    {
      legs: {
        at: [7, 5.5, 31],
        knee: [1, 0.42, 0.2],
        toes: 'forward',
        sole: [-1, -0.35, 0],
      },
      arms: { palm: 'down', elbow: [0.7, 0, -1] },
    },
    {
      pelvis: { bend: 14 },
      waist: { bend: 5 },
      chest: { bend: -2 },
      legs: { knee: [1, 0.3, 0.2] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftInnerThigh', 'rightInnerThigh'],
  arrows: [
    { follow: 'leftKnee', steps: [2, 3] },
    { follow: 'rightKnee', steps: [2, 3] },
  ],
  gentler: {
    cushion: 'underHips',
    pillow: [
      { under: 'leftKnee', step: 2, turn: 70, size: 0.7 },
      { under: 'rightKnee', step: 2, turn: -70, size: 0.7 },
    ],
    start: {
      hips: { y: 17 },
      legs: { at: [7, 6.5, 50], knee: [0.6, 1, 0], toes: 'forward', sole: [-0.4, -1, 0] },
      arms: {
        on: 'leftInnerThigh',
        offset: [3, 3, -4],
        palm: 'down',
        elbow: [0.4, 0, -1],
      },
    },
    steps: {
      2: { legs: { knee: [1, 0.3, 0], sole: [-1, -0.6, 0] } },
      3: { chest: { bend: -4 } },
    },
  },
};
