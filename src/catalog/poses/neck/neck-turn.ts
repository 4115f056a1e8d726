/** From the front: her head turns to the left over still shoulders. */
import type { Scene } from '../../../types/figure';

export const neckTurn: Scene = {
  cast: 'ponytail',
  base: 'either',
  camera: { turn: 0, tilt: 6, crop: 'neck' },
  steps: [{ head: { turn: 70 } }, 'start'],
  keyStep: 2,
  glow: ['rightNeck'],
  arrows: [{ follow: 'forehead' }, { follow: 'forehead', steps: [3] }],
};
