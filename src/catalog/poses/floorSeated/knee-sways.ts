/** She leans on her hands, and both knees tip to one side and then the other. */
import type { Scene } from '../../../types/figure';

export const kneeSways: Scene = {
  base: 'longSitting',
  camera: { turn: 48, tilt: 16 },
  start: {
    pelvis: { bend: -28 },
    chest: { bend: 4 },
    head: { bend: 12 },
    arms: { floor: [30, -32], fingers: 'out back', elbow: 'back' },
    legs: { at: [23, 7, 52], knee: [0.15, 1, 0], point: 42 },
  },
  steps: [
    {
      pelvis: { turn: 12 },
      chest: { turn: -10 },
      leftLeg: { knee: [1, 0.35, 0], point: 24, sway: -14 },
      rightLeg: { knee: [1, 0.8, 0.3], point: 22 },
    },
    'start',
    {
      pelvis: { turn: -12 },
      chest: { turn: 10 },
      rightLeg: { knee: [-1, 0.35, 0], point: 24, sway: -14 },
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
      shift: [22, 22],
    },
    { follow: 'rightKnee', toward: [-1, -0.6, 0], bow: 70, length: 28, shift: [2, 16] },
  ],
};
