/** Holding the chair, the figure sits back into a shallow squat with its heels down. */
import type { Scene } from '../../../types/figure';

export const miniSquat: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 76 },
  start: { legs: { floor: [14, 0] } },
  steps: [
    {
      hips: { y: 78, z: -13 },
      pelvis: { bend: 24 },
      chest: { bend: -5 },
      head: { bend: -12 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh', 'leftButtock'],
  arrows: [
    { follow: 'tailbone', toward: [0, -1, -0.6], shift: [-16, -4] },
    { follow: 'tailbone', toward: [0, 1, 0.6], steps: [3], shift: [-30, -8] },
  ],
  gentler: {
    support: 'worktop',
    start: { legs: { floor: [10, 0], turnOut: 0 } },
    steps: {
      2: {
        hips: { y: 83.5, z: -5 },
        pelvis: { bend: 12 },
        chest: { bend: -3 },
        head: { bend: -9 },
      },
    },
  },
};
