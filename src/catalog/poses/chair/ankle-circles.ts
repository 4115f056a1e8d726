/** Close on her lifted left foot as it circles each way. */
import type { Scene, Step } from '../../../types/figure';

const EACH_WAY: Step[] = [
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
];

export const ankleCircles: Scene = {
  base: 'chair',
  camera: { turn: -30, tilt: 6, crop: 'feet' },
  start: { leftLeg: { at: [14, 23, 63], point: 42 } },
  steps: EACH_WAY,
  keyStep: 2,
  keyShare: 0.7,
  glow: ['leftAnkle'],
  arrows: [
    { follow: 'leftToes', shift: [-17, 11] },
    { follow: 'leftToes', steps: [3], shift: [-17, 11] },
  ],
  lying: {
    base: 'backLying',
    camera: { turn: 52, tilt: 16, crop: 'legs' },
    start: { leftLeg: { raise: 52, bend: 55, point: 42 } },
    steps: EACH_WAY,
    keyStep: 2,
    keyShare: 0.7,
    glow: ['leftAnkle'],
    arrows: [{ follow: 'leftToes' }, { follow: 'leftToes', steps: [3] }],
    gentler: { range: 0.6, start: { leftLeg: { at: [10, 6.5, 79.8], point: 42 } } },
  },
};
