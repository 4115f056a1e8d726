/** From the front: her lowered head rolls from one shoulder to the other. */
import type { Scene } from '../../../types/figure';

export const neckHalfCircles: Scene = {
  base: 'either',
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
      bow: 170,
      length: 60,
      steps: [2, 5],
      shift: [0, 8.5],
    },
    {
      follow: 'chest',
      toward: 'right',
      bow: -170,
      length: 60,
      steps: [3, 4],
      shift: [0, 8.5],
    },
  ],
};
