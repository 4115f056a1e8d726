/** From the side: her head bows while her back stays tall. */
import type { Scene } from '../../../types/figure';

export const chinToChest: Scene = {
  base: 'either',
  camera: { turn: 86, tilt: 2, crop: 'neck' },
  start: { chest: { bend: -3 }, head: { bend: 2 } },
  steps: [{ head: { bend: 50, glide: 1 } }, {}, 'start'],
  keyStep: 2,
  glow: ['nape'],
  arrows: [{ follow: 'forehead' }],
};
