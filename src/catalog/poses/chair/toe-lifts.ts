/** Close on both feet as they rock up on to their heels. */
import type { Scene } from '../../../types/figure';

export const toeLifts: Scene = {
  base: 'chair',
  camera: { turn: 62, tilt: 5, crop: 'feet' },
  start: { legs: { floor: [10, 51], turnOut: 0 } },
  steps: [{ legs: { toesUp: 34, toeBend: 14 } }, 'start'],
  keyStep: 2,
  glow: ['leftShin', 'rightShin'],
  arrows: [{ follow: 'rightToes' }],
};
