/** Close on her lifted left foot as it circles each way. */
import type { Scene } from '../../../types/figure';

export const ankleCircles: Scene = {
  base: 'chair',
  camera: { turn: -30, tilt: 6, crop: 'feet' },
  start: { leftLeg: { at: [14, 23, 63], point: 42 } },
  steps: [
    {
      circle: [
        { leftLeg: { point: 15, sway: -30 } },
        { leftLeg: { point: -12, sway: 0 } },
        { leftLeg: { point: 15, sway: 30 } },
        { leftLeg: { point: 42, sway: 0 } },
      ],
    },
    {
      circle: [
        { leftLeg: { point: 15, sway: 30 } },
        { leftLeg: { point: -12, sway: 0 } },
        { leftLeg: { point: 15, sway: -30 } },
        { leftLeg: { point: 42, sway: 0 } },
      ],
    },
  ],
  keyStep: 2,
  keyShare: 0.7,
  glow: ['leftAnkle'],
  arrows: [
    { follow: 'leftToes', shift: [-17, 11] },
    { follow: 'leftToes', steps: [3], shift: [-17, 11] },
  ],
};
