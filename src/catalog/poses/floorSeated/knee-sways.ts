/** The figure leans on its hands, and both knees tip to one side and then the other. */
import type { Scene } from '../../../types/figure';
import { HIPS_ON_CUSHION } from '../sitting';

export const kneeSways: Scene = {
  base: 'longSitting',
  camera: { turn: 29, tilt: 20 },
  start: {
    pelvis: { bend: -28 },
    chest: { bend: 4 },
    head: { bend: 12 },
    arms: { floor: [37, -24], fingers: 'out back', elbow: 'back' },
    legs: { at: [23, 7, 52], knee: [0.15, 1, 0], point: 42 },
  },
  steps: [
    {
      pelvis: { turn: 12 },
      waist: { turn: -12 },
      leftLeg: { at: [23, 6, 52], knee: [1, 0.5, 0], point: 24, sway: -14 },
      rightLeg: { knee: [1, 0.8, 0.3], point: 22 },
    },
    'start',
    {
      pelvis: { turn: -12 },
      waist: { turn: 12 },
      rightLeg: { at: [-23, 6, 52], knee: [-1, 0.5, 0], point: 24, sway: -14 },
      leftLeg: { knee: [-1, 0.8, 0.3], point: 22 },
    },
    'start',
  ],
  keyStep: 4,
  glow: ['leftHip'],
  arrows: [
    {
      follow: 'rightKnee',
      toward: 'left',
      bow: -70,
      length: 28,
      steps: [2],
      shift: [34, 26],
    },
    { follow: 'rightKnee', toward: [-1, -0.6, 0], bow: 70, length: 28, shift: [2, 16] },
  ],
  gentler: {
    cushion: 'underHips',
    camera: { turn: 50, tilt: 16 },
    start: {
      hips: HIPS_ON_CUSHION,
      arms: {
        at: [28, 8, 3],
        fingers: [0.5, -1, 0.3],
        palm: [-1, -0.6, -0.4],
        grip: 0.1,
        elbow: 'back',
      },
      legs: { at: [12, 7, 64], knee: [0.05, 1, 0], point: 42 },
    },
    steps: {
      2: { leftLeg: { knee: [0.55, 1, 0] }, rightLeg: { knee: [0.5, 1, 0] } },
      4: { leftLeg: { knee: [-0.5, 1, 0] }, rightLeg: { knee: [-0.55, 1, 0] } },
    },
    arrows: [
      {
        follow: 'rightKnee',
        toward: 'left',
        bow: -50,
        length: 16,
        steps: [2],
        shift: [26, 12],
      },
      {
        follow: 'rightKnee',
        toward: [-1, -0.4, 0],
        bow: 50,
        length: 16,
        shift: [14, 12],
      },
    ],
  },
};
