/** Close on the figure's left foot, tucked under the chair on the tops of its toes. */
import type { Scene } from '../../../types/figure';
import { HOLDING_SEAT_BEHIND } from '../sitting';

export const topOfFootStretch: Scene = {
  base: 'chairEdge',
  chair: { at: [0, -14.5] },
  camera: { turn: 55, tilt: 6, crop: 'feet' },
  start: {
    leftLeg: { slide: true },
    rightLeg: { floor: [-11, 50] },
    arms: HOLDING_SEAT_BEHIND,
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
      { leftLeg: { floor: [10, 30], heelUp: 6 } },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftInstep'],
  arrows: [{ follow: 'leftAnkle', toward: 'back', length: 14, shift: [18, -6] }],
  gentler: {
    camera: { turn: 74, crop: 'legs' },
    adjust: { 1: { rightLeg: { floor: [-11, 32] } } },
    steps: [
      { leftLeg: { floor: [11, 58], slide: true } },
      { leftLeg: { at: [11, 14.5, 62], point: 62, toeBend: -8 } },
      {},
      [{ leftLeg: { floor: [11, 58] } }, 'start'],
    ],
    arrows: [
      { follow: 'leftToes', toward: [0, -1, 0.35], bow: 60, length: 14, shift: [4, 17] },
    ],
  },
};
