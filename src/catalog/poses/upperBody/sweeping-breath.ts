/** From the front: both arms sweep out and overhead, and float down again. */
import type { Scene } from '../../../types/figure';

export const sweepingBreath: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 14, tilt: 10, crop: 'lap' },
  start: { arms: { raise: 16, toward: 85, bend: 8, twist: 70, palm: 'forward' } },
  steps: [
    {
      arms: { raise: 164, bend: 22, twist: 85, palm: [-1, 0, 0.6] },
      breath: { ribs: 1 },
      chest: { bend: -4 },
      head: { bend: -4 },
    },
    'start',
  ],
  keyStep: 2,
  keyShare: 0.63,
  glow: ['chest'],
  arrows: [
    { follow: 'chest', toward: [-1, 0.65, 0], bow: 35, length: 32, shift: [-54, 70] },
    { follow: 'chest', toward: [1, 0.65, 0], bow: -35, length: 32, shift: [52, 70] },
    {
      follow: 'chest',
      toward: [1, -0.65, 0],
      bow: -35,
      length: 32,
      steps: [3],
      shift: [-54, 70],
    },
    {
      follow: 'chest',
      toward: [-1, -0.65, 0],
      bow: 35,
      length: 32,
      steps: [3],
      shift: [52, 70],
    },
  ],
  gentler: {
    steps: { 2: { arms: { raise: 64, toward: 70, bend: 14 }, breath: { ribs: 0.5 } } },
    keyShare: 1,
    arrows: [
      { follow: 'chest', toward: [0.6, 1, 0], bow: 30, length: 20, shift: [-67, -46] },
      { follow: 'chest', toward: [-0.6, 1, 0], bow: -30, length: 20, shift: [67, -46] },
      {
        follow: 'chest',
        toward: [-0.6, -1, 0],
        bow: -30,
        length: 20,
        steps: [3],
        shift: [-67, -46],
      },
      {
        follow: 'chest',
        toward: [0.6, -1, 0],
        bow: 30,
        length: 20,
        steps: [3],
        shift: [67, -46],
      },
    ],
  },
};
