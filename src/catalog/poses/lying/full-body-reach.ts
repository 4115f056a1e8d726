/** Her arms go overhead, and she reaches long from fingers to toes. */
import type { Scene } from '../../../types/figure';

export const fullBodyReach: Scene = {
  base: 'backLyingLong',
  camera: { turn: 62, tilt: 48 },
  steps: [
    [
      { arms: { raise: 85, toward: 8, bend: 8 } },
      { arms: { raise: 164, toward: 60, bend: 18, twist: 65 } },
    ],
    {
      arms: { raise: 172, toward: 70, bend: 2, twist: 70 },
      shoulders: { lift: 2 },
      legs: { point: 62 },
      breath: { ribs: 0.8 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftRibs'],
  arrows: [
    { follow: 'rightHand', steps: [2] },
    { follow: 'rightHand', toward: 'back', shift: [8, 13] },
    { follow: 'rightToes', toward: 'forward', shift: [-2, 20] },
  ],
};
