/** The left heel slides away, the foot points and flexes, and the heel slides back. */
import type { Scene } from '../../../types/figure';

export const heelSlide: Scene = {
  base: 'backLying',
  camera: { turn: 78, tilt: 14 },
  steps: [
    { leftLeg: { at: [10, 6.5, 79.5], point: 15 } },
    [{ leftLeg: { point: 50 } }, { leftLeg: { point: -15 } }],
    'start',
  ],
  keyStep: 2,
  keyShare: 0.7,
  glow: ['leftThigh', 'leftCalf'],
  arrows: [
    { follow: 'leftHeel', toward: 'forward' },
    { follow: 'leftHeel', toward: 'back', steps: [4] },
  ],
};
