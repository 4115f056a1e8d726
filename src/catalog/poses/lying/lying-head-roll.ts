/** From above: her head rolls on the floor to each side. */
import type { Scene } from '../../../types/figure';

export const lyingHeadRoll: Scene = {
  base: 'backLying',
  camera: { turn: 80, tilt: 78, crop: 'neck' },
  steps: [{ head: { turn: 52 } }, 'start', { head: { turn: -52 } }, 'start'],
  keyStep: 2,
  glow: ['throat'],
  arrows: [
    { follow: 'crown', toward: 'left', bow: -70, length: 22, shift: [-11, 2] },
    {
      follow: 'crown',
      toward: 'right',
      bow: 70,
      length: 22,
      steps: [3, 4],
      shift: [-11, 0],
    },
  ],
};
