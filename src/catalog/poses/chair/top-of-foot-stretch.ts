/** Close on her left foot, tucked under the chair on the tops of its toes. */
import type { Scene } from '../../../types/figure';

export const topOfFootStretch: Scene = {
  base: 'chairEdge',
  chair: { at: [0, -14.5] },
  camera: { turn: 56, tilt: 6, crop: 'feet' },
  start: {
    rightLeg: { floor: [-11, 50] },
    arms: { on: 'seat', offset: [1, 1, -7], palm: 'in', elbow: 'back' },
  },
  steps: [
    [
      { leftLeg: { floor: [10, 24], heelUp: 6, turnOut: 0, slide: true } },
      { leftLeg: { floor: [8, 9], heelUp: 48, turnOut: 0, slide: true } },
    ],
    [
      { leftLeg: { at: [8, 21, 16], point: 5, toeBend: 20 } },
      { leftLeg: { at: [8, 20, 15], point: 48, toeBend: -15 } },
      { leftLeg: { at: [8, 15, 14], point: 60, toeBend: -28 } },
      { leftLeg: { at: [8, 13.3, 16], point: 72, toeBend: -24 } },
    ],
    {},
    [
      { leftLeg: { at: [8, 21, 16], point: 48, toeBend: -15 } },
      { leftLeg: { at: [9, 20, 24], point: 0, toeBend: 0 } },
      { leftLeg: { floor: [11, 42] } },
    ],
  ],
  keyStep: 3,
  glow: ['leftInstep'],
  arrows: [{ follow: 'leftAnkle', toward: 'forward', shift: [16.5, -5] }],
};
