/** From the side: the head bows while the back stays tall. */
import type { Scene } from '../../../types/figure';

export const chinToChest: Scene = {
  base: 'either',
  eyesOpen: true,
  seat: { at: [0, 8] },
  camera: { turn: 84, tilt: 2, crop: 'neck' },
  start: { chest: { bend: -3 }, head: { bend: 2 } },
  steps: [{ head: { bend: 45, glide: 1 } }, {}, 'start'],
  keyStep: 2,
  glow: ['nape'],
  arrows: [{ follow: 'forehead' }],
  gentler: {
    range: 0.4,
    arrows: [
      { follow: 'forehead', toward: [0, -1, 0.1], bow: 35, length: 9, shift: [8, 0] },
    ],
  },
};
