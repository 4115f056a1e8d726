/** Close on both feet as they rock up on to their heels. */
import type { Scene } from '../../../types/figure';

export const toeLifts: Scene = {
  base: 'chair',
  camera: { turn: 66, tilt: 8, crop: 'legs' },
  start: { legs: { floor: [10, 46], turnOut: 0 } },
  steps: [{ legs: { toesUp: 27, toeBend: 14 } }, 'start'],
  keyStep: 2,
  glow: ['leftShin', 'rightShin'],
  arrows: [{ follow: 'rightToes' }],
  gentler: { start: { legs: { floor: [10, 55], turnOut: 0 } }, range: 0.55 },
};
