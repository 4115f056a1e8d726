/** How a guide stands to be chosen: at ease, with a hand on one hip. */
import { handOnHip } from './bases';
import type { Scene } from '../../types/figure';

export const portrait: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 34, tilt: 2, crop: 'lap' },
  start: { leftArm: handOnHip('left'), head: { turn: 18, lean: 4 } },
  steps: [{}],
  keyStep: 2,
  glow: [],
  arrows: [],
  gentler: {},
};
