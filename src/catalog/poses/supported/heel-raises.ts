/** Holding the chair, she rises on to the balls of her feet. */
import type { Scene } from '../../../types/figure';

export const heelRaises: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 82, tilt: 5 },
  chair: { at: [0, 58] },
  steps: [{ legs: { heelUp: 44 }, hips: { z: 11 } }, 'start'],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [
    { follow: 'leftHeel', toward: 'up' },
    { follow: 'leftHeel', toward: 'down', steps: [3] },
  ],
  gentler: { support: 'worktop', range: 0.5 },
};
