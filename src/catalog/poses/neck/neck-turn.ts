/** From the front: the head turns to the left over still shoulders. */
import type { Scene } from '../../../types/figure';

export const neckTurn: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: -10, tilt: 6, crop: 'neck' },
  steps: [{ head: { turn: 68 } }, 'start'],
  keyStep: 2,
  glow: ['rightNeck'],
  arrows: [
    { follow: 'crown', toward: 'left', bow: 60, length: 20, shift: [-14, 7] },
    {
      follow: 'crown',
      toward: 'right',
      bow: -60,
      length: 20,
      shift: [-16, 7],
      steps: [3],
    },
  ],
  gentler: {
    range: 0.5,
    arrows: [
      { follow: 'crown', toward: 'left', bow: 45, length: 13, shift: [-13, 5] },
      {
        follow: 'crown',
        toward: 'right',
        bow: -45,
        length: 13,
        shift: [-14.5, 5],
        steps: [3],
      },
    ],
  },
};
