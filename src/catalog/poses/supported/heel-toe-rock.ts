/** The figure rocks up on to the balls of its feet, then back on to its heels. */
import type { Scene } from '../../../types/figure';

export const heelToeRock: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [0, 60] },
  camera: { turn: 80, crop: 'legs' },
  steps: [
    { legs: { heelUp: 30 }, hips: { z: 9 } },
    { legs: { heelUp: 0, toesUp: 28 }, hips: { z: -4 }, pelvis: { bend: 6 } },
    'start',
  ],
  keyStep: 3,
  glow: ['leftShin', 'leftSole'],
  arrows: [
    { follow: 'leftHeel', toward: 'up', steps: [2] },
    { follow: 'leftToes', toward: 'up', shift: [0, 14] },
  ],
  gentler: {
    support: 'worktop',
    range: 0.45,
    arrows: [
      { follow: 'leftHeel', toward: 'up', length: 10, steps: [2] },
      { follow: 'leftToes', toward: 'up', length: 10, shift: [1, 12] },
    ],
  },
};
