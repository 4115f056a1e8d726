/** Holding the chair, she rises on to the balls of her feet. */
import type { Scene } from '../../../types/figure';

export const heelRaises: Scene = {
  cast: 'curls',
  base: 'behindChair',
  camera: { turn: 74 },
  chair: { at: [0, 54] },
  steps: [{ legs: { heelUp: 34 }, hips: { z: 9 } }, 'start'],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [
    { follow: 'leftHeel', toward: 'up' },
    { follow: 'leftHeel', toward: 'down', steps: [3] },
  ],
};
