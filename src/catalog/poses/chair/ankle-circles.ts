/** Close on her lifted left foot as it circles each way. */
import type { Scene } from '../../../types/figure';

export const ankleCircles: Scene = {
  cast: 'topknot',
  base: 'chair',
  camera: { turn: -48, tilt: 8, crop: 'feet' },
  start: { leftLeg: { at: [14, 24, 68], point: 45 } },
  steps: [
    {
      circle: [
        { leftLeg: { point: 15, sway: -26 } },
        { leftLeg: { point: -15, sway: 0 } },
        { leftLeg: { point: 15, sway: 26 } },
        { leftLeg: { point: 45, sway: 0 } },
      ],
    },
    {
      circle: [
        { leftLeg: { point: 15, sway: 26 } },
        { leftLeg: { point: -15, sway: 0 } },
        { leftLeg: { point: 15, sway: -26 } },
        { leftLeg: { point: 45, sway: 0 } },
      ],
    },
  ],
  keyStep: 2,
  glow: ['leftAnkle'],
  arrows: [{ follow: 'leftToes' }, { follow: 'leftToes', steps: [3] }],
};
