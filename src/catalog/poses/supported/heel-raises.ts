/** Holding the chair, the figure rises on to the balls of its feet. */
import type { Scene } from '../../../types/figure';

export const heelRaises: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 82, tilt: 5 },
  chair: { at: [0, 61] },
  steps: [{ legs: { heelUp: 38 }, hips: { z: 10 }, pelvis: { bend: 2 } }, 'start'],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [
    { follow: 'leftHeel', toward: 'up' },
    { follow: 'leftHeel', toward: 'down', steps: [3] },
  ],
  gentler: { support: 'worktop', range: 0.45 },
};
