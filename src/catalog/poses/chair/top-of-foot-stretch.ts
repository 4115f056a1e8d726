/** Close on her left foot, tucked under the chair on the tops of its toes. */
import type { Scene } from '../../../types/figure';

export const topOfFootStretch: Scene = {
  cast: 'silver',
  base: 'chairEdge',
  chair: { at: [0, -8] },
  camera: { turn: 84, tilt: 4, crop: 'legs' },
  start: {
    rightLeg: { floor: [-11, 48] },
    arms: { on: 'seat', offset: [1, -1, 2], palm: 'in', elbow: 'back' },
  },
  steps: [
    [
      { leftLeg: { floor: [10, 24], heelUp: 6, turnOut: 0, slide: true } },
      { leftLeg: { floor: [10, 5], heelUp: 48, turnOut: 0, slide: true } },
    ],
    [
      { leftLeg: { at: [10, 21, 12], point: 5, toeBend: 20 } },
      { leftLeg: { at: [10, 20, 9], point: 48, toeBend: -15 } },
      { leftLeg: { at: [10, 14.5, 9], point: 60, toeBend: -28 } },
    ],
    { leftLeg: { at: [10, 12.5, 11], point: 72, toeBend: -24 } },
  ],
  keyStep: 4,
  glow: ['leftInstep'],
  arrows: [
    { follow: 'leftHeel', toward: 'back', steps: [2], shift: [-16, 0] },
    { follow: 'leftAnkle', toward: 'forward', shift: [16, -6] },
  ],
};
