/** From above: her knees lower to the right, and her head rolls left. */
import type { Scene } from '../../../types/figure';

export const lyingTwist: Scene = {
  base: 'backLying',
  camera: { turn: -80, tilt: 48 },
  start: {
    neckAt: [0, 9, -50],
    arms: { raise: 84, toward: 97, palm: 'up' },
    legs: { floor: [6, 42] },
  },
  steps: [
    {
      pelvis: { turn: -62, bend: -97 },
      waist: { turn: 22 },
      chest: { turn: 40 },
      leftLeg: { at: [-12, 14, 44], knee: [-1, 0, 0], point: 20 },
      rightLeg: { at: [-14, 6, 42], knee: [-1, 0, 0], point: 20 },
    },
    { head: { turn: 45, bend: 3, lean: -6 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [
    {
      follow: 'leftKnee',
      toward: 'right',
      bow: 50,
      length: 28,
      steps: [2, 3],
      shift: [20, -16],
    },
  ],
};
