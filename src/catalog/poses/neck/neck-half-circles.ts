/** From the front: her lowered head rolls from one shoulder to the other. */
import type { Scene } from '../../../types/figure';

export const neckHalfCircles: Scene = {
  cast: 'topknot',
  base: 'either',
  camera: { turn: 0, tilt: 0, crop: 'neck' },
  start: { head: { bend: 38 } },
  steps: [
    { head: { bend: 16, lean: 26, turn: 30 } },
    'start',
    { head: { bend: 16, lean: -26, turn: -30 } },
    'start',
  ],
  keyStep: 4,
  glow: ['leftNeck', 'rightNeck'],
  arrows: [
    { follow: 'chin', steps: [2], shift: [-4, -16] },
    { follow: 'chin', steps: [3, 4], shift: [4, -16] },
  ],
};
