/** The left heel slides away, the foot points and flexes, and the heel slides back. */
import type { Scene } from '../../../types/figure';

export const heelSlide: Scene = {
  base: 'backLying',
  camera: { turn: 74, tilt: 32 },
  start: { rightLeg: { floor: [-15, 44] } },
  steps: [
    { leftLeg: { at: [10, 6.5, 79.5], point: 15 } },
    [{ leftLeg: { point: 50 } }, { leftLeg: { point: -15 } }],
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh'],
  arrows: [
    { follow: 'leftHeel', toward: 'forward', shift: [4, 30] },
    { follow: 'leftHeel', toward: 'back', steps: [4], shift: [38, 24] },
  ],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    steps: {
      2: { leftLeg: { at: [10, 7.5, 68], point: 15 } },
      3: [{ leftLeg: { point: 42 } }, { leftLeg: { point: -10 } }],
    },
  },
};
