/** From the front: her head turns to the left over still shoulders. */
import type { Scene } from '../../../types/figure';

export const neckTurn: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 0, tilt: 6, crop: 'neck' },
  steps: [{ head: { turn: 74 } }, 'start'],
  keyStep: 2,
  glow: ['rightNeck'],
  arrows: [
    { follow: 'crown', toward: 'left', bow: 80, length: 24, shift: [0, 7.5] },
    {
      follow: 'crown',
      toward: 'right',
      bow: -80,
      length: 24,
      shift: [2, 7.5],
      steps: [3],
    },
  ],
};
