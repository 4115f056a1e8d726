/** From the front: the lowered head rolls from one shoulder to the other. */
import type { Arrow, Scene } from '../../../types/figure';

const SHORT_ARC: Arrow = { follow: 'upperBack', length: 10 };

export const neckHalfCircles: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 0, tilt: -3, crop: 'neck' },
  start: { head: { bend: 36, glide: 1.5 } },
  steps: [
    { head: { bend: 20, lean: 26, turn: 34 } },
    { head: { bend: 36, lean: 0, turn: 0 } },
    { head: { bend: 20, lean: -26, turn: -34 } },
    'start',
  ],
  keyStep: 4,
  glow: ['leftNeck', 'rightNeck'],
  arrows: [
    {
      follow: 'chest',
      toward: 'left',
      bow: 140,
      length: 52,
      steps: [2, 5],
      shift: [0, 4],
    },
    {
      follow: 'chest',
      toward: 'right',
      bow: -140,
      length: 52,
      steps: [3, 4],
      shift: [0, 4],
    },
  ],
  gentler: {
    start: { head: { bend: 18 } },
    steps: [
      { head: { bend: 13, lean: 11, turn: 18 } },
      { head: { bend: 18, lean: 0, turn: 0 } },
      { head: { bend: 13, lean: -11, turn: -18 } },
      'start',
    ],
    arrows: [
      { ...SHORT_ARC, toward: [1, 0.5, 0], bow: 35, steps: [2, 5], shift: [-17, 16] },
      { ...SHORT_ARC, toward: [1, -0.5, 0], bow: 35, steps: [2, 5], shift: [17, 16] },
      { ...SHORT_ARC, toward: [-1, -0.5, 0], bow: -35, steps: [3, 4], shift: [-17, 16] },
      { ...SHORT_ARC, toward: [-1, 0.5, 0], bow: -35, steps: [3, 4], shift: [17, 16] },
    ],
  },
};
