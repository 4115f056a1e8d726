/** From the front: her head turns to the left over still shoulders. */
import type { Scene } from '../../../types/figure';

export const neckTurn: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: -10, tilt: 6, crop: 'neck' },
  steps: [{ head: { turn: 68 } }, 'start'],
  keyStep: 2,
  glow: ['rightNeck'],
  arrows: [
    { follow: 'crown', toward: 'left', bow: 80, length: 24, shift: [0, 9.5] },
    {
      follow: 'crown',
      toward: 'right',
      bow: -80,
      length: 24,
      shift: [2, 9.5],
      steps: [3],
    },
  ],
  gentler: {
    range: 0.5,
    arrows: [
      { follow: 'crown', toward: 'left', bow: 45, length: 13, shift: [-3, 9] },
      {
        follow: 'crown',
        toward: 'right',
        bow: -45,
        length: 13,
        shift: [-2, 9],
        steps: [3],
      },
    ],
  },
};
