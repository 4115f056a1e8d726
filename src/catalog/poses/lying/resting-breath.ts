/** The figure lies long with its palms up, while its belly rises and falls. */
import type { Scene } from '../../../types/figure';

export const restingBreath: Scene = {
  base: 'backLyingLong',
  camera: { turn: 70, tilt: 38 },
  start: {
    legs: { at: [16, 6, 79.5], point: 25, knee: [0.4, 1, 0] },
    arms: { at: [38, 4, 8], palm: 'up', elbow: 'down', grip: 0.12 },
  },
  steps: [{ breath: { belly: 1, ribs: 0.4 } }, 'start'],
  keyStep: 2,
  glow: ['belly'],
  arrows: [
    { follow: 'belly', toward: 'up', shift: [-4, 30] },
    { follow: 'belly', toward: 'down', steps: [3], shift: [-4, 30] },
  ],
  gentler: {
    eyesOpen: true,
    camera: { turn: 76, tilt: 22 },
    adjust: { 1: { legs: { at: [10, 6.5, 76], point: 25 } } },
    pillow: ['underHead', 'underKnees'],
  },
};
